package database_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"bohni/server/internal/database"
)

type item struct {
	ID        uuid.UUID
	CreatedAt time.Time
}

var firstCreatedAt = time.Date(2026, time.March, 10, 6, 30, 0, 123456000, time.UTC)

func createItems(t *testing.T, count int, spacing time.Duration) *gorm.DB {
	t.Helper()
	db := openDatabase(t)
	require.NoError(t, db.Exec("CREATE TABLE items (id uuid PRIMARY KEY, created_at timestamptz NOT NULL)").Error)
	for index := range count {
		require.NoError(t, db.Create(&item{ID: uuid.New(), CreatedAt: firstCreatedAt.Add(time.Duration(index) * spacing)}).Error)
	}
	return db
}

func findItems(t *testing.T, db *gorm.DB, cursor *string, limit int) database.Page[item] {
	t.Helper()
	page, err := database.FindPage(db, database.PageRequest{Cursor: cursor, Limit: &limit}, func(row item) database.Cursor {
		return database.Cursor{CreatedAt: row.CreatedAt, ID: row.ID}
	})
	require.NoError(t, err)
	return page
}

func TestPagesSplitRowsThatShareATimestamp(t *testing.T) {
	t.Parallel()
	db := createItems(t, 5, 0)

	first := findItems(t, db, nil, 3)
	second := findItems(t, db, first.NextCursor, 3)

	assert.Equal(t, findItems(t, db, nil, 5).Items, append(first.Items, second.Items...))
}

func TestNewerRowDoesNotShiftTheNextPage(t *testing.T) {
	t.Parallel()
	db := createItems(t, 4, time.Second)
	expected := findItems(t, db, nil, 4).Items[2:]
	first := findItems(t, db, nil, 2)
	require.NoError(t, db.Create(&item{ID: uuid.New(), CreatedAt: firstCreatedAt.Add(time.Hour)}).Error)

	actual := findItems(t, db, first.NextCursor, 2)

	assert.Equal(t, expected, actual.Items)
}

func TestFullLastPageHasNoCursor(t *testing.T) {
	t.Parallel()

	actual := findItems(t, createItems(t, 2, time.Second), nil, 2)

	assert.Len(t, actual.Items, 2)
	assert.Nil(t, actual.NextCursor)
}

func TestMalformedCursorIsRefused(t *testing.T) {
	beforeEpoch := database.EncodeCursor(database.Cursor{CreatedAt: time.Unix(-1, 0)})
	afterYear9999 := database.EncodeCursor(database.Cursor{CreatedAt: time.Date(10000, 1, 1, 0, 0, 0, 0, time.UTC)})
	for _, text := range []string{"", "page-2", "!!!", beforeEpoch, afterYear9999} {
		_, err := database.DecodeCursor(text)

		assert.ErrorIs(t, err, database.ErrInvalidCursor, "cursor %q", text)
	}
}

func FuzzDecodedCursorSurvivesARoundTrip(f *testing.F) {
	f.Add(database.EncodeCursor(database.Cursor{CreatedAt: firstCreatedAt, ID: uuid.Max}))
	f.Add("f_______________________________")
	f.Add("")
	f.Fuzz(func(t *testing.T, text string) {
		expected, err := database.DecodeCursor(text)
		if err != nil {
			require.ErrorIs(t, err, database.ErrInvalidCursor)
			return
		}
		actual, err := database.DecodeCursor(database.EncodeCursor(expected))
		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	})
}
