package main

import (
	"bufio"
	"context"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"testing"

	"hahlo/server/dev/servertest"
	"hahlo/server/internal/api"
)

func setServerEnvironment(t *testing.T, settings ...string) *servertest.Server {
	server := servertest.Prepare(t, append(settings, "METRICS_ADDRESS=")...)
	for name, value := range server.Environment {
		t.Setenv(name, value)
	}
	return server
}

func assertCommandFails(t *testing.T, command, expectedText string) {
	t.Helper()
	if err := runCommand(t.Context(), []string{command}, io.Discard, io.Discard); err == nil || !strings.Contains(err.Error(), expectedText) {
		t.Errorf("%s: error is %v, expected it to contain %q", command, err, expectedText)
	}
}

func startProductionAPI(t *testing.T) *servertest.Server {
	server := setServerEnvironment(t)
	logReader, logWriter := io.Pipe()
	exited, markExited := context.WithCancel(context.Background())
	go func() {
		defer markExited()
		logWriter.CloseWithError(runCommand(t.Context(), []string{"serve"}, io.Discard, logWriter))
	}()
	t.Cleanup(func() { <-exited.Done() })

	firstLine, err := bufio.NewReader(logReader).ReadBytes('\n')
	servertest.RequireNoError(t, err)
	servertest.RequireNoError(t, logReader.Close())
	var listening struct{ Address string }
	servertest.RequireNoError(t, json.Unmarshal(firstLine, &listening))
	server.URL = "http://" + listening.Address
	return server
}

func TestServeRefusesInvalidConfiguration(t *testing.T) {
	setServerEnvironment(t)
	for _, setting := range []string{"TOKEN_SECRET=", "TOKEN_SECRET=short", "DATABASE_URL=", "SMTP_HOST=", "SMTP_SECURITY=ssl", "HOURLY_CODES_PER_IP=0"} {
		t.Run(setting, func(t *testing.T) {
			name, value, _ := strings.Cut(setting, "=")
			t.Setenv(name, value)
			assertCommandFails(t, "serve", name)
		})
	}
}

func TestServeRefusesDatabaseWithPendingMigrations(t *testing.T) {
	setServerEnvironment(t).ExecuteSQL("DELETE FROM goose_db_version WHERE version_id > 1")

	assertCommandFails(t, "serve", "hahlo migrate")
}

func TestWorkerRefusesToStartWithoutFFmpeg(t *testing.T) {
	setServerEnvironment(t, "PATH="+t.TempDir())

	assertCommandFails(t, "worker", "ffmpeg is missing")
}

func TestUnknownCommandShowsUsage(t *testing.T) {
	assertCommandFails(t, "start", "Usage: hahlo")
}

func TestProductionAcceptsNoTestReceipt(t *testing.T) {
	device := startProductionAPI(t).NewDevice()

	response := device.Send("PUT", "/me/subscription", api.Receipt{Receipt: "test:pro_monthly:2999-01-01T00:00:00Z"})

	response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidReceipt)
}

func TestProductionHasNoDevRoutes(t *testing.T) {
	device := startProductionAPI(t).NewDevice()
	device.RequestCode("aino@example.com")

	device.Send("GET", "/dev/mail?email=aino@example.com", nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}
