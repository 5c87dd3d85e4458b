/** What one cell means under each notation; null where it is invalid. */
export type Readings<Notation extends string, Value> = Record<Notation, Value | null>;

type Inference<Notation, Sample> = {notation: Notation} | {ambiguousSample: Sample};

/**
 * Chooses between two notations for a whole file. A sample that is valid under only one of them is
 * evidence for it. Without evidence, or with evidence for both, the result is a sample to ask about.
 */
export function inferNotation<
  Notation extends string,
  Sample extends {readings: Readings<Notation, unknown>},
>(samples: Sample[], [first, second]: [Notation, Notation]): Inference<Notation, Sample> {
  const differingSamples = samples.filter(({readings}) => readings[first] !== readings[second]);
  const [ambiguousSample] = differingSamples;
  if (!ambiguousSample) {
    return {notation: first};
  }
  const requiresFirst = differingSamples.some(({readings}) => readings[second] === null);
  const requiresSecond = differingSamples.some(({readings}) => readings[first] === null);
  if (requiresFirst === requiresSecond) {
    return {ambiguousSample};
  }
  return {notation: requiresFirst ? first : second};
}
