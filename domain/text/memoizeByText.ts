/** Returns a function that calls `computeValue` once for each distinct `text`. */
export function memoizeByText<Value>(
  computeValue: (text: string) => Value,
): (text: string) => Value {
  const valuesByText = new Map<string, Value>();
  return text => {
    const value = valuesByText.get(text) ?? computeValue(text);
    valuesByText.set(text, value);
    return value;
  };
}
