import {parseSequenceNumber} from './sequenceNumber';

test.each([
  ['12', 12],
  ['7/2026', 7],
  ['2026/301', 301],
  ['FE/2026/4', 4],
  ['FPR 26/26', 26],
  ['20260012', 12],
  ['2/E', 2],
])('reads the sequence number of %s as %d', (number, expected) => {
  expect(parseSequenceNumber(number, 2026)).toBe(expected);
});

test.each(['NC-9', 'A', '3-14-15', '260310001'])('finds no sequence number in %s', number => {
  expect(parseSequenceNumber(number, 2026)).toBeNull();
});
