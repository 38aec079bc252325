// Package servertest runs the real server on real PostgreSQL, Redis and SMTP for tests and
// benchmarks. Each Server has its own database, Redis prefix and data directory.
package servertest

import (
	"cmp"
	"context"
	"fmt"
	"io/fs"
	"maps"
	"net/http/httptest"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"hahlo/server/dev/mailcatcher"
	"hahlo/server/dev/providerfake"
	"hahlo/server/internal/database/databasetest"
)

// Server is one deployment, whose roles run in the test's process or in child processes.
type Server struct {
	// URL is the address of the API that was started last.
	URL         string
	DB          *gorm.DB
	Mail        *mailcatcher.Catcher
	Environment map[string]string
	// Instance is the one that Start started.
	Instance *Instance

	t testing.TB
}

// Start runs the API and a worker in this process. Each setting has the form "VARIABLE=value".
func Start(t testing.TB, settings ...string) *Server {
	t.Helper()
	server := Prepare(t, settings...)
	server.Instance = server.StartInstance(RoleAPI, RoleWorker)
	return server
}

// Prepare is like Start, but starts no role.
func Prepare(t testing.TB, settings ...string) *Server {
	t.Helper()
	mail, err := mailcatcher.Start(t.Context(), func(mailcatcher.Message) {})
	RequireNoError(t, err)
	t.Cleanup(func() { _ = mail.Close() })
	providers := httptest.NewServer(providerfake.NewHandler(time.Now))
	t.Cleanup(providers.Close)
	providerURLs := providerfake.NewConfig(providers.URL)

	server := &Server{t: t, Mail: mail, Environment: map[string]string{ //nolint:gosec // A secret for tests.
		"REDIS_URL":                cmp.Or(os.Getenv("REDIS_URL"), "redis://localhost:6379"),
		"REDIS_PREFIX":             "test-" + uuid.NewString(),
		"DATA_DIRECTORY":           t.TempDir(),
		"HTTP_ADDRESS":             "127.0.0.1:0",
		"METRICS_ADDRESS":          "127.0.0.1:0",
		"TOKEN_SECRET":             "a-secret-that-is-used-only-in-tests",
		"ONNXRUNTIME_LIBRARY_PATH": os.Getenv("ONNXRUNTIME_LIBRARY_PATH"),
		"SHUTDOWN_TIMEOUT":         "100ms",
		"QUEUE_POLL_INTERVAL":      "30ms",
		"SWEEP_INTERVAL":           "300ms",
		"LUKE_URL":                 providerURLs.LukeURL,
		"FOREST_CENTRE_URL":        providerURLs.ForestCentreURL,
		"LAND_SURVEY_URL":          providerURLs.LandSurveyURL,
	}}
	maps.Copy(server.Environment, mail.GetEnvironment())
	server.scheduleRedisCleanup()
	for _, setting := range settings {
		name, value, _ := strings.Cut(setting, "=")
		server.Environment[name] = value
	}
	if _, hasOwnDatabase := server.Environment["DATABASE_URL"]; !hasOwnDatabase {
		server.Environment["DATABASE_URL"] = databasetest.Create(t)
	}
	server.DB = databasetest.Connect(t, server.Environment["DATABASE_URL"])
	return server
}

// ListFiles returns the paths of all files in the data directory.
func (s *Server) ListFiles() []string {
	s.t.Helper()
	var paths []string
	RequireNoError(s.t, filepath.WalkDir(s.Environment["DATA_DIRECTORY"], func(path string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			paths = append(paths, path)
		}
		return err
	}))
	return paths
}

// WaitForFileCount waits until the data directory has the expected number of files.
func (s *Server) WaitForFileCount(expected int) {
	s.t.Helper()
	WaitUntil(s.t, fmt.Sprintf("%d files are left", expected), func() bool { return len(s.ListFiles()) == expected })
}

// CountRows returns the total number of rows in tables or subqueries.
func (s *Server) CountRows(tables ...string) int {
	s.t.Helper()
	total := 0
	for _, table := range tables {
		var rowCount int64
		RequireNoError(s.t, s.DB.Table(table).Count(&rowCount).Error)
		total += int(rowCount)
	}
	return total
}

// CountMeasurements returns the number of measurements that meet an SQL condition.
func (s *Server) CountMeasurements(condition string) int {
	s.t.Helper()
	return s.CountRows("(SELECT FROM measurements WHERE " + condition + ") AS matches")
}

// ExecuteSQL runs a statement, typically one that moves a timestamp into the past.
func (s *Server) ExecuteSQL(statement string, args ...any) {
	s.t.Helper()
	RequireNoError(s.t, s.DB.Exec(statement, args...).Error)
}

func (s *Server) scheduleRedisCleanup() {
	options, err := redis.ParseURL(s.Environment["REDIS_URL"])
	RequireNoError(s.t, err)
	pattern := "*" + s.Environment["REDIS_PREFIX"] + "*"
	s.t.Cleanup(func() {
		ctx, client := context.Background(), redis.NewClient(options)
		defer client.Close()
		for key := range client.Scan(ctx, 0, pattern, 1000).Iterator().Vals(ctx) {
			client.Del(ctx, key)
		}
		for queue := range client.SScan(ctx, "asynq:queues", 0, pattern, 1000).Iterator().Vals(ctx) {
			client.SRem(ctx, "asynq:queues", queue)
		}
	})
}
