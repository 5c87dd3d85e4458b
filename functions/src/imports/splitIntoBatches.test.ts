import {splitIntoBatches} from './splitIntoBatches';

test('puts at most 500 items in a batch', () => {
  expect(splitIntoBatches(Array(1001).fill(0)).map(batch => batch.length)).toEqual([500, 500, 1]);
});

test('starts a new batch before exceeding 2 MiB', () => {
  const byteCounts = [900_000, 900_000, 900_000];

  expect(splitIntoBatches(byteCounts, byteCount => byteCount).map(batch => batch.length)).toEqual([
    2, 1,
  ]);
});
