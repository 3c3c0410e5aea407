package testdb

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

// EndConnection is a statement for RunAtCommit after which COMMIT has no answer.
// The termination interrupts the sleep.
const EndConnection = "PERFORM pg_terminate_backend(pg_backend_pid()), pg_sleep(10)"

// RunAtCommit runs a PL/pgSQL statement during the COMMIT of each transaction
// that inserts into table.
func RunAtCommit(t testing.TB, db *gorm.DB, table, statement string) {
	t.Helper()
	require.NoError(t, db.Exec(fmt.Sprintf(`
		CREATE FUNCTION run_at_commit() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN %s; RETURN NULL; END $$;
		CREATE CONSTRAINT TRIGGER run_at_commit AFTER INSERT ON %s
			INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION run_at_commit()`, statement, table)).Error)
}
