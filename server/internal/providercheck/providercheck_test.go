package providercheck

import (
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"hahlo/server/dev/providerfake"
	"hahlo/server/internal/provider"
)

func startProviders(t *testing.T) provider.Config {
	server := httptest.NewServer(providerfake.NewHandler(time.Now))
	t.Cleanup(server.Close)
	return providerfake.NewConfig(server.URL)
}

func TestRunReportsEachWorkingProvider(t *testing.T) {
	var output strings.Builder

	err := Run(t.Context(), startProviders(t), providerfake.SimulatedPosition, &output)

	if err != nil || strings.Count(output.String(), "ok    ") != 3 {
		t.Errorf("got %v and:\n%s", err, &output)
	}
}

func TestRunContinuesAfterAFailure(t *testing.T) {
	config := startProviders(t)
	config.LukeURL += "/moved"
	var output strings.Builder

	err := Run(t.Context(), config, providerfake.SimulatedPosition, &output)

	if err == nil || !strings.HasPrefix(output.String(), "FAIL  Luke") || strings.Count(output.String(), "ok    ") != 2 {
		t.Errorf("got %v and:\n%s", err, &output)
	}
}
