import { buildTransaction } from '../../../testing/fixtures';
import { groupByDay } from './groupByDay';

test('starts a new day at midnight in Kolkata', () => {
  const [latest, afterMidnight, beforeMidnight] = [
    buildTransaction({ createdAt: '2026-03-10T06:00:00Z' }),
    buildTransaction({ createdAt: '2026-03-09T18:40:00Z' }),
    buildTransaction({ createdAt: '2026-03-09T18:29:59Z' }),
  ];

  const actual = groupByDay([latest, afterMidnight, beforeMidnight]);

  expect(actual).toEqual([
    '2026-03-10',
    latest,
    afterMidnight,
    '2026-03-09',
    beforeMidnight,
  ]);
});
