import { toDay } from '../../src/utils/dates';
import { planSales } from './sales';

describe.each([
  ['just after midnight', '2025-03-09T18:31:00Z'],
  ['during opening hours', '2025-03-10T06:00:00Z'],
  ['after closing', '2025-03-10T18:00:00Z'],
])('%s in Asia/Kolkata', (_, timestamp) => {
  const now = new Date(timestamp);
  const times = planSales(now).map(({ time }) => time.getTime());

  test('sales are in order and none is in the future', () => {
    const actual = [...times, now.getTime()];

    expect(actual).toEqual([...actual].sort((a, b) => a - b));
  });

  test('each of the last seven days has a sale', () => {
    const expected = [4, 5, 6, 7, 8, 9, 10].map(
      (day) => `2025-03-${String(day).padStart(2, '0')}`
    );

    expect([...new Set(times.map(toDay))]).toEqual(expected);
  });
});
