package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
)

// SQLSTATE codes and classes, from the PostgreSQL manual's appendix A.
const (
	foreignKeyViolation        = "23503"
	uniqueViolation            = "23505"
	lockNotAvailable           = "55P03"
	connectionExceptionClass   = "08"
	transactionRollbackClass   = "40"
	insufficientResourcesClass = "53"
	operatorInterventionClass  = "57"
)

// IsNotFound reports whether a Take, First or Last found no row.
func IsNotFound(err error) bool {
	return errors.Is(err, gorm.ErrRecordNotFound)
}

// TakeRow returns one row of query, or errNotFound if it has none.
func TakeRow[Row any](query *gorm.DB, errNotFound error) (Row, error) {
	var row Row
	err := query.Take(&row).Error
	if IsNotFound(err) {
		return row, errNotFound
	}
	if err != nil {
		return row, fmt.Errorf("load %T: %w", row, err)
	}
	return row, nil
}

// IsUniqueViolation reports whether err violates the named unique constraint or index.
func IsUniqueViolation(err error, constraint string) bool {
	return isViolation(err, uniqueViolation, constraint)
}

// IsForeignKeyViolation reports whether err violates the named foreign key.
func IsForeignKeyViolation(err error, constraint string) bool {
	return isViolation(err, foreignKeyViolation, constraint)
}

// IsLockNotAvailable reports whether NOWAIT or lock_timeout ended a statement.
func IsLockNotAvailable(err error) bool {
	serverError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && serverError.Code == lockNotAvailable
}

// IsTransient reports whether the same operation may succeed later: a timeout,
// a deadlock, or a PostgreSQL server that is unreachable, restarting or full.
func IsTransient(err error) bool {
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return serverError.Code == lockNotAvailable ||
			strings.HasPrefix(serverError.Code, connectionExceptionClass) ||
			strings.HasPrefix(serverError.Code, transactionRollbackClass) ||
			strings.HasPrefix(serverError.Code, insufficientResourcesClass) ||
			strings.HasPrefix(serverError.Code, operatorInterventionClass)
	}
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isConnectError || isNetworkError || pgconn.SafeToRetry(err) ||
		errors.Is(err, context.DeadlineExceeded) ||
		errors.Is(err, ErrCommitUnknown) ||
		errors.Is(err, pgconn.ErrConnClosed) ||
		errors.Is(err, sql.ErrConnDone) ||
		errors.Is(err, driver.ErrBadConn) ||
		errors.Is(err, io.ErrUnexpectedEOF)
}

func isViolation(err error, code, constraint string) bool {
	serverError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && serverError.Code == code && serverError.ConstraintName == constraint
}
