import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { eachYearOfInterval } from 'date-fns/eachYearOfInterval';
import type { Interval } from 'date-fns';
import type { Totals } from '../../../types';
import { dayToLocalDate, localDateToDay, shiftDay } from '../../../utils';
import type { ClosedRange } from './dateRanges';

export type BarUnit = 'day' | 'week' | 'month' | 'year';

export interface ChartBar extends ClosedRange {
  amountPaise: number;
}

const listPeriodStarts: Record<BarUnit, (interval: Interval) => Date[]> = {
  day: eachDayOfInterval,
  week: (interval) => eachWeekOfInterval(interval, { weekStartsOn: 1 }),
  month: eachMonthOfInterval,
  year: eachYearOfInterval,
};

/** The finest unit that needs about 31 bars at most, which a narrow phone can show. */
function chooseUnit(dayCount: number): BarUnit {
  if (dayCount <= 31) {
    return 'day';
  }
  if (dayCount <= 26 * 7) {
    return 'week';
  }
  return dayCount <= 30 * 30 ? 'month' : 'year';
}

/** Divides `range` into bars, oldest first. A period without a payment gets an empty bar. */
export function buildChartBars(range: ClosedRange, days: Totals['days']) {
  const start = dayToLocalDate(range.from);
  const end = dayToLocalDate(range.to);
  const unit = chooseUnit(differenceInCalendarDays(end, start) + 1);
  const starts = listPeriodStarts[unit]({ start, end }).map(localDateToDay);

  const bars = starts.map((periodStart, index): ChartBar => {
    const nextStart = starts[index + 1];
    const from = index === 0 ? range.from : periodStart;
    const to = nextStart ? shiftDay(nextStart, -1) : range.to;
    const amountPaise = days
      .filter(({ date }) => date >= from && date <= to)
      .reduce((sum, day) => sum + day.amountPaise, 0);
    return { from, to, amountPaise };
  });
  return { unit, bars };
}
