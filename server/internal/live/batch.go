package live

import (
	"bytes"
	"encoding/gob"
	"encoding/json"
	"fmt"
	"strings"

	"github.com/google/uuid"
)

// batch is one Redis message. It is encoded with gob, so a hub copies each
// socket message as bytes and never parses its JSON.
type batch struct {
	Deliveries    []delivery
	EndedSessions []uuid.UUID
	// HasGap means that the publisher lost events before this batch.
	HasGap bool
}

type delivery struct {
	BusinessID uuid.UUID
	Audience   Audience
	Message    []byte
}

type eventMessage struct {
	Type EventType `json:"type"`
	Data any       `json:"data"`
}

func encodeBatch(events []Event, endedSessions []uuid.UUID, hasGap bool) ([]byte, error) {
	deliveries := make([]delivery, len(events))
	for index, event := range events {
		message, err := json.Marshal(eventMessage{Type: event.Type, Data: event.Data})
		if err != nil {
			return nil, fmt.Errorf("encode %s event: %w", event.Type, err)
		}
		deliveries[index] = delivery{BusinessID: event.BusinessID, Audience: event.Audience, Message: message}
	}
	var encoded bytes.Buffer
	err := gob.NewEncoder(&encoded).Encode(batch{Deliveries: deliveries, EndedSessions: endedSessions, HasGap: hasGap})
	return encoded.Bytes(), err
}

func decodeBatch(payload string) (batch, error) {
	var decoded batch
	err := gob.NewDecoder(strings.NewReader(payload)).Decode(&decoded)
	return decoded, err
}

func getChannelName(keyPrefix string) string {
	return keyPrefix + ":live"
}
