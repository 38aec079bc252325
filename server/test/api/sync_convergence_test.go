package api_test

import (
	"fmt"
	"maps"
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"

	"hahlo/server/dev/servertest"
	"hahlo/server/internal/api"
)

// replica is the app's side of sync, reduced to points. Each live version has a unique name.
type replica struct {
	device    *servertest.Device
	clockSkew time.Duration
	points    map[uuid.UUID]api.MeasurementPoint
	unsent    map[uuid.UUID]any
}

func (r *replica) savePoint(point api.MeasurementPoint, versionName string) {
	now := time.Now().Add(r.clockSkew).UTC().Truncate(time.Millisecond)
	point.Name, point.UpdatedAt = versionName, slices.MaxFunc([]time.Time{now, point.UpdatedAt.Add(time.Millisecond)}, time.Time.Compare)
	r.points[point.ID], r.unsent[point.ID] = point, point
}

func (r *replica) syncPoints() {
	for _, point := range r.device.Sync(slices.Collect(maps.Values(r.unsent))...).Records.Points {
		r.points[point.ID] = point
	}
	clear(r.unsent)
}

func (r *replica) syncWithLostResponse() {
	r.device.SendRequest(servertest.BuildSyncRequest(r.device.Since, slices.Collect(maps.Values(r.unsent))...))
}

func TestThreeDevicesConvergeWithoutLosingOrRevertingEdits(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	for seed := range uint64(5) {
		runSyncSimulation(t, server.NewProDevice(), seed)
	}
}

func runSyncSimulation(t *testing.T, observer *servertest.Device, seed uint64) {
	random := rand.New(rand.NewPCG(seed, 0)) //nolint:gosec // The simulation must be repeatable.
	var replicas []*replica
	for _, clockSkew := range []time.Duration{-time.Hour, 0, time.Hour} {
		replicas = append(replicas, &replica{observer.AddDevice(), clockSkew, map[uuid.UUID]api.MeasurementPoint{}, map[uuid.UUID]any{}})
	}
	var createdIDs []uuid.UUID
	stored, isSuperseded := map[uuid.UUID]api.MeasurementPoint{}, map[string]bool{}
	observeServer := func() {
		for _, point := range observer.Sync().Records.Points {
			if !point.Deleted && isSuperseded[point.Name] {
				t.Fatalf("seed %d: superseded version %q is stored again", seed, point.Name)
			}
			isSuperseded[stored[point.ID].Name] = stored[point.ID].Name != point.Name
			stored[point.ID] = point
		}
	}

	for step := range 100 {
		actor, versionName := replicas[random.IntN(len(replicas))], fmt.Sprint("step ", step)
		switch action := random.IntN(20); {
		case action == 0 || len(createdIDs) < 2:
			point := servertest.BuildPoint(versionName, time.Now().Add(actor.clockSkew))
			createdIDs = append(createdIDs, point.ID)
			actor.savePoint(point, versionName)
		case action <= 8:
			if point, isKnown := actor.points[createdIDs[random.IntN(len(createdIDs))]]; isKnown && !point.Deleted {
				point.Deleted = action == 8
				actor.savePoint(point, versionName)
			}
		case action <= 13:
			actor.syncWithLostResponse()
			observeServer()
		default:
			actor.syncPoints()
			observeServer()
		}
	}
	for _, actor := range slices.Repeat(replicas, 2) {
		actor.syncPoints()
		observeServer()
	}

	servertest.AssertEqual(t, fmt.Sprintf("seed %d: stored point count", seed), len(stored), len(createdIDs))
	for index, actor := range replicas {
		servertest.AssertEqual(t, fmt.Sprintf("seed %d: points of device %d", seed, index), actor.points, stored)
	}
}
