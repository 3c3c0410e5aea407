import type { TFunction } from 'i18next';
import type { Day } from '../../../types';
import { formatDay, shiftDay } from '../../../utils';

export const RANGE_PRESETS = [
  'today',
  'yesterday',
  'last7Days',
  'last30Days',
  'thisMonth',
  'lastMonth',
  'financialYear',
] as const;

export type RangePreset = (typeof RANGE_PRESETS)[number];

/** Both bounds are inclusive. */
export interface ClosedRange {
  from: Day;
  to: Day;
}

/** A preset is kept by name, so that it moves on at midnight. */
export type RangeSelection = RangePreset | ClosedRange;

function getMonthStart(day: Day): Day {
  return `${day.slice(0, 7)}-01`;
}

/** The calendar month that contains `day`. */
export function getMonthRange(day: Day): ClosedRange {
  const from = getMonthStart(day);
  const nextMonthStart = getMonthStart(shiftDay(from, 31));
  return { from, to: shiftDay(nextMonthStart, -1) };
}

/** India's financial year starts on 1 April. */
function getFinancialYearStart(day: Day): Day {
  const year = Number(day.slice(0, 4));
  return `${day.slice(5) < '04-01' ? year - 1 : year}-04-01`;
}

export function resolveRange(
  selection: RangeSelection,
  today: Day
): ClosedRange {
  switch (selection) {
    case 'today':
      return { from: today, to: today };
    case 'yesterday':
      return { from: shiftDay(today, -1), to: shiftDay(today, -1) };
    case 'last7Days':
      return { from: shiftDay(today, -6), to: today };
    case 'last30Days':
      return { from: shiftDay(today, -29), to: today };
    case 'thisMonth':
      return { from: getMonthStart(today), to: today };
    case 'lastMonth':
      return getMonthRange(shiftDay(getMonthStart(today), -1));
    case 'financialYear':
      return { from: getFinancialYearStart(today), to: today };
    default:
      return selection;
  }
}

/** "Last 7 days", "8 Jan" or "1 Jan – 8 Jan". */
export function formatRange(selection: RangeSelection, t: TFunction): string {
  if (typeof selection === 'string') {
    return t(`transactions.range.${selection}`);
  }
  const { from, to } = selection;
  return from === to
    ? formatDay(from)
    : `${formatDay(from)} – ${formatDay(to)}`;
}
