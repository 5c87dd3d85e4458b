import type {Locale} from '../locale';
import {formatDecimal} from '../money/formatAmount';

/** Returns "340 KB" or "12.5 MB", in decimal units. */
export function formatByteCount(byteCount: number, locale: Locale): string {
  const kilobytes = Math.max(1, Math.round(byteCount / 1000));
  return kilobytes < 1000
    ? `${kilobytes}\u00a0KB`
    : `${formatDecimal(Math.round(kilobytes / 100) / 10, locale)}\u00a0MB`;
}
