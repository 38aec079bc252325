// Package migrations embeds the goose migrations.
package migrations

import "embed"

// Files holds the SQL files at its root.
//
//go:embed *.sql
var Files embed.FS
