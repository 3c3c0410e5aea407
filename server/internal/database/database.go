// Package database opens PostgreSQL, applies migrations and provides the error
// classification and pagination that every domain shares.
package database

import (
	"context"
	"fmt"
	"maps"
	"strconv"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"bohni/server/internal/clock"
	"bohni/server/internal/config"
)

const (
	connectTimeout = 5 * time.Second
	// statementTimeout bounds each statement. A transaction that needs longer
	// runs SET LOCAL statement_timeout.
	statementTimeout = 30 * time.Second
	// idleTransactionTimeout releases the row locks of an instance that stopped
	// responding in the middle of a transaction.
	idleTransactionTimeout = 30 * time.Second
	maxConnectionLifetime  = time.Hour
	maxConnectionIdleTime  = 5 * time.Minute
)

// Open connects to PostgreSQL. GORM's automatic timestamps come from timeSource.
func Open(settings config.Database, timeSource clock.Clock) (*gorm.DB, error) {
	return OpenPool(settings.DatabaseURL, settings.DatabasePoolSize, nil, timeSource)
}

// OpenPool is Open for a pool of size connections whose sessions have the given
// run-time parameters.
func OpenPool(databaseURL string, size int, parameters map[string]string, timeSource clock.Clock) (*gorm.DB, error) {
	connection, err := parseConnection(databaseURL)
	if err != nil {
		return nil, err
	}
	connection.RuntimeParams["statement_timeout"] = formatMilliseconds(statementTimeout)
	connection.RuntimeParams["idle_in_transaction_session_timeout"] = formatMilliseconds(idleTransactionTimeout)
	maps.Copy(connection.RuntimeParams, parameters)

	pool := stdlib.OpenDB(*connection, stdlib.OptionAfterConnect(scanTimestampsInUTC))
	pool.SetMaxOpenConns(size)
	pool.SetMaxIdleConns(size)
	pool.SetConnMaxLifetime(maxConnectionLifetime)
	pool.SetConnMaxIdleTime(maxConnectionIdleTime)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		SkipDefaultTransaction: true,
		// GORM's logger prints bound values. Callers log the returned errors.
		Logger:  logger.Discard,
		NowFunc: timeSource.Now,
	})
	if err != nil {
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	return db, nil
}

// Close closes the connection pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

func parseConnection(databaseURL string) (*pgx.ConnConfig, error) {
	connection, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if connection.ConnectTimeout == 0 {
		connection.ConnectTimeout = connectTimeout
	}
	connection.RuntimeParams["timezone"] = "UTC"
	return connection, nil
}

func scanTimestampsInUTC(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}

func formatMilliseconds(duration time.Duration) string {
	return strconv.FormatInt(duration.Milliseconds(), 10)
}
