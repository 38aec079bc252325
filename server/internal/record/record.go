// Package record stores the documents that a user's devices sync, and resolves their conflicts.
package record

import (
	"crypto/sha256"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
)

// Kind is the API schema of a record's body.
type Kind string

// The kinds of record.
const (
	KindPoint       Kind = "point"
	KindMeasurement Kind = "measurement"
	KindStand       Kind = "stand"
	KindOffer       Kind = "offer"
)

const maxClampedDigests = 32

// Record is a row of the sync_records table.
type Record struct {
	UserID uuid.UUID `gorm:"primaryKey"`
	Kind   Kind      `gorm:"primaryKey"`
	ID     string    `gorm:"primaryKey"`
	Version
	// ChangedAt comes from the user's sync clock and orders the changes that devices download.
	ChangedAt time.Time
	// ClampedDigests identifies the latest versions that arrived with EditedAt in the future.
	ClampedDigests []string `gorm:"serializer:json"`
}

// Version is one state of a record.
type Version struct {
	// Body is JSON. Its own updatedAt is superseded by EditedAt.
	Body      []byte
	IsDeleted bool
	EditedAt  time.Time
}

// TableName implements gorm's Tabler.
func (Record) TableName() string { return "sync_records" }

// Apply replaces the stored version if there is none or incoming is later.
//
// A future EditedAt is clamped to now. A device that missed the response sends that version again,
// and it would then beat every edit made in between, so its digest is remembered.
func (r *Record) Apply(incoming Version, now time.Time) {
	digest := incoming.computeDigest()
	if r.Body != nil && (!incoming.EditedAt.After(r.EditedAt) || slices.Contains(r.ClampedDigests, digest)) {
		return
	}
	if limit := r.NextEditTime(now); incoming.EditedAt.After(limit) {
		incoming.EditedAt = limit
		r.ClampedDigests = append(r.ClampedDigests, digest)
		r.ClampedDigests = r.ClampedDigests[max(0, len(r.ClampedDigests)-maxClampedDigests):]
	}
	r.Version = incoming
}

// NextEditTime returns now, or a later time if that is needed to follow the stored version. It has
// the millisecond precision of the app's clock.
func (r *Record) NextEditTime(now time.Time) time.Time {
	if next := r.EditedAt.Add(time.Millisecond); next.After(now) {
		return next.Truncate(time.Millisecond)
	}
	return now.Truncate(time.Millisecond)
}

func (v Version) computeDigest() string {
	return fmt.Sprintf("%d:%.8x", v.EditedAt.UnixMilli(), sha256.Sum256(v.Body))
}
