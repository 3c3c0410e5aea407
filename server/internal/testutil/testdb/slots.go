package testdb

import (
	"context"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"
)

// maxTestConnections is the connection budget of one test.
const maxTestConnections = 10

const (
	// reservedConnections covers one slot connection for each of 16 test
	// processes, the superuser reserve and the few tests of two instances.
	reservedConnections = 36
	slotLockClass       = 0x626f686e
	slotPollInterval    = 20 * time.Millisecond
)

// slots is a semaphore shared by all test processes, which keeps their
// connections below max_connections. A slot is a PostgreSQL advisory lock, so
// the slots of a killed process are released.
var slots = struct {
	sync.Mutex
	connection *pgx.Conn
	count      int
	// held is needed because an advisory lock is re-entrant within a session.
	held map[int]bool
}{held: map[int]bool{}}

func acquireSlot() (release func() error, err error) {
	for {
		slot, isAcquired, err := tryAcquireSlot()
		if err != nil {
			return nil, err
		}
		if isAcquired {
			return func() error { return releaseSlot(slot) }, nil
		}
		time.Sleep(slotPollInterval)
	}
}

func tryAcquireSlot() (slot int, isAcquired bool, err error) {
	slots.Lock()
	defer slots.Unlock()
	ctx := context.Background()
	if err := connectSlots(ctx); err != nil {
		return 0, false, err
	}
	for slot := range slots.count {
		if slots.held[slot] {
			continue
		}
		err := slots.connection.QueryRow(ctx, "SELECT pg_try_advisory_lock($1, $2)", slotLockClass, slot).Scan(&isAcquired)
		if err != nil || isAcquired {
			slots.held[slot] = isAcquired
			return slot, isAcquired, err
		}
	}
	return 0, false, nil
}

func connectSlots(ctx context.Context) error {
	if slots.connection != nil {
		return nil
	}
	connection, err := pgx.Connect(ctx, getServerURL())
	if err != nil {
		return err
	}
	var maxConnections int
	if err := connection.QueryRow(ctx, "SELECT current_setting('max_connections')::int").Scan(&maxConnections); err != nil {
		return err
	}
	slots.connection = connection
	slots.count = max(1, (maxConnections-reservedConnections)/maxTestConnections)
	return nil
}

func releaseSlot(slot int) error {
	slots.Lock()
	defer slots.Unlock()
	delete(slots.held, slot)
	_, err := slots.connection.Exec(context.Background(), "SELECT pg_advisory_unlock($1, $2)", slotLockClass, slot)
	return err
}

// holdSharedLock takes a shared advisory lock on name until the process ends.
func holdSharedLock(class int, name string) error {
	slots.Lock()
	defer slots.Unlock()
	ctx := context.Background()
	if err := connectSlots(ctx); err != nil {
		return err
	}
	_, err := slots.connection.Exec(ctx, "SELECT pg_advisory_lock_shared($1, hashtext($2))", class, name)
	return err
}
