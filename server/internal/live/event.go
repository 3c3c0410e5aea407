// Package live delivers events to the app's WebSockets. A Publisher sends them
// to Redis, and the Hub of every instance forwards them to its own sockets.
//
// Delivery is all or nothing per socket: whenever an event may have been lost,
// the affected sockets are closed, so that their clients poll and refetch.
package live

import "github.com/google/uuid"

// EventType is the type field of a socket message.
type EventType string

// The event types of the contract's LiveMessage schema.
const (
	TransactionUpdated EventType = "transaction.updated"
	CollectionStatus   EventType = "collection.status"
	WalletUpdated      EventType = "wallet.updated"
	WithdrawalUpdated  EventType = "withdrawal.updated"
	BankAccountUpdated EventType = "bank_account.updated"
	BusinessUpdated    EventType = "business.updated"
	TicketReply        EventType = "ticket.reply"
	TicketUpdated      EventType = "ticket.updated"
)

// Event is a committed change to report to the users of one business.
type Event struct {
	BusinessID uuid.UUID
	Audience   Audience
	Type       EventType
	// Data is the contract's payload for Type. It is encoded after Publish
	// returns, so the caller must not modify it.
	Data any
}

// Audience selects the users of a business who receive an event.
type Audience struct {
	ExcludesOwner    bool
	ExcludesCashiers bool
	// IncludedUserID receives the event whatever their role.
	IncludedUserID uuid.UUID
}

// The audiences that depend on role alone.
var (
	Everyone     = Audience{}
	OwnerOnly    = Audience{ExcludesCashiers: true}
	CashiersOnly = Audience{ExcludesOwner: true}
)

// OwnerAnd returns the audience of the owner and the user with userID.
func OwnerAnd(userID uuid.UUID) Audience {
	return Audience{ExcludesCashiers: true, IncludedUserID: userID}
}

// Identity is the authenticated user of a socket.
type Identity struct {
	SessionID  uuid.UUID
	UserID     uuid.UUID
	BusinessID uuid.UUID
	IsOwner    bool
}

func (a Audience) includes(identity Identity) bool {
	if a.IncludedUserID == identity.UserID {
		return true
	}
	if identity.IsOwner {
		return !a.ExcludesOwner
	}
	return !a.ExcludesCashiers
}
