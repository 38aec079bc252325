package main

import (
	"errors"
	"flag"
	"fmt"
	"io"
	"math"
	"os"
	"strconv"
	"strings"

	"hahlo/server/internal/mensuration"
)

type analyzeOptions struct {
	videoPath, motionPath, panoramaPath, overlayPath string
	latitudeDeg                                      *float64
	species                                          []mensuration.Species
}

// parseAnalyzeOptions writes the usage to stderr when args ask for it.
func parseAnalyzeOptions(args []string, stderr io.Writer) (analyzeOptions, error) {
	var options analyzeOptions
	flags := flag.NewFlagSet("hahlo analyze", flag.ContinueOnError)
	flags.SetOutput(io.Discard)
	flags.StringVar(&options.videoPath, "video", "", "MP4 or MOV `file` of one full turn (required)")
	flags.StringVar(&options.motionPath, "motion", "", "motion track, a JSON `file` (required)")
	flags.StringVar(&options.panoramaPath, "panorama", "", "write the panorama to this JPEG `file`")
	flags.StringVar(&options.overlayPath, "overlay", "", "write the panorama with the trees marked to this JPEG `file`")
	flags.Func("lat", "latitude in `degrees`, for the height curve", func(text string) (err error) {
		options.latitudeDeg, err = parseLatitude(text)
		return err
	})
	flags.Func("species", "comma-separated `list` of the species present, most common first", func(text string) (err error) {
		options.species, err = mensuration.ParseSpeciesList(text)
		return err
	})

	err := flags.Parse(args)
	switch {
	case errors.Is(err, flag.ErrHelp):
		flags.SetOutput(stderr)
		flags.Usage()
	case err != nil:
	case flags.NArg() > 0:
		err = fmt.Errorf("unexpected argument %q", flags.Arg(0))
	case options.videoPath == "" || options.motionPath == "":
		err = errors.New("--video and --motion are required")
	case options.isInput(options.panoramaPath) || options.isInput(options.overlayPath):
		err = errors.New("--panorama and --overlay must not overwrite --video or --motion")
	}
	return options, err
}

func parseLatitude(text string) (*float64, error) {
	latitudeDeg, err := strconv.ParseFloat(strings.Replace(strings.TrimSpace(text), ",", ".", 1), 64)
	if err != nil || math.IsNaN(latitudeDeg) || math.Abs(latitudeDeg) > 90 {
		return nil, errors.New("expected a number from -90 to 90")
	}
	return &latitudeDeg, nil
}

func (o analyzeOptions) isInput(path string) bool {
	return isSameFile(path, o.videoPath) || isSameFile(path, o.motionPath)
}

func isSameFile(firstPath, secondPath string) bool {
	first, firstErr := os.Stat(firstPath)
	second, secondErr := os.Stat(secondPath)
	return firstErr == nil && secondErr == nil && os.SameFile(first, second)
}
