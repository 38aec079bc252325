package config

import (
	"errors"
	"fmt"
	"os"
	"time"

	"github.com/caarlos0/env/v11"
)

const minTokenSecretBytes = 32

// Load fills each of targets from environment, and reports the missing and invalid variables.
func Load(environment map[string]string, targets ...any) error {
	var errs []error
	for _, target := range targets {
		err := env.ParseWithOptions(target, env.Options{Environment: environment})
		if bounded, hasBounds := target.(interface{ checkBounds() error }); hasBounds && err == nil {
			err = bounded.checkBounds()
		}
		errs = append(errs, err)
	}
	return errors.Join(errs...)
}

// GetEnvironment returns the process's environment variables.
func GetEnvironment() map[string]string {
	return env.ToMap(os.Environ())
}

func (a *API) checkBounds() error {
	return errors.Join(
		checkMinimum("the length of TOKEN_SECRET", len(a.TokenSecret), minTokenSecretBytes),
		checkMinimum("HOURLY_CODES_PER_EMAIL", a.CodesPerEmail, 1),
		checkMinimum("HOURLY_CODES_PER_IP", a.CodesPerIP, 1),
		checkMinimum("HOURLY_DEVICES_PER_IP", a.DevicesPerIP, 1),
	)
}

func (w *Worker) checkBounds() error {
	return errors.Join(
		checkMinimum("WORKER_CONCURRENCY", w.Concurrency, 1),
		checkMinimum("ANALYSIS_LEASE", w.LeaseDuration, time.Second),
		checkMinimum("QUEUE_POLL_INTERVAL", w.PollInterval, time.Millisecond),
		checkMinimum("SWEEP_INTERVAL", w.SweepInterval, time.Millisecond),
	)
}

func checkMinimum[T int | time.Duration](name string, value, minimum T) error {
	if value < minimum {
		return fmt.Errorf("%s is %v, expected at least %v", name, value, minimum)
	}
	return nil
}
