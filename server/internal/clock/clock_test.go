package clock_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"bohni/server/internal/clock"
)

func TestSystemTimeIsUTCWithMicrosecondPrecision(t *testing.T) {
	actual := clock.System{}.Now()

	assert.Equal(t, time.UTC, actual.Location())
	assert.Zero(t, actual.Nanosecond()%1000)
}

func TestAdjustableClockIncreasesWithEachReading(t *testing.T) {
	adjustable := clock.NewAdjustable(time.Unix(0, 0))

	first, second := adjustable.Now(), adjustable.Now()

	assert.Equal(t, time.Microsecond, second.Sub(first))
}

func TestDayChangesAtMidnightInKolkata(t *testing.T) {
	midnight := time.Date(2026, time.March, 9, 18, 30, 0, 0, time.UTC)

	assert.Equal(t, "2026-03-09", clock.FormatDay(midnight.Add(-time.Microsecond)))
	assert.Equal(t, "2026-03-10", clock.FormatDay(midnight))
}

func TestStartOfDayIgnoresTheZoneOfTheInstant(t *testing.T) {
	tenPastMidnight := time.Date(2026, time.March, 9, 10, 40, 0, 0, time.FixedZone("PST", -8*60*60))

	assert.Equal(t, time.Date(2026, time.March, 9, 18, 30, 0, 0, time.UTC), clock.StartOfDay(tenPastMidnight))
}

func TestParsedDateStartsAtMidnightInKolkata(t *testing.T) {
	actual := clock.StartOfDate(time.Date(2026, time.March, 10, 0, 0, 0, 0, time.UTC))

	assert.Equal(t, time.Date(2026, time.March, 9, 18, 30, 0, 0, time.UTC), actual)
}
