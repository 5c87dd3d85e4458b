import {submitWithTimeout} from './submitWithTimeout';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [29_999, 0],
  [30_000, 1],
])('after %i ms without an answer has failed %i times', async (elapsedMs, expectedCount) => {
  const handleError = jest.fn();
  const gateway = {submitFile: () => new Promise<never>(() => {})};
  submitWithTimeout(gateway, {fileName: 'invoice.xml', content: Buffer.alloc(0)}).catch(
    handleError,
  );
  await jest.advanceTimersByTimeAsync(elapsedMs);
  expect(handleError).toHaveBeenCalledTimes(expectedCount);
});
