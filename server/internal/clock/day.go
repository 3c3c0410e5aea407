package clock

import "time"

// Kolkata is Asia/Kolkata. India has no daylight saving time, so a fixed offset
// is exact and needs no time zone database.
var Kolkata = time.FixedZone("IST", 5*60*60+30*60)

// StartOfDay returns, in UTC, the midnight that starts the Asia/Kolkata day
// containing instant.
func StartOfDay(instant time.Time) time.Time {
	return StartOfDate(instant.In(Kolkata))
}

// StartOfDate returns, in UTC, the Asia/Kolkata midnight of the year, month and
// day that date has in its own location. Use it for a parsed YYYY-MM-DD value.
func StartOfDate(date time.Time) time.Time {
	year, month, day := date.Date()
	return time.Date(year, month, day, 0, 0, 0, 0, Kolkata).UTC()
}

// FormatDay returns the Asia/Kolkata day containing instant as YYYY-MM-DD.
func FormatDay(instant time.Time) string {
	return instant.In(Kolkata).Format(time.DateOnly)
}
