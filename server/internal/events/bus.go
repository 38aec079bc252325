// Package events delivers a user's events from any process to that user's open sockets.
package events

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"hahlo/server/internal/api"
)

const (
	subscriberBufferSize = 32
	publishTimeout       = time.Second
)

type message struct {
	UserID uuid.UUID `json:"userId"`
	Event  api.Event `json:"event"`
}

// Bus sends events through Redis pub/sub. Delivery is best effort, because clients also poll.
type Bus struct {
	redis   *redis.Client
	channel string
	logger  *slog.Logger
	stopped chan struct{}

	mutex       sync.Mutex
	subscribers map[uuid.UUID][]chan api.Event
}

// NewBus returns a Bus on the Redis channel "<prefix>:events".
func NewBus(client *redis.Client, prefix string, logger *slog.Logger) *Bus {
	return &Bus{
		redis:       client,
		channel:     prefix + ":events",
		logger:      logger,
		stopped:     make(chan struct{}),
		subscribers: map[uuid.UUID][]chan api.Event{},
	}
}

// Publish announces a committed change, so it ignores the cancellation of ctx and only logs a failure.
func (b *Bus) Publish(ctx context.Context, userID uuid.UUID, event api.Event) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), publishTimeout)
	defer cancel()
	payload, err := json.Marshal(message{UserID: userID, Event: event})
	if err == nil {
		err = b.redis.Publish(ctx, b.channel, payload).Err()
	}
	if err != nil {
		b.logger.Warn("event was not published", "type", event.Type, "error", err)
	}
}

// Listen forwards published events to this process's subscribers until stop is called. A Bus
// listens only once.
func (b *Bus) Listen(ctx context.Context) (stop func(), err error) {
	subscription := b.redis.Subscribe(ctx, b.channel)
	stop = func() { _ = subscription.Close() }
	if _, err := subscription.Receive(ctx); err != nil {
		stop()
		return nil, fmt.Errorf("subscribe to Redis channel %s: %w", b.channel, err)
	}
	go func() {
		defer close(b.stopped)
		for received := range subscription.Channel() {
			b.dispatch(received.Payload)
		}
	}()
	return stop, nil
}

// Stopped returns a channel that is closed when the Bus has stopped listening.
func (b *Bus) Stopped() <-chan struct{} { return b.stopped }

// Subscribe returns the user's events. A subscriber whose buffer is full misses events.
func (b *Bus) Subscribe(userID uuid.UUID) (events <-chan api.Event, unsubscribe func()) {
	subscriber := make(chan api.Event, subscriberBufferSize)
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.subscribers[userID] = append(b.subscribers[userID], subscriber)

	return subscriber, func() {
		b.mutex.Lock()
		defer b.mutex.Unlock()
		b.subscribers[userID] = slices.DeleteFunc(b.subscribers[userID], func(other chan api.Event) bool {
			return other == subscriber
		})
		if len(b.subscribers[userID]) == 0 {
			delete(b.subscribers, userID)
		}
	}
}

func (b *Bus) dispatch(payload string) {
	var received message
	if err := json.Unmarshal([]byte(payload), &received); err != nil {
		b.logger.Warn("event is not valid JSON", "error", err)
		return
	}
	b.mutex.Lock()
	defer b.mutex.Unlock()
	for _, subscriber := range b.subscribers[received.UserID] {
		select {
		case subscriber <- received.Event:
		default:
		}
	}
}
