package main

import (
	"context"
	"encoding/json"
	"errors"
	"flag"
	"fmt"
	"io"
	"os"

	"hahlo/server/internal/analysis"
	"hahlo/server/internal/analysis/motion"
	"hahlo/server/internal/api"
	"hahlo/server/internal/standresult"
)

// runAnalyze prints the StandResult of one recording. It needs no database or Redis.
func runAnalyze(ctx context.Context, args []string, stdout, stderr io.Writer) error {
	options, err := parseAnalyzeOptions(args, stderr)
	if errors.Is(err, flag.ErrHelp) {
		return nil
	}
	if err != nil {
		return err
	}
	result, err := analyzeRecording(ctx, options.videoPath, options.motionPath)
	if err != nil {
		return err
	}
	stand, err := standresult.Build(result.Analysis, options.latitudeDeg)
	if err == nil && options.species != nil {
		stand, err = standresult.ConfirmSpecies(stand, options.species, options.latitudeDeg)
	}
	if err != nil {
		return err
	}
	if err := writeImage(options.panoramaPath, result.EncodePanorama); err != nil {
		return fmt.Errorf("write --panorama: %w", err)
	}
	if err := writeImage(options.overlayPath, result.EncodeOverlay); err != nil {
		return fmt.Errorf("write --overlay: %w", err)
	}
	encoder := json.NewEncoder(stdout)
	encoder.SetIndent("", "  ")
	return encoder.Encode(stand)
}

func analyzeRecording(ctx context.Context, videoPath, motionPath string) (*analysis.Result, error) {
	data, err := os.ReadFile(motionPath) //nolint:gosec // The command's user names the file.
	if err != nil {
		return nil, fmt.Errorf("read --motion: %w", err)
	}
	track, err := motion.ParseTrack(data)
	if err != nil {
		return nil, err
	}
	analyzer, err := analysis.NewAnalyzer(os.Getenv("ONNXRUNTIME_LIBRARY_PATH"))
	if err != nil {
		return nil, err
	}
	defer analyzer.Close()
	return analyzer.Analyze(ctx, videoPath, track, func(api.AnalysisStep) {})
}

// writeImage does nothing for an empty path.
func writeImage(path string, encode func(io.Writer) error) error {
	if path == "" {
		return nil
	}
	file, err := os.Create(path) //nolint:gosec // The command's user names the file.
	if err != nil {
		return err
	}
	return errors.Join(encode(file), file.Close())
}
