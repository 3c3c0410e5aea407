// Package testdb gives each test its own PostgreSQL database, cloned from a
// migrated template, and its own namespace in Redis.
package testdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

const defaultServerURL = "postgres://127.0.0.1:5432/postgres?sslmode=disable"

// getServerURL is read once, because a test of a command sets DATABASE_URL.
var getServerURL = sync.OnceValue(func() string { return cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL) })

// Create returns the URL of a migrated database that is dropped when the test
// ends. The test may hold maxTestConnections connections to it.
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
