package database

import (
	"encoding/base64"
	"encoding/binary"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Page sizes of every list.
const (
	defaultPageSize = 30
	MaxPageSize     = 100
)

const (
	timestampLength = 8
	cursorLength    = timestampLength + len(uuid.Nil)
	// maxCursorYear keeps a decoded timestamp within PostgreSQL's range.
	maxCursorYear = 9999
)

// ErrInvalidCursor is returned for a cursor that EncodeCursor did not produce.
// The HTTP API reports it as a field error on cursor.
var ErrInvalidCursor = errors.New("cursor is invalid")

// Cursor is the keyset position of a row in a list ordered by (created_at, id).
type Cursor struct {
	CreatedAt time.Time
	ID        uuid.UUID
}

// PageRequest holds a list operation's optional cursor and limit parameters.
type PageRequest struct {
	Cursor *string
	Limit  *int
}

// Page is one page of a list. Items is never nil; NextCursor is nil on the last page.
type Page[T any] struct {
	Items      []T
	NextCursor *string
}

// EncodeCursor returns the opaque form of cursor.
func EncodeCursor(cursor Cursor) string {
	encoded := binary.BigEndian.AppendUint64(nil, uint64(cursor.CreatedAt.UnixMicro()))
	return base64.RawURLEncoding.EncodeToString(append(encoded, cursor.ID[:]...))
}

// DecodeCursor reverses EncodeCursor.
func DecodeCursor(text string) (Cursor, error) {
	decoded, err := base64.RawURLEncoding.DecodeString(text)
	if err != nil || len(decoded) != cursorLength {
		return Cursor{}, ErrInvalidCursor
	}
	microseconds := int64(binary.BigEndian.Uint64(decoded))
	createdAt := time.UnixMicro(microseconds).UTC()
	if microseconds < 0 || createdAt.Year() > maxCursorYear {
		return Cursor{}, ErrInvalidCursor
	}
	return Cursor{CreatedAt: createdAt, ID: uuid.UUID(decoded[timestampLength:])}, nil
}

// GetSize returns the requested page size, or the default.
func (r PageRequest) GetSize() int {
	if r.Limit == nil {
		return defaultPageSize
	}
	return min(max(*r.Limit, 1), MaxPageSize)
}

// FindPage runs query, newest first by the created_at and id columns of its
// main table, and returns the page that follows request.Cursor.
func FindPage[T any](query *gorm.DB, request PageRequest, getCursor func(T) Cursor) (Page[T], error) {
	createdAt := clause.Column{Table: clause.CurrentTable, Name: "created_at"}
	id := clause.Column{Table: clause.CurrentTable, Name: "id"}
	if request.Cursor != nil && *request.Cursor != "" {
		cursor, err := DecodeCursor(*request.Cursor)
		if err != nil {
			return Page[T]{}, err
		}
		query = query.Where("(?, ?) < (?, ?)", createdAt, id, cursor.CreatedAt, cursor.ID)
	}

	// One extra row reveals whether another page follows.
	size := request.GetSize()
	rows := make([]T, 0, size+1)
	err := query.
		Order(clause.OrderByColumn{Column: createdAt, Desc: true}).
		Order(clause.OrderByColumn{Column: id, Desc: true}).
		Limit(size + 1).
		Find(&rows).Error
	if err != nil {
		return Page[T]{}, err
	}
	if len(rows) <= size {
		return Page[T]{Items: rows}, nil
	}
	return Page[T]{Items: rows[:size], NextCursor: new(EncodeCursor(getCursor(rows[size-1])))}, nil
}

// MapPage converts the items of page and keeps its cursor.
func MapPage[From, To any](page Page[From], convert func(From) To) Page[To] {
	items := make([]To, len(page.Items))
	for index, item := range page.Items {
		items[index] = convert(item)
	}
	return Page[To]{Items: items, NextCursor: page.NextCursor}
}
