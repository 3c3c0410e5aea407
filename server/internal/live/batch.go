package live

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
)

// A Redis message is a sequence of records, each starting with its kind:
//
//	event                       business id, included user id, role flags, JSON, newline
//	session ended               session id
//	publisher alive or stopped  publisher id
//	gap                         nothing
//
// Ids are 16 raw bytes. A hub thus routes an event without parsing its JSON,
// and copies it only if a socket receives it.
const (
	kindEvent            = 'E'
	kindSessionEnded     = 'S'
	kindPublisherAlive   = 'A'
	kindPublisherStopped = 'X'
	kindGap              = 'G'

	flagExcludesOwner    = 1 << 0
	flagExcludesCashiers = 1 << 1

	idLength          = len(uuid.Nil)
	eventHeaderLength = 2*idLength + 1
	typicalEventBytes = 600
)

var errMalformedBatch = errors.New("live batch is malformed")

// batch is a decoded Redis message.
type batch struct {
	deliveries        []delivery
	endedSessions     []uuid.UUID
	alivePublishers   []uuid.UUID
	stoppedPublishers []uuid.UUID
	// hasGap means that the publisher lost events.
	hasGap bool
}

type delivery struct {
	businessID uuid.UUID
	audience   Audience
	message    string
}

type eventMessage struct {
	Type EventType `json:"type"`
	Data any       `json:"data"`
}

func encodeBatch(events []Event, endedSessions []uuid.UUID, hasGap bool) ([]byte, error) {
	encoded := bytes.NewBuffer(make([]byte, 0, len(events)*typicalEventBytes))
	if hasGap {
		encoded.WriteByte(kindGap)
	}
	for _, sessionID := range endedSessions {
		encoded.WriteByte(kindSessionEnded)
		encoded.Write(sessionID[:])
	}
	// Encode ends each value with a newline, and escapes those inside it.
	encoder := json.NewEncoder(encoded)
	for _, event := range events {
		encoded.WriteByte(kindEvent)
		encoded.Write(event.BusinessID[:])
		encoded.Write(event.Audience.IncludedUserID[:])
		encoded.WriteByte(encodeRoleFlags(event.Audience))
		if err := encoder.Encode(eventMessage{Type: event.Type, Data: event.Data}); err != nil {
			return nil, fmt.Errorf("encode %s event: %w", event.Type, err)
		}
	}
	return encoded.Bytes(), nil
}

func encodeRoleFlags(audience Audience) byte {
	var flags byte
	if audience.ExcludesOwner {
		flags |= flagExcludesOwner
	}
	if audience.ExcludesCashiers {
		flags |= flagExcludesCashiers
	}
	return flags
}

func decodeBatch(payload string) (batch, error) {
	decoded := batch{deliveries: make([]delivery, 0, len(payload)/typicalEventBytes)}
	for payload != "" {
		switch kind, record := payload[0], payload[1:]; {
		case kind == kindGap:
			decoded.hasGap, payload = true, record
		case kind == kindSessionEnded && len(record) >= idLength:
			decoded.endedSessions, payload = append(decoded.endedSessions, decodeID(record)), record[idLength:]
		case kind == kindPublisherAlive && len(record) >= idLength:
			decoded.alivePublishers, payload = append(decoded.alivePublishers, decodeID(record)), record[idLength:]
		case kind == kindPublisherStopped && len(record) >= idLength:
			decoded.stoppedPublishers, payload = append(decoded.stoppedPublishers, decodeID(record)), record[idLength:]
		case kind == kindEvent && len(record) >= eventHeaderLength:
			message, rest, isTerminated := strings.Cut(record[eventHeaderLength:], "\n")
			if !isTerminated {
				return batch{}, errMalformedBatch
			}
			decoded.deliveries = append(decoded.deliveries, newDelivery(record[:eventHeaderLength], message))
			payload = rest
		default:
			return batch{}, errMalformedBatch
		}
	}
	return decoded, nil
}

func newDelivery(header, message string) delivery {
	flags := header[2*idLength]
	return delivery{businessID: decodeID(header), message: message, audience: Audience{
		IncludedUserID:   decodeID(header[idLength:]),
		ExcludesOwner:    flags&flagExcludesOwner != 0,
		ExcludesCashiers: flags&flagExcludesCashiers != 0,
	}}
}

func decodeID(raw string) (id uuid.UUID) {
	copy(id[:], raw)
	return id
}

func getChannelName(keyPrefix string) string {
	return keyPrefix + ":live"
}
