import { applyLanguage } from '../locales';
import {
  formatCountdown,
  formatDateTime,
  formatTime,
  formatTimestamp,
  getToday,
  shiftDay,
  toDay,
} from './dates';
import { syncServerClock } from './serverClock';

beforeEach(() => syncServerClock('Sun, 10 Jan 2027 06:00:00 GMT'));

test('counts 00:10 in Kolkata for the new day', () => {
  expect(toDay('2027-01-09T18:40:00Z')).toBe('2027-01-10');
});

test("takes today from the server's clock, not the phone's", () => {
  syncServerClock('Tue, 04 Mar 2031 20:00:00 GMT');

  expect(getToday()).toBe('2031-03-05');
});

test('shifts a day across a year', () => {
  expect(shiftDay('2027-01-03', -6)).toBe('2026-12-28');
});

test.each([
  ['2027-01-09T18:40:00Z', '12:10\u00a0am'],
  ['2027-01-10T06:30:00Z', '12:00\u00a0pm'],
  ['2027-01-10T15:35:00Z', '9:05\u00a0pm'],
])('formats %s as %s', (timestamp, expected) => {
  expect(formatTime(timestamp)).toBe(expected);
});

test.each([
  ['2027-01-10T05:11:00Z', 'Today, 10:41\u00a0am'],
  ['2027-01-09T05:11:00Z', 'Yesterday, 10:41\u00a0am'],
  ['2027-01-02T05:11:00Z', '2 Jan, 10:41\u00a0am'],
  ['2026-12-30T05:11:00Z', '30 Dec 2026, 10:41\u00a0am'],
])('names the day of %s in "%s"', (timestamp, expected) => {
  expect(formatDateTime(timestamp)).toBe(expected);
});

test('uses Hindi names for the month and the time of day', () => {
  applyLanguage('hi');

  expect(formatTimestamp('2027-01-10T12:35:09Z')).toBe(
    '10 जनवरी, शाम\u00a06:05:09'
  );
});

test('pads the seconds of a countdown', () => {
  expect(formatCountdown(14 * 60 + 5)).toBe('14:05');
});
