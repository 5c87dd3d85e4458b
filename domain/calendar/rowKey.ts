import type {Levy, PaymentKind, RecordedRow} from './deadline';

/** Identifies a row of the schedule, whatever its amount and due date. */
export type RowKey = Pick<
  RecordedRow,
  'taxYear' | 'levy' | 'paymentKind' | 'instalmentNumber' | 'isInterest' | 'customId'
>;

/** The levies that the income tax return settles with a saldo and acconti. */
export const RETURN_LEVIES = ['incomeTax', 'regionalTax', 'municipalTax', 'inps'] as const;

export type ReturnLevy = (typeof RETURN_LEVIES)[number];

export function isReturnLevy(levy: Levy): levy is ReturnLevy {
  return RETURN_LEVIES.some(returnLevy => returnLevy === levy);
}

export function isInpsLevy(levy: Levy): boolean {
  return levy === 'inps' || levy === 'inpsFixed';
}

/** True for a saldo or first acconto of the income tax return: the rows of the June F24. */
export function isSplittable({levy, paymentKind}: RowKey): boolean {
  return isReturnLevy(levy) && (paymentKind === 'saldo' || paymentKind === 'acconto1');
}

export function createRowKey(taxYear: number, levy: Levy, paymentKind: PaymentKind): RowKey {
  return {taxYear, levy, paymentKind, instalmentNumber: null, isInterest: false, customId: null};
}

export function toRowKey(row: RowKey): RowKey {
  const {taxYear, levy, paymentKind, instalmentNumber, isInterest, customId} = row;
  return {taxYear, levy, paymentKind, instalmentNumber, isInterest, customId};
}

/** The id that a row shares with its instalments and their interest. */
export function getUnsplitRowId({taxYear, levy, paymentKind, customId}: RowKey): string {
  return customId ?? `${taxYear}-${levy}-${paymentKind}`;
}

export function getRowId(key: RowKey): string {
  const instalmentSuffix = key.instalmentNumber === null ? '' : `-${key.instalmentNumber}`;
  return getUnsplitRowId(key) + instalmentSuffix + (key.isInterest ? '-interest' : '');
}
