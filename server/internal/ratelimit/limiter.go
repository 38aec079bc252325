// Package ratelimit limits requests per hour, with counters in Redis.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"

	"hahlo/server/internal/api"
	"hahlo/server/internal/apperror"
)

// Limiter applies one limit to each subject, such as an e-mail address or an IP address.
type Limiter struct {
	limiter *redis_rate.Limiter
	name    string
	limit   redis_rate.Limit
}

// NewLimiter returns a Limiter whose Redis keys contain name.
func NewLimiter(client *redis.Client, name string, requestsPerHour int) *Limiter {
	return &Limiter{limiter: redis_rate.NewLimiter(client), name: name, limit: redis_rate.PerHour(requestsPerHour)}
}

// CountRequest counts one request by subject, or returns rate_limited.
func (l *Limiter) CountRequest(ctx context.Context, subject string) error {
	key := fmt.Sprintf("%s:%x", l.name, sha256.Sum256([]byte(subject)))
	result, err := l.limiter.Allow(ctx, key, l.limit)
	if err != nil {
		return apperror.Wrap(err, api.ErrorCodeUnavailable, "the rate limiter is unavailable")
	}
	if result.Allowed == 0 {
		return &apperror.Error{
			Code:       api.ErrorCodeRateLimited,
			Message:    fmt.Sprintf("the limit is %d requests per hour", l.limit.Rate),
			RetryAfter: result.RetryAfter,
		}
	}
	return nil
}
