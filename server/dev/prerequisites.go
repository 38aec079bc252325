package main

import (
	"context"
	"fmt"
	"net"
	"strings"

	"github.com/redis/go-redis/v9"
)

// describeMissing returns an error of one line.
func describeMissing(prerequisite, remedy string, cause error) error {
	return fmt.Errorf("%s is missing: %s (%s)", prerequisite, remedy, strings.Join(strings.Fields(cause.Error()), " "))
}

func checkRedis(ctx context.Context, redisURL string) error {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		return fmt.Errorf("parse REDIS_URL: %w", err)
	}
	connection, err := new(net.Dialer).DialContext(ctx, options.Network, options.Addr)
	if err != nil {
		return describeMissing("Redis", "start it, or set REDIS_URL", err)
	}
	return connection.Close()
}
