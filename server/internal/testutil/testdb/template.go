package testdb

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"io/fs"
	"sync"

	"github.com/jackc/pgx/v5"

	"bohni/server/internal/database"
	"bohni/server/migrations"
)

const (
	templatePrefix = "bohni_template_"
	// A test process holds a shared advisory lock of this class on its template.
	templateLockClass = slotLockClass + 1
)

var getTemplateName = sync.OnceValues(createTemplate)

// createTemplate names the template by a hash of the migrations, so that test
// processes share it and a changed migration gets a new one.
func createTemplate() (string, error) {
	digest, err := hashMigrations()
	if err != nil {
		return "", err
	}
	name := templatePrefix + digest
	if err := holdSharedLock(templateLockClass, name); err != nil {
		return "", err
	}

	ctx := context.Background()
	connection, err := pgx.Connect(ctx, getServerURL())
	if err != nil {
		return "", err
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", name); err != nil {
		return "", err
	}
	var exists bool
	err = connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	if err != nil || exists {
		return name, err
	}
	return name, errors.Join(buildTemplate(ctx, connection, name), dropUnusedTemplates(ctx, connection))
}

// dropUnusedTemplates drops the templates of other migrations, except those that
// a running test process, of another checkout, still clones.
func dropUnusedTemplates(ctx context.Context, connection *pgx.Conn) error {
	rows, err := connection.Query(ctx, `
		SELECT datname FROM pg_database
		WHERE CASE WHEN datname ~ $1 AND pg_has_role(datdba, 'USAGE') THEN pg_try_advisory_lock($2, hashtext(datname)) END`,
		"^"+templatePrefix+"[0-9a-f]+$", templateLockClass)
	if err != nil {
		return err
	}
	names, err := pgx.CollectRows(rows, pgx.RowTo[string])
	if err != nil {
		return err
	}
	for _, name := range names {
		if _, err := connection.Exec(ctx, "DROP DATABASE IF EXISTS "+name); err != nil {
			return err
		}
	}
	return nil
}

// buildTemplate migrates under a temporary name, so that an interrupted run
// leaves no incomplete template.
func buildTemplate(ctx context.Context, connection *pgx.Conn, name string) error {
	partialName := name + "_partial"
	for _, statement := range []string{"DROP DATABASE IF EXISTS " + partialName, "CREATE DATABASE " + partialName} {
		if _, err := connection.Exec(ctx, statement); err != nil {
			return err
		}
	}
	partialURL, err := getDatabaseURL(partialName)
	if err != nil {
		return err
	}
	if _, err := database.Migrate(ctx, partialURL); err != nil {
		return err
	}
	_, err = connection.Exec(ctx, "ALTER DATABASE "+partialName+" RENAME TO "+name)
	return err
}

func hashMigrations() (string, error) {
	entries, err := fs.ReadDir(migrations.Files, ".")
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	for _, entry := range entries {
		content, err := fs.ReadFile(migrations.Files, entry.Name())
		if err != nil {
			return "", err
		}
		hash.Write([]byte(entry.Name()))
		hash.Write(content)
	}
	return fmt.Sprintf("%x", hash.Sum(nil)[:8]), nil
}
