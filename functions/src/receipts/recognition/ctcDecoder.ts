export interface DecodedLine {
  text: string;
  confidence: number;
}

const BLANK_CLASS = {index: 0, character: ''};
const RECEIPT_CHARACTER_PATTERN = /^[!-~À-ÖØ-öø-ü°]$/;

/**
 * The model was trained mostly on Chinese and rarely ranks a space first, but it still gives the
 * gap between two words a far higher space probability than the gap between two letters.
 */
const MIN_SPACE_PROBABILITY = 0.15;

/**
 * Creates a greedy CTC decoder restricted to Latin characters. The model's classes are the blank,
 * then the entries of `dictionary`, then the space.
 */
export function createCtcDecoder(dictionary: readonly string[]) {
  const classCount = dictionary.length + 2;
  const characterClasses = dictionary
    .map((character, index) => ({index: index + 1, character}))
    .filter(({character}) => RECEIPT_CHARACTER_PATTERN.test(character));

  function decodeFrame(frame: Float32Array) {
    const getProbability = (index: number) => frame[index] ?? 0;
    const {index, character} = characterClasses.reduce(
      (best, next) => (getProbability(next.index) > getProbability(best.index) ? next : best),
      BLANK_CLASS,
    );
    const probability = getProbability(index);
    const spaceProbability = getProbability(classCount - 1);
    const isSpace = spaceProbability > (character === '' ? MIN_SPACE_PROBABILITY : probability);
    return {character: isSpace ? ' ' : character, probability};
  }

  /** `probabilities` holds one frame of class probabilities per time step. */
  return function decodeLine(probabilities: Float32Array): DecodedLine {
    const frames = Array.from({length: probabilities.length / classCount}, (_, index) =>
      decodeFrame(probabilities.subarray(index * classCount, (index + 1) * classCount)),
    );
    const emitted = frames.filter(
      (frame, index) => frame.character !== frames[index - 1]?.character,
    );
    const printed = emitted.filter(frame => frame.character.trim() !== '');
    const text = emitted.map(frame => frame.character).join('');
    return {
      text: text.replace(/ +/g, ' ').trim(),
      confidence: printed.reduce((mean, frame) => mean + frame.probability / printed.length, 0),
    };
  };
}
