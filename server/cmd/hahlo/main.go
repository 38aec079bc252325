// Command hahlo is the production server and its tools.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"os/signal"
	"syscall"

	"github.com/redis/go-redis/v9"
)

const usage = `Usage: hahlo <command>

  serve            Serve the HTTP API
  worker           Run analyses and maintenance
  migrate          Apply pending database migrations
  analyze          Analyse one recording and print its result (see analyze --help)
  check-providers  Check the open data services (see check-providers --help)

serve, worker and migrate are configured by environment variables: see docs/operations.md`

func main() {
	redis.SetLogger(redisLogger{newLogger(os.Stderr)})
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// A second signal ends the process at once.
	context.AfterFunc(ctx, stop)
	if err := runCommand(ctx, os.Args[1:], os.Stdout, os.Stderr); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, args []string, stdout, stderr io.Writer) error {
	if len(args) == 0 {
		return errors.New("a command is required\n\n" + usage)
	}
	name, args := args[0], args[1:]
	var run func(ctx context.Context, logOutput io.Writer) error
	switch name {
	case "analyze":
		return runAnalyze(ctx, args, stdout, stderr)
	case "check-providers":
		return runCheckProviders(ctx, args, stdout, stderr)
	case "help", "--help", "-h":
		_, err := fmt.Fprintln(stdout, usage)
		return err
	case "serve":
		run = runServe
	case "worker":
		run = runWorker
	case "migrate":
		run = runMigrate
	default:
		return fmt.Errorf("unknown command %q\n\n%s", name, usage)
	}
	if len(args) > 0 {
		return fmt.Errorf("%s takes no arguments\n\n%s", name, usage)
	}
	return run(ctx, stderr)
}
