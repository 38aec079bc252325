package fault_test

import (
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"sync"
	"testing"

	"github.com/redis/go-redis/v9"

	"hahlo/server/dev/servertest"
	"hahlo/server/internal/api"
)

// startRedis runs an empty Redis that only this test uses.
func startRedis(t *testing.T, socketPath string) (kill func()) {
	command := exec.Command("redis-server", "--port", "0", "--unixsocket", socketPath, "--save", "") //nolint:gosec,noctx // Cleanup kills it after the server has stopped.
	command.Dir = filepath.Dir(socketPath)
	servertest.RequireNoError(t, command.Start())
	kill = sync.OnceFunc(func() {
		_ = command.Process.Kill()
		_ = command.Wait()
		_ = os.Remove(socketPath)
	})
	t.Cleanup(kill)
	servertest.WaitUntil(t, "Redis is listening", func() bool {
		_, err := os.Stat(socketPath)
		return err == nil
	})
	return kill
}

func TestJobsAreQueuedAgainAfterRedisIsEmptied(t *testing.T) {
	t.Parallel()
	socketPath := filepath.Join(createSocketDirectory(t), "redis")
	startRedis(t, socketPath)
	device := servertest.Start(t, "REDIS_URL=unix://"+socketPath).NewDevice()
	block := servertest.NewFlag(t)
	earlierID := device.CompleteMeasurement().ID
	runningID, waitingID := device.StartBlockedAnalysis(block), device.SubmitMeasurement(servertest.Script{})
	client := redis.NewClient(&redis.Options{Network: "unix", Addr: socketPath})
	defer client.Close()

	servertest.RequireNoError(t, client.FlushAll(t.Context()).Err())
	block.Clear(t)

	assertCountedOnce(t, device, earlierID, runningID, waitingID)
}

func TestUploadDuringRedisOutageIsAnalyzedAfterIt(t *testing.T) {
	t.Parallel()
	socketPath := filepath.Join(createSocketDirectory(t), "redis")
	killRedis := startRedis(t, socketPath)
	device := servertest.Start(t, "REDIS_URL=unix://"+socketPath).NewDevice()

	killRedis()
	device.Send("GET", "/ready", nil).RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	id := device.SubmitMeasurement(servertest.Script{})
	startRedis(t, socketPath)

	assertCountedOnce(t, device, id)
}
