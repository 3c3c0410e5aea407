package database

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
)

// NewArray returns one array parameter that holds getElement of every row, for
// unnest or ANY. GORM would expand a plain slice into one parameter per
// element, so each length would be parsed and planned as another statement.
// Read the result with Find: Scan formats every parameter for GORM's logger.
func NewArray[Row, Element any](rows []Row, getElement func(*Row) Element) pgtype.Array[Element] {
	elements := make([]Element, len(rows))
	for index := range rows {
		elements[index] = getElement(&rows[index])
	}
	return pgtype.Array[Element]{
		Elements: elements,
		Dims:     []pgtype.ArrayDimension{{Length: int32(len(rows)), LowerBound: 1}},
		Valid:    true,
	}
}

// NewUUIDArray is NewArray for a uuid[] parameter; a nil element is NULL. It
// avoids the conversion through text that uuid.UUID's driver.Valuer makes.
func NewUUIDArray[Row any](rows []Row, getID func(*Row) *uuid.UUID) pgtype.Array[pgtype.UUID] {
	return NewArray(rows, func(row *Row) pgtype.UUID {
		id := getID(row)
		if id == nil {
			return pgtype.UUID{}
		}
		return pgtype.UUID{Bytes: *id, Valid: true}
	})
}

// NewIDArray returns ids as one uuid[] parameter.
func NewIDArray(ids []uuid.UUID) pgtype.Array[pgtype.UUID] {
	return NewUUIDArray(ids, func(id *uuid.UUID) *uuid.UUID { return id })
}
