package api_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"

	"hahlo/server/dev/servertest"
	"hahlo/server/internal/api"
	"hahlo/server/internal/recordsync"
)

func editPoint(point api.MeasurementPoint, name string, delay time.Duration) api.MeasurementPoint {
	point.Name, point.UpdatedAt = name, point.UpdatedAt.Add(delay)
	return point
}

func TestSyncNeedsAccountWithActivePro(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	free, anonymousPro, lapsed := server.NewClient(), server.NewDevice(), server.NewProDevice()
	free.SignIn(email)
	anonymousPro.SubscribeUntil(time.Now().Add(time.Hour))
	lapsed.SubscribeUntil(time.Now().Add(-time.Second))

	for _, device := range []*servertest.Device{free, anonymousPro, lapsed} {
		device.SendRequest(servertest.BuildSyncRequest(nil)).RequireError(http.StatusForbidden, api.ErrorCodeProRequired)
	}
}

func TestNewDeviceReceivesEveryKindOfRecord(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewProDevice()
	point := servertest.BuildPoint("Mäki <b>'; --\x00", time.Now())
	measurement := servertest.BuildDocument(device.CompleteMeasurement())
	stand := api.Stand{
		ID: "compartment:182-403-2-15:31000021", PointIds: []uuid.UUID{point.ID}, UpdatedAt: point.UpdatedAt,
		LogShares: []api.LogShare{{Species: api.SpeciesPine, SharePct: 60}},
	}
	offer := api.Offer{
		ID: uuid.New(), StandID: stand.ID, BuyerName: "Saha Oy", UpdatedAt: point.UpdatedAt,
		Prices: []api.UnitPrice{{Species: api.SpeciesPine, Assortment: api.AssortmentLog, EurPerM3: 71.5}},
	}

	device.Sync(point, measurement, stand, offer)

	servertest.AssertEqual(t, "records", device.AddDevice().Sync().Records, api.SyncRecords{
		Points: []api.MeasurementPoint{point}, Measurements: []api.Measurement{measurement},
		Stands: []api.Stand{stand}, Offers: []api.Offer{offer},
	})
}

func TestSyncReturnsOnlyChangesAfterCursor(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewProDevice()
	device.Sync(servertest.BuildPoint("Synced", time.Now()))
	editedOffline := servertest.BuildPoint("Edited last year", time.Now().AddDate(-1, 0, 0))

	device.AddDevice().Sync(editedOffline)

	servertest.AssertEqual(t, "points", device.Sync().Records.Points, []api.MeasurementPoint{editedOffline})
}

func TestSenderOfLosingEditReceivesWinner(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewProDevice()
	winner := servertest.BuildPoint("Later", time.Now())
	device.Sync(winner)

	response := device.Sync(editPoint(winner, "Earlier", -time.Minute))

	servertest.AssertEqual(t, "points", response.Records.Points, []api.MeasurementPoint{winner})
}

func TestLaterOfTwoVersionsInOneRequestWins(t *testing.T) {
	t.Parallel()
	winner := servertest.BuildPoint("Later", time.Now())

	response := servertest.Start(t).NewProDevice().Sync(winner, editPoint(winner, "Earlier", -time.Minute))

	servertest.AssertEqual(t, "points", response.Records.Points, []api.MeasurementPoint{winner})
}

func TestRequestWithAnUndeliverableRecordStoresNothing(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewProDevice()
	valid, invalid := servertest.BuildPoint("Valid", time.Now()), servertest.BuildPoint("Invalid", time.Now())
	invalid.UpdatedAt = time.Date(0, 1, 1, 0, 0, 0, 0, time.FixedZone("", 3600))

	device.SendRequest(servertest.BuildSyncRequest(nil, valid, invalid)).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)

	servertest.AssertEqual(t, "points", device.Sync().Records.Points, []api.MeasurementPoint{})
}

func TestTombstonesHoldNoContent(t *testing.T) {
	t.Parallel()
	point := servertest.BuildPoint("private", time.Time{})
	point.MarkerNote, point.Lat, point.Deleted = new("private"), 61.75, true
	measurement := api.Measurement{ID: uuid.New(), Status: api.MeasurementStatusDone, Lat: 61.75, AreaHa: new(61.75), Deleted: true}
	stand := api.Stand{ID: "group:1", Name: new("private"), PointIds: []uuid.UUID{}, LogShares: []api.LogShare{}, Deleted: true}
	offer := api.Offer{
		ID: uuid.New(), StandID: stand.ID, BuyerName: "private", Deleted: true,
		Prices: []api.UnitPrice{{Species: api.SpeciesPine, Assortment: api.AssortmentLog, EurPerM3: 61.75}},
	}

	response := servertest.Start(t).NewProDevice().SendRequest(servertest.BuildSyncRequest(nil, point, measurement, stand, offer))

	body := string(response.Body)
	servertest.AssertEqual(t, "tombstone count", strings.Count(body, `"deleted":true`), 4)
	if strings.Contains(body, "private") || strings.Contains(body, "61.75") {
		t.Errorf("a tombstone holds content: %s", body)
	}
}

func TestPagesDeliverEachRecordOnce(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewProDevice()
	var sent, received []any
	for range 2*recordsync.PageSize + 1 {
		sent = append(sent, servertest.BuildPoint("Point", time.Now()))
	}
	device.AddDevice().Sync(sent...)

	pageCount := 0
	for hasMore := true; hasMore; pageCount++ {
		page := device.Sync()
		hasMore = page.HasMore
		for _, point := range page.Records.Points {
			received = append(received, point)
		}
	}

	servertest.AssertEqual(t, "page count", pageCount, 3)
	servertest.AssertEqual(t, "points", received, sent)
}

func TestReaderMissesNoConcurrentCommit(t *testing.T) {
	t.Parallel()
	const writerCount, writesPerWriter = 4, 15
	reader := servertest.Start(t).NewProDevice()
	var writers sync.WaitGroup
	defer writers.Wait()
	for range writerCount {
		writer := reader.AddDevice()
		writers.Go(func() {
			for range writesPerWriter {
				if _, err := writer.TryRequest(servertest.BuildSyncRequest(nil, servertest.BuildPoint("Point", time.Now()))); err != nil {
					t.Error(err)
				}
			}
		})
	}

	receivedCount := 0
	servertest.WaitUntil(t, "the reader has every point", func() bool {
		receivedCount += len(reader.Sync().Records.Points)
		return receivedCount == writerCount*writesPerWriter
	})
}
