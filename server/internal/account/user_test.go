package account

import (
	"math/rand/v2"
	"testing"
	"time"
)

var now = time.Date(2027, 6, 1, 12, 0, 0, 0, time.UTC)

func buildSubscriber(expiresIn time.Duration) *User {
	return &User{SubscriptionProductID: new("pro_monthly"), SubscriptionExpiresAt: new(now.Add(expiresIn))}
}

func TestLapsedUserCanAnalyzeOnlyRecordingsMadeBeforeLapse(t *testing.T) {
	user := buildSubscriber(-time.Hour)
	user.SetFreeUsed(FreeLimit, now.AddDate(-1, 0, 0))

	for age, expected := range map[time.Duration]bool{2 * time.Hour: true, time.Minute: false} {
		if actual := user.CanAnalyze(now.Add(-age), 0, now); actual != expected {
			t.Errorf("CanAnalyze is %t for a recording of age %v", actual, age)
		}
	}
}

func TestBackdatedRecordingsGetExactlyFreeAndGraceAnalyses(t *testing.T) {
	for seed := range uint64(100) {
		random := rand.New(rand.NewPCG(seed, 0)) //nolint:gosec // The sequence must be repeatable.
		user, pendingCount, doneCount := &User{}, 0, 0
		for range 1000 {
			switch action := random.IntN(4); {
			case action < 2 && user.CanAnalyze(time.Time{}, pendingCount, now):
				pendingCount++
			case action == 2 && pendingCount > 0:
				pendingCount--
			case action == 3 && pendingCount > 0:
				pendingCount--
				doneCount++
				user.CountAnalysis(now)
			}
		}
		if doneCount != FreeLimit+GraceLimit || user.FreeUsed != FreeLimit {
			t.Fatalf("seed %d: doneCount is %d and FreeUsed is %d", seed, doneCount, user.FreeUsed)
		}
	}
}

func TestProAnalysisUsesNoFreeMeasurement(t *testing.T) {
	user := buildSubscriber(time.Hour)

	if isCounted := user.CountAnalysis(now); isCounted || user.FreeUsed != 0 {
		t.Errorf("CountAnalysis is %t and FreeUsed is %d", isCounted, user.FreeUsed)
	}
}

func TestMergedCountStopsAtLimit(t *testing.T) {
	user := &User{FreeUsed: 15}

	user.Merge(&User{FreeUsed: 10}, now)

	if user.FreeUsed != FreeLimit || user.CanAnalyze(now, 0, now) {
		t.Errorf("FreeUsed is %d and QuotaEndedAt is %v", user.FreeUsed, user.QuotaEndedAt)
	}
}

func TestMergeKeepsSubscriptionThatEndsLater(t *testing.T) {
	endless := User{SubscriptionProductID: new("pro_lifetime")}
	ascending := []User{{}, *buildSubscriber(-time.Hour), *buildSubscriber(time.Hour), endless}

	for targetIndex := range ascending {
		for sourceIndex, source := range ascending {
			merged := ascending[targetIndex]
			merged.Merge(&source, now)
			if merged != ascending[max(targetIndex, sourceIndex)] {
				t.Errorf("merging subscription %d into %d kept the earlier one", sourceIndex, targetIndex)
			}
		}
	}
}

func TestSyncClockAdvancesWhenSystemClockIsBehind(t *testing.T) {
	previous := time.Now().Add(time.Hour)
	user := &User{SyncClock: previous}

	if next := user.AdvanceSyncClock(); !next.After(previous) {
		t.Errorf("AdvanceSyncClock is %v, expected a time after %v", next, previous)
	}
}
