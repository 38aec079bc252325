package config

import (
	"errors"
	"fmt"
	"os"
	"reflect"
	"strconv"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

const minTokenSecretBytes = 32

// Load fills each of targets from environment, and reports the missing and invalid variables.
func Load(environment map[string]string, targets ...any) error {
	var errs []error
	for _, target := range targets {
		err := env.ParseWithOptions(target, newParseOptions(environment))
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

// newParseOptions ignores spaces around numbers and durations, and names the variable in their
// errors, where env names only the Go field.
func newParseOptions(environment map[string]string) env.Options {
	var currentName string
	newParser := func(expected string, parse env.ParserFunc) env.ParserFunc {
		return func(text string) (any, error) {
			value, err := parse(strings.TrimSpace(text))
			if err != nil {
				return nil, fmt.Errorf("%s has the value %q, expected %s", currentName, text, expected)
			}
			return value, nil
		}
	}
	return env.Options{
		Environment: environment,
		OnSet:       func(name string, _ any, _ bool) { currentName = name },
		FuncMap: map[reflect.Type]env.ParserFunc{
			reflect.TypeFor[int]():           newParser("an integer", func(text string) (any, error) { return strconv.Atoi(text) }),
			reflect.TypeFor[time.Duration](): newParser("a duration such as 30s", func(text string) (any, error) { return time.ParseDuration(text) }),
		},
	}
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
