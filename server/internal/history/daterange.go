package history

import (
	"time"

	"gorm.io/gorm"

	"bohni/server/api"
	"bohni/server/internal/apperror"
	"bohni/server/internal/clock"
)

// DateRange is the half-open interval of whole Asia/Kolkata days from Start to
// End. A nil bound leaves that side open.
type DateRange struct {
	Start *time.Time
	End   *time.Time
}

// ParseDateRange converts the inclusive from and to parameters.
func ParseDateRange(from *api.From, to *api.To) (DateRange, error) {
	if from != nil && to != nil && to.Before(from.Time) {
		return DateRange{}, apperror.NewFieldError("to", api.FieldErrorCodeDateRangeReversed)
	}
	var dates DateRange
	if from != nil {
		dates.Start = new(clock.StartOfDate(from.Time))
	}
	if to != nil {
		dates.End = new(clock.StartOfDate(to.AddDate(0, 0, 1)))
	}
	return dates, nil
}

// filterCreatedAt is a GORM scope that keeps the rows created within r.
func (r DateRange) filterCreatedAt(query *gorm.DB) *gorm.DB {
	if r.Start != nil {
		query = query.Where("created_at >= ?", *r.Start)
	}
	if r.End != nil {
		query = query.Where("created_at < ?", *r.End)
	}
	return query
}
