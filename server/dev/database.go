package main

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"strings"

	"github.com/jackc/pgx/v5"

	"hahlo/server/internal/database"
)

const defaultDatabaseName = "hahlo_dev"

// prepareDatabase creates and migrates the database that rawURL names, and returns its URL. For a
// URL without a database, or with PostgreSQL's maintenance database, it uses defaultDatabaseName.
func prepareDatabase(ctx context.Context, rawURL string) (databaseURL, name string, err error) {
	address, err := url.Parse(rawURL)
	if err != nil {
		return "", "", errors.New("DATABASE_URL must have the form postgres://user:password@host:port/database")
	}
	if name = strings.TrimPrefix(address.Path, "/"); name == "" || name == "postgres" {
		name = defaultDatabaseName
	}
	address.Path = "/postgres"
	if err := createDatabase(ctx, address.String(), name); err != nil {
		return "", "", err
	}
	address.Path = "/" + name
	return address.String(), name, database.Migrate(ctx, address.String())
}

func createDatabase(ctx context.Context, maintenanceURL, name string) error {
	connection, err := pgx.Connect(ctx, maintenanceURL)
	if err != nil {
		return describeMissing("PostgreSQL", "start it and create the hahlo role, or set DATABASE_URL", err)
	}
	defer connection.Close(ctx)

	var exists bool
	err = connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	if err == nil && !exists {
		_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize())
	}
	if err != nil {
		return fmt.Errorf("create database %s: %w", name, err)
	}
	return nil
}
