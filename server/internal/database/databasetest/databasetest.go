// Package databasetest gives each test its own migrated database on the server at DATABASE_URL.
package databasetest

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"testing"

	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"gorm.io/gorm"

	"hahlo/server/internal/database"
	"hahlo/server/migrations"
)

const defaultURL = "postgres://hahlo:hahlo@localhost:5432/postgres?sslmode=disable" //nolint:gosec // The development role.

// Open returns a connection pool for a new database, which is dropped when the test passes.
func Open(t testing.TB) *gorm.DB {
	t.Helper()
	return Connect(t, Create(t))
}

// Connect returns a connection pool for databaseURL, which is closed when the test ends.
func Connect(t testing.TB, databaseURL string) *gorm.DB {
	t.Helper()
	db, err := database.Open(databaseURL)
	if err != nil {
		t.Fatal(err)
	}
	t.Cleanup(func() {
		if err := database.Close(db); err != nil {
			t.Error(err)
		}
	})
	return db
}

// Create returns the URL of a new database, which is dropped when the test passes.
func Create(t testing.TB) string {
	t.Helper()
	server, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultURL))
	if err != nil {
		t.Fatalf("parse DATABASE_URL: %v", err)
	}
	password, _ := server.User.Password()
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      server.Hostname(),
		Port:                      cmp.Or(server.Port(), "5432"),
		User:                      server.User.Username(),
		Password:                  password,
		Database:                  "postgres",
		Options:                   server.RawQuery,
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, _ *sql.DB, config pgtestdb.Config) error {
	return database.Migrate(ctx, config.URL())
}
