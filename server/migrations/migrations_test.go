package migrations_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/pressly/goose/v3"
	"gorm.io/gorm"

	"hahlo/server/internal/account"
	"hahlo/server/internal/database"
	"hahlo/server/internal/database/databasetest"
	"hahlo/server/migrations"
)

// upgradeDatabase runs statement on the schema of the given version, and then applies all migrations.
func upgradeDatabase(t *testing.T, version int64, statement string, args ...any) *gorm.DB {
	t.Helper()
	url := databasetest.Create(t)
	db := databasetest.Connect(t, url)
	pool, err := db.DB()
	if err != nil {
		t.Fatal(err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	if err != nil {
		t.Fatal(err)
	}
	if _, err := provider.DownTo(t.Context(), version); err != nil {
		t.Fatal(err)
	}
	if err := db.Exec(statement, args...).Error; err != nil {
		t.Fatal(err)
	}
	if err := database.Migrate(t.Context(), url); err != nil {
		t.Fatal(err)
	}
	return db
}

func TestUserOfVersion5KeepsCountAndInheritsNone(t *testing.T) {
	id := uuid.New()
	db := upgradeDatabase(t, 5, `INSERT INTO users (id, locale, free_used, grace_used, sync_clock, is_deleted, created_at)
		VALUES (?, 'fi', 7, 0, now(), false, now())`, id)

	user, err := account.Find(db, id)

	if err != nil || user.FreeUsed != 7 || user.InheritedFreeUsed != 0 {
		t.Errorf("got %+v, %v, expected FreeUsed 7 and InheritedFreeUsed 0", user, err)
	}
}
