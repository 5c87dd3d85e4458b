export interface Vote<Value> {
  value: Value;
  weight: number;
}

/** Returns the value whose summed weight exceeds every other's by `minMargin`, or null. */
export function selectByVote<Value>(
  votes: readonly Vote<Value>[],
  minMargin: number,
): Value | null {
  const weightByValue = new Map<Value, number>();
  for (const {value, weight} of votes) {
    weightByValue.set(value, (weightByValue.get(value) ?? 0) + weight);
  }
  const [first, second] = [...weightByValue]
    .map(([value, weight]) => ({value, weight}))
    .sort((left, right) => right.weight - left.weight);
  return first && first.weight - (second?.weight ?? 0) >= minMargin ? first.value : null;
}
