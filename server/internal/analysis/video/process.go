// Package video reads a phone's MP4 or MOV file through ffprobe and ffmpeg.
package video

import (
	"context"
	"errors"
	"fmt"
	"os/exec"
	"slices"
	"strings"

	"hahlo/server/internal/analysis/unusable"
	"hahlo/server/internal/api"
)

const maxLogLength = 300

// process is one run of ffmpeg or ffprobe.
type process struct {
	*exec.Cmd
	log truncatedLog
}

// newProcess confines program to one local file and to the MP4 and MOV demuxer.
func newProcess(ctx context.Context, program, path string, inputArgs, outputArgs []string) *process {
	args := slices.Concat(
		[]string{"-v", "error", "-protocol_whitelist", "file", "-f", "mov"},
		inputArgs, []string{"-i", "file:" + path}, outputArgs)
	//nolint:gosec // program is a constant, and path is a single argument after "file:".
	run := &process{Cmd: exec.CommandContext(ctx, program, args...)}
	run.Stderr = &run.log
	return run
}

// classifyError blames the file only when the program itself exited with a failure. A missing
// program, a signal and a cancellation are worth a retry.
func (p *process) classifyError(ctx context.Context, err error) error {
	const interruptedExitCode = 255
	if ctx.Err() != nil {
		err = ctx.Err()
	}
	var exitError *exec.ExitError
	if errors.As(err, &exitError) && exitError.Exited() && exitError.ExitCode() != interruptedExitCode {
		return unusable.Errorf(api.ErrorCodeVideoUnreadable, "%s: %s", p.Args[0], strings.Join(strings.Fields(string(p.log)), " "))
	}
	return fmt.Errorf("run %s: %w", p.Args[0], err)
}

// truncatedLog keeps the first maxLogLength bytes written to it.
type truncatedLog []byte

func (l *truncatedLog) Write(data []byte) (int, error) {
	*l = append(*l, data[:min(len(data), maxLogLength-len(*l))]...)
	return len(data), nil
}
