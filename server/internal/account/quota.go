package account

import "time"

const (
	// FreeLimit is the number of measurements in the free plan.
	FreeLimit = 20
	// GraceLimit caps the analyses granted for recordings made before the quota or subscription
	// ended. A cap is needed because the recording time comes from the phone's clock.
	GraceLimit = 20
)

// CanAnalyze reports whether a recording made at recordedAt may be analysed in addition to the
// user's pendingCount unfinished measurements.
func (u *User) CanAnalyze(recordedAt time.Time, pendingCount int, now time.Time) bool {
	if u.IsPro(now) {
		return true
	}
	wasEntitled := u.QuotaEndedAt == nil || recordedAt.Before(*u.QuotaEndedAt) || u.IsPro(recordedAt)
	return wasEntitled && u.FreeUsed+u.GraceUsed+pendingCount < FreeLimit+GraceLimit
}

// CountAnalysis records a completed analysis and reports whether it used a free measurement.
func (u *User) CountAnalysis(now time.Time) bool {
	if u.IsPro(now) {
		return false
	}
	if u.FreeUsed >= FreeLimit {
		u.GraceUsed++
		return false
	}
	u.SetFreeUsed(u.FreeUsed+1, now)
	return true
}

// SetFreeUsed sets FreeUsed to at most FreeLimit and keeps QuotaEndedAt consistent with it.
func (u *User) SetFreeUsed(count int, now time.Time) {
	u.FreeUsed = min(count, FreeLimit)
	if u.FreeUsed < FreeLimit {
		u.QuotaEndedAt = nil
	} else if u.QuotaEndedAt == nil {
		u.QuotaEndedAt = &now
	}
}
