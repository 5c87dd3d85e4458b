/** Clamps `fraction` to 0–100, rounding so that only a complete fraction shows as 100. */
export function toWholePercent(fraction: number): number {
  return fraction >= 1 ? 100 : Math.min(99, Math.max(0, Math.round(fraction * 100)));
}
