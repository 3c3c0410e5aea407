package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
)

// commitTimeout bounds a COMMIT, which the caller's context does not.
const commitTimeout = 10 * time.Second

// ErrCommitUnknown means that the answer to COMMIT was lost, so the transaction
// may or may not have committed.
var ErrCommitUnknown = errors.New("outcome of COMMIT is unknown")

// WatchCommits makes every transaction of db call onUnknown before it returns
// ErrCommitUnknown. Its caller skips whatever follows a commit, such as
// publishing events, and a retry finds nothing left to do. Call WatchCommits
// before db is used.
func WatchCommits(db *gorm.DB, onUnknown func()) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	db.ConnPool = &watchedPool{DB: pool, onUnknown: onUnknown}
	db.Statement.ConnPool = db.ConnPool
	return nil
}

// watchedPool implements gorm.ConnPoolBeginner and gorm.GetDBConnector.
type watchedPool struct {
	*sql.DB
	onUnknown func()
}

func (p *watchedPool) GetDBConn() (*sql.DB, error) {
	return p.DB, nil
}

// BeginTx starts a transaction that ctx cancels only until Commit begins.
// Otherwise any client that disconnects could leave an outcome unknown.
func (p *watchedPool) BeginTx(ctx context.Context, options *sql.TxOptions) (gorm.ConnPool, error) {
	txContext, cancel := context.WithCancel(context.WithoutCancel(ctx))
	detach := context.AfterFunc(ctx, cancel)
	tx, err := p.DB.BeginTx(txContext, options)
	if err != nil {
		detach()
		cancel()
		return nil, errors.Join(err, ctx.Err())
	}
	return &watchedTx{Tx: tx, onUnknown: p.onUnknown, getCallerError: ctx.Err, detach: detach, cancel: cancel}, nil
}

// watchedTx implements gorm.TxCommitter.
type watchedTx struct {
	*sql.Tx
	onUnknown      func()
	getCallerError func() error
	// detach returns false if the caller's context has already ended.
	detach func() bool
	cancel context.CancelFunc
}

func (t *watchedTx) Commit() error {
	defer t.cancel()
	if !t.detach() {
		return errors.Join(t.getCallerError(), sql.ErrTxDone)
	}
	defer time.AfterFunc(commitTimeout, t.cancel).Stop()

	err := t.Tx.Commit()
	if err == nil || isRolledBack(err) {
		return err
	}
	t.onUnknown()
	return fmt.Errorf("%w: %w", ErrCommitUnknown, err)
}

func (t *watchedTx) Rollback() error {
	defer t.cancel()
	defer t.detach()
	return t.Tx.Rollback()
}

// isRolledBack reports whether PostgreSQL refused a COMMIT. FATAL is not a
// refusal: a backend can be terminated after its commit record is written.
func isRolledBack(err error) bool {
	serverError, ok := errors.AsType[*pgconn.PgError](err)
	return (ok && serverError.SeverityUnlocalized == "ERROR") || errors.Is(err, pgx.ErrTxCommitRollback)
}
