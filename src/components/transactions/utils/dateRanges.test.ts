import { getMonthRange, resolveRange } from './dateRanges';

test.each([
  ['today', '2026-03-10', '2026-03-10', '2026-03-10'],
  ['yesterday', '2026-01-01', '2025-12-31', '2025-12-31'],
  ['last7Days', '2026-03-03', '2026-02-25', '2026-03-03'],
  ['last30Days', '2026-03-10', '2026-02-09', '2026-03-10'],
  ['thisMonth', '2026-03-10', '2026-03-01', '2026-03-10'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['financialYear', '2026-03-31', '2025-04-01', '2026-03-31'],
  ['financialYear', '2026-04-01', '2026-04-01', '2026-04-01'],
] as const)('%s on %s runs from %s to %s', (preset, today, from, to) => {
  expect(resolveRange(preset, today)).toEqual({ from, to });
});

test.each([
  ['2027-01-31', '2027-01-01', '2027-01-31'],
  ['2028-02-10', '2028-02-01', '2028-02-29'],
  ['2026-12-01', '2026-12-01', '2026-12-31'],
])('the month of %s runs from %s to %s', (day, from, to) => {
  expect(getMonthRange(day)).toEqual({ from, to });
});
