package live

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
)

// newlineID consists of the byte that ends an event.
var newlineID = uuid.MustParse("0a0a0a0a-0a0a-0a0a-0a0a-0a0a0a0a0a0a")

func TestBatchSurvivesARoundTripWithNewlinesInIDsAndText(t *testing.T) {
	events := []Event{
		{BusinessID: newlineID, Audience: OwnerAnd(newlineID), Type: TicketReply, Data: "a\nb"},
		{BusinessID: uuid.Max, Audience: CashiersOnly, Type: WalletUpdated, Data: 1},
	}
	payload, err := encodeBatch(events, []uuid.UUID{newlineID}, true)
	require.NoError(t, err)

	actual, err := decodeBatch(string(payload))

	require.NoError(t, err)
	expected := batch{hasGap: true, endedSessions: []uuid.UUID{newlineID}, deliveries: []delivery{
		{businessID: newlineID, audience: OwnerAnd(newlineID), message: `{"type":"ticket.reply","data":"a\nb"}`},
		{businessID: uuid.Max, audience: CashiersOnly, message: `{"type":"wallet.updated","data":1}`},
	}}
	assert.Equal(t, expected, actual)
}

func TestTruncatedRecordIsMalformed(t *testing.T) {
	event, err := encodeBatch([]Event{{Type: WalletUpdated}}, nil, false)
	require.NoError(t, err)
	sessionEnded, err := encodeBatch(nil, []uuid.UUID{uuid.Max}, false)
	require.NoError(t, err)

	for _, record := range []string{string(event), string(sessionEnded)} {
		for length := 1; length < len(record); length++ {
			_, err := decodeBatch(record[:length])

			require.ErrorIs(t, err, errMalformedBatch, "first %d bytes of %q", length, record)
		}
	}
}

func TestOnlyAPublisherThatDidNotAnnounceItsStopIsSilent(t *testing.T) {
	stopped, err := decodeBatch(string(append([]byte{kindPublisherStopped}, newlineID[:]...)))
	require.NoError(t, err)
	heardAt := time.Now().Add(-2 * presenceTimeout)
	afterStop, afterCrash := presenceTable{newlineID: heardAt}, presenceTable{newlineID: heardAt}

	afterStop.recordBatch(stopped)

	assert.False(t, afterStop.removeSilent())
	assert.True(t, afterCrash.removeSilent())
}

// BenchmarkBatchOf50Confirmations encodes and decodes what one batch holds at
// 10,000 confirmations a second.
func BenchmarkBatchOf50Confirmations(b *testing.B) {
	var events []Event
	for range 50 {
		events = append(events,
			Event{Type: TransactionUpdated, Data: api.Transaction{}},
			Event{Type: CollectionStatus, Data: api.CollectionRequest{}},
			Event{Type: WalletUpdated, Data: api.Wallet{}})
	}
	b.ReportAllocs()
	for b.Loop() {
		payload, err := encodeBatch(events, nil, false)
		require.NoError(b, err)
		_, err = decodeBatch(string(payload))
		require.NoError(b, err)
	}
}
