// Package testdb gives each test its own PostgreSQL database, cloned from a
// migrated template, and its own namespace in Redis.
package testdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"bohni/server/internal/database"
	"bohni/server/migrations"
)

const defaultServerURL = "postgres://127.0.0.1:5432/postgres?sslmode=disable"

// getServerURL is read once, because a test of a command sets DATABASE_URL.
var getServerURL = sync.OnceValue(func() string { return cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL) })

var getTemplateName = sync.OnceValues(createTemplate)

// Create returns the URL of a migrated database that is dropped when the test
// ends. The test may hold MaxConnections connections to it.
func Create(t testing.TB) string {
	t.Helper()
	templateName, err := getTemplateName()
	require.NoError(t, err, "prepare the template database; set DATABASE_URL to a PostgreSQL server where the user may create databases")
	return cloneDatabase(t, templateName)
}

// CreateEmpty is Create without the migrations.
func CreateEmpty(t testing.TB) string {
	t.Helper()
	return cloneDatabase(t, "template0")
}

func cloneDatabase(t testing.TB, templateName string) string {
	t.Helper()
	releaseSlot, err := acquireSlot()
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, releaseSlot()) })

	name := "bohni_test_" + strings.ToLower(rand.Text())
	require.NoError(t, executeOnServer("CREATE DATABASE "+name+" TEMPLATE "+templateName))
	t.Cleanup(func() { require.NoError(t, executeOnServer("DROP DATABASE "+name+" WITH (FORCE)")) })

	databaseURL, err := getDatabaseURL(name)
	require.NoError(t, err)
	return databaseURL
}

// createTemplate names the template by a hash of the migrations, so that test
// processes share it and a changed migration gets a new one.
func createTemplate() (string, error) {
	digest, err := hashMigrations()
	if err != nil {
		return "", err
	}
	name := "bohni_template_" + digest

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
	return name, buildTemplate(ctx, connection, name)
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

func executeOnServer(statement string) error {
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, getServerURL())
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	return err
}

func getDatabaseURL(name string) (string, error) {
	parsed, err := url.Parse(getServerURL())
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	parsed.Path = "/" + name
	return parsed.String(), nil
}
