/** The largest amount that a record may hold: €99,999,999.99. */
export const MAX_AMOUNT_CENTS = 9_999_999_999;

export function assertCents(amountCents: number): void {
  if (!Number.isSafeInteger(amountCents)) {
    throw new RangeError(`amountCents must be a safe integer, received ${amountCents}`);
  }
}

/**
 * Rounds half away from zero. The relative tolerance absorbs binary floating-point error, so that
 * 100.49999999999999 (the product 1.005 * 100) rounds as the exact value 100.5 does.
 */
export function roundHalfUp(value: number): number {
  const magnitude = Math.round(Math.abs(value) * (1 + 4 * Number.EPSILON));
  return value < 0 && magnitude !== 0 ? -magnitude : magnitude;
}

/** Rounds a possibly fractional amount in cents to a whole euro. Returns cents. */
export function roundToEuro(amountCents: number): number {
  return roundHalfUp(amountCents / 100) * 100;
}

/** Multiplies `amountCents` by `factor` (0.22 for 22%) and rounds to the cent. */
export function multiplyCents(amountCents: number, factor: number): number {
  assertCents(amountCents);
  return roundHalfUp(amountCents * factor);
}

export function sumCents<Item>(items: readonly Item[], getCents: (item: Item) => number): number {
  const totalCents = items.reduce((sum, item) => sum + getCents(item), 0);
  assertCents(totalCents);
  return totalCents;
}
