package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/gorm"

	"bohni/server/migrations"
)

// Migrate applies the pending migrations and returns their file names. A
// session lock serializes concurrent calls. It uses its own connection, with no
// statement timeout, because an index build can take minutes.
func Migrate(ctx context.Context, databaseURL string) ([]string, error) {
	connection, err := parseConnection(databaseURL)
	if err != nil {
		return nil, err
	}
	pool := stdlib.OpenDB(*connection)
	defer pool.Close()

	provider, err := newMigrationProvider(pool)
	if err != nil {
		return nil, err
	}
	results, err := provider.Up(ctx)
	if err != nil {
		return nil, fmt.Errorf("migrate the database at DATABASE_URL: %w", err)
	}
	fileNames := make([]string, len(results))
	for index, result := range results {
		fileNames[index] = result.Source.Path
	}
	return fileNames, nil
}

// CheckMigrated returns an error if db has pending migrations.
func CheckMigrated(ctx context.Context, db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	provider, err := newMigrationProvider(pool)
	if err != nil {
		return err
	}
	hasPending, err := provider.HasPending(ctx)
	if err != nil {
		return fmt.Errorf("read the schema version: %w", err)
	}
	if hasPending {
		return errors.New("the database at DATABASE_URL has pending migrations: run `bohni migrate`")
	}
	return nil
}

func newMigrationProvider(pool *sql.DB) (*goose.Provider, error) {
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(1, 3600))
	if err != nil {
		return nil, err
	}
	return goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
}
