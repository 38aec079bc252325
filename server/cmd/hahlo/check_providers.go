package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"

	"github.com/caarlos0/env/v11"

	"hahlo/server/internal/api"
	"hahlo/server/internal/provider"
	"hahlo/server/internal/providercheck"
)

func runCheckProviders(ctx context.Context, args []string, stdout, stderr io.Writer) error {
	var position api.Position
	flags := flag.NewFlagSet("hahlo check-providers", flag.ContinueOnError)
	flags.SetOutput(stderr)
	flags.Float64Var(&position.Lat, "lat", 61.99264, "latitude of a position in privately owned forest")
	flags.Float64Var(&position.Lon, "lon", 25.01911, "longitude of that position")
	if err := flags.Parse(args); err != nil {
		if errors.Is(err, flag.ErrHelp) {
			return nil
		}
		return err
	}
	if flags.NArg() > 0 {
		return fmt.Errorf("unexpected argument %q", flags.Arg(0))
	}
	config, err := env.ParseAs[provider.Config]()
	if err != nil {
		return err
	}
	return providercheck.Run(ctx, config, position, stdout)
}
