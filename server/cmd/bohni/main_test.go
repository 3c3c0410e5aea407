package main

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/internal/testutil/testdb"
)

// runCommand runs bohni with args and returns its standard output.
func runCommand(t *testing.T, args ...string) (string, error) {
	t.Helper()
	var output bytes.Buffer
	root := newRootCommand()
	root.SetArgs(args)
	root.SetOut(&output)
	root.SetErr(t.Output())
	err := root.ExecuteContext(t.Context())
	return output.String(), err
}

func TestMigrateNeedsOnlyTheDatabaseURL(t *testing.T) {
	t.Setenv("DATABASE_URL", testdb.CreateEmpty(t))

	actual, err := runCommand(t, "migrate")

	require.NoError(t, err)
	assert.Contains(t, actual, "Applied 00001_accounts.sql")
}

func TestMigrateChangesNothingInACurrentDatabase(t *testing.T) {
	t.Setenv("DATABASE_URL", testdb.Create(t))

	actual, err := runCommand(t, "migrate")

	require.NoError(t, err)
	assert.Equal(t, "The database is up to date.\n", actual)
}
