package history

import (
	"context"
	"fmt"
	"time"

	openapitypes "github.com/oapi-codegen/runtime/types"

	"bohni/server/api"
	"bohni/server/internal/auth"
	"bohni/server/internal/clock"
)

// selectTotalsSQL returns the days and then the collectors from one snapshot,
// so that both add up to the same amount.
const selectTotalsSQL = `
	SELECT day, (SELECT username FROM users WHERE id = collected_by) AS username,
	       sum(amount_paise)::bigint AS amount_paise, sum(payment_count)::bigint AS payment_count
	FROM daily_totals
	WHERE business_id = ? AND day >= coalesce(?::date, '-infinity') AND day < coalesce(?::date, 'infinity')
	GROUP BY GROUPING SETS (day, collected_by)
	ORDER BY day, amount_paise DESC, username`

// GetTotals sums the successful collections of a date range, by day and, for
// the owner, by collector.
func (s *Service) GetTotals(ctx context.Context, principal auth.Principal, params api.GetTotalsParams) (api.Totals, error) {
	dates, err := ParseDateRange(params.From, params.To)
	if err != nil {
		return api.Totals{}, err
	}
	dates = s.restrictDates(principal, dates)

	var rows []struct {
		// Day is nil in the row of a collector.
		Day          *time.Time
		Username     *string
		AmountPaise  int64
		PaymentCount int64
	}
	err = s.db.WithContext(ctx).
		Raw(selectTotalsSQL, principal.BusinessID, toKolkataTime(dates.Start), toKolkataTime(dates.End)).
		Scan(&rows).Error
	if err != nil {
		return api.Totals{}, fmt.Errorf("sum daily totals: %w", err)
	}

	totals := api.Totals{Days: []api.DayTotal{}, Collectors: []api.CollectorTotal{}}
	for _, row := range rows {
		switch {
		case row.Day != nil:
			totals.AmountPaise += row.AmountPaise
			totals.Count += row.PaymentCount
			totals.Days = append(totals.Days,
				api.DayTotal{Date: openapitypes.Date{Time: *row.Day}, AmountPaise: row.AmountPaise, Count: row.PaymentCount})
		case principal.IsOwner():
			totals.Collectors = append(totals.Collectors,
				api.CollectorTotal{Username: row.Username, AmountPaise: row.AmountPaise, Count: row.PaymentCount})
		}
	}
	return totals, nil
}

// toKolkataTime prepares a date parameter, which the driver takes from the
// time's own location.
func toKolkataTime(instant *time.Time) *time.Time {
	if instant == nil {
		return nil
	}
	return new(instant.In(clock.Kolkata))
}
