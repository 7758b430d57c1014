import { getBackoffDelayMs } from './backoff';

test.each([
  [1, 1000],
  [2, 2000],
  [5, 16_000],
  [2000, 30_000],
])('failure %i waits between half and all of %i ms', (failureCount, maxDelayMs) => {
  const delayMs = getBackoffDelayMs(failureCount);

  expect(delayMs).toBeGreaterThanOrEqual(maxDelayMs / 2);
  expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
});
