import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { hi } from 'date-fns/locale/hi';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';
import { getLanguage } from '../locales';
import type { Day } from '../types';
import { getServerNow } from './serverClock';

// Hermes's Intl has rejected 'Asia/Kolkata' on iOS. India has no daylight saving.
const KOLKATA_OFFSET_MS = 330 * 60_000;
const DAY_MS = 24 * 60 * 60_000;

/** An RFC 3339 timestamp, or milliseconds since the epoch. */
type Instant = string | number;

/** Returns a Date whose UTC fields read as the wall clock in Kolkata. */
function shiftToKolkata(instant: Instant): Date {
  return new Date(new Date(instant).getTime() + KOLKATA_OFFSET_MS);
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function toDay(instant: Instant): Day {
  return shiftToKolkata(instant).toISOString().slice(0, 10);
}

export function getToday(): Day {
  return toDay(getServerNow());
}

export function getMillisecondsUntilTomorrow(): number {
  return DAY_MS - (shiftToKolkata(getServerNow()).getTime() % DAY_MS);
}

/** Returns the phone's local midnight of `day`, as date pickers and date-fns expect. */
export function dayToLocalDate(day: Day): Date {
  return parseISO(day);
}

export function localDateToDay(date: Date): Day {
  return format(date, 'yyyy-MM-dd');
}

export function shiftDay(day: Day, dayCount: number): Day {
  return localDateToDay(addDays(dayToLocalDate(day), dayCount));
}

/** Formats `day` with a date-fns pattern in the app's language. */
export function formatDayAs(day: Day, pattern: string): string {
  return format(dayToLocalDate(day), pattern, {
    locale: getLanguage() === 'hi' ? hi : undefined,
  });
}

/** "10 Jan", with the year when it is not the current one. */
export function formatDay(day: Day): string {
  const pattern = getLanguage() === 'hi' ? 'd MMMM' : 'd MMM';
  const isThisYear = day.slice(0, 4) === getToday().slice(0, 4);
  return formatDayAs(day, isThisYear ? pattern : `${pattern} yyyy`);
}

/** "Today", "Yesterday" or "10 Jan". */
export function formatRelativeDay(day: Day): string {
  const today = getToday();
  if (day === today) {
    return t('common.today');
  }
  return day === shiftDay(today, -1) ? t('common.yesterday') : formatDay(day);
}

// Hindi names five stretches of the day where English has am and pm.
function getDayPeriod(hour: number) {
  if (hour < 4) {
    return 'earlyHours';
  }
  if (hour < 12) {
    return 'morning';
  }
  if (hour < 16) {
    return 'afternoon';
  }
  return hour < 20 ? 'evening' : 'night';
}

/** "10:41 am" in Kolkata. */
export function formatTime(
  instant: Instant,
  { hasSeconds = false } = {}
): string {
  const clock = shiftToKolkata(instant);
  const hour = clock.getUTCHours();
  const seconds = hasSeconds ? `:${padTwoDigits(clock.getUTCSeconds())}` : '';
  const time = `${hour % 12 || 12}:${padTwoDigits(clock.getUTCMinutes())}${seconds}`;
  return t(`common.time.${getDayPeriod(hour)}`, { time });
}

/** "Today, 10:41 am" or "8 Jan, 10:41 am". */
export function formatDateTime(instant: Instant): string {
  return `${formatRelativeDay(toDay(instant))}, ${formatTime(instant)}`;
}

/** "10:41 am" for today, otherwise "Yesterday, 10:41 am". */
export function formatRecentTime(instant: Instant): string {
  return toDay(instant) === getToday()
    ? formatTime(instant)
    : formatDateTime(instant);
}

/** "10 Jan, 10:40:52 am". */
export function formatTimestamp(instant: Instant): string {
  return `${formatDay(toDay(instant))}, ${formatTime(instant, { hasSeconds: true })}`;
}

/** "14:12" for a countdown. */
export function formatCountdown(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${padTwoDigits(totalSeconds % 60)}`;
}
