import {createCtcDecoder} from './ctcDecoder';

const DICTIONARY = ['A', 'B', '日'];
const CLASS_NAMES = ['blank', ...DICTIONARY, 'space'];

function decodeFrames(frames: Record<string, number>[]) {
  const probabilities = frames.flatMap(frame => CLASS_NAMES.map(name => frame[name] ?? 0));
  return createCtcDecoder(DICTIONARY)(Float32Array.from(probabilities));
}

test('merges consecutive frames of one character', () => {
  expect(decodeFrames([{A: 1}, {A: 1}, {B: 1}]).text).toBe('AB');
});

test('keeps a double letter that a blank separates', () => {
  expect(decodeFrames([{A: 1}, {blank: 1}, {A: 1}]).text).toBe('AA');
});

test('takes the best Latin character instead of a Chinese one', () => {
  expect(decodeFrames([{日: 0.6, B: 0.4}]).text).toBe('B');
});

test('emits a space that ranks below the blank', () => {
  expect(decodeFrames([{A: 1}, {blank: 0.7, space: 0.3}, {B: 1}]).text).toBe('A B');
});

test('averages the confidence over the printed characters', () => {
  expect(decodeFrames([{A: 1}, {blank: 1}, {B: 0.5}]).confidence).toBe(0.75);
});
