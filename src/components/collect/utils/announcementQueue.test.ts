import { buildTransaction } from '../../../testing/fixtures';
import {
  ANNOUNCEMENT_DURATION_MS,
  createAnnouncementQueue,
} from './announcementQueue';
import { getSpeechText } from './speechText';

function announceAll(amountsPaise: number[]): string[] {
  const spoken: string[] = [];
  const queue = createAnnouncementQueue(
    (announcement) => announcement && spoken.push(getSpeechText(announcement))
  );
  amountsPaise.forEach((amountPaise) =>
    queue.enqueue(buildTransaction({ amountPaise }))
  );
  return spoken;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [25_000, '250 rupees received'],
  [101, '1 rupee 1 paisa received'],
  [50, '50 paise received'],
])('%i paise are spoken as "%s"', (amountPaise, expected) => {
  expect(announceAll([amountPaise])).toEqual([expected]);
});

test('a burst is announced one payment at a time, in order', () => {
  const spoken = announceAll([1000, 2000, 3000]);

  jest.advanceTimersByTime(ANNOUNCEMENT_DURATION_MS);

  expect(spoken).toEqual(['10 rupees received', '20 rupees received']);
});

test('a long backlog is announced as one total', () => {
  const spoken = announceAll(Array(20).fill(1000));

  jest.runAllTimers();

  expect(spoken).toEqual([
    '10 rupees received',
    '190 rupees received in 19 payments',
  ]);
});
