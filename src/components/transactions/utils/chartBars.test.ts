import fc from 'fast-check';
import { shiftDay } from '../../../utils';
import { buildChartBars } from './chartBars';

const FIRST_DAY = '2021-03-10';

test('gives a day without a payment an empty bar', () => {
  const { bars } = buildChartBars({ from: '2026-03-08', to: '2026-03-10' }, [
    { date: '2026-03-08', amountPaise: 500, count: 1 },
    { date: '2026-03-10', amountPaise: 700, count: 2 },
  ]);

  expect(bars.map((bar) => bar.amountPaise)).toEqual([500, 0, 700]);
});

test.each([
  [31, 'day'],
  [32, 'week'],
  [365, 'month'],
  [1826, 'year'],
])('charts %i days by %s', (dayCount, expected) => {
  const range = { from: FIRST_DAY, to: shiftDay(FIRST_DAY, dayCount - 1) };

  expect(buildChartBars(range, []).unit).toBe(expected);
});

test('counts each day of a range in exactly one bar', () => {
  fc.assert(
    fc.property(fc.nat(400), fc.nat(1000), (offset, length) => {
      const days = Array.from({ length: length + 1 }, (_, index) => ({
        date: shiftDay(FIRST_DAY, offset + index),
        amountPaise: 1,
        count: 1,
      }));
      const range = {
        from: shiftDay(FIRST_DAY, offset),
        to: shiftDay(FIRST_DAY, offset + length),
      };

      const { bars } = buildChartBars(range, days);

      const actual = bars.reduce((sum, bar) => sum + bar.amountPaise, 0);
      expect(actual).toBe(days.length);
    }),
    { seed: 1, numRuns: 30 }
  );
});
