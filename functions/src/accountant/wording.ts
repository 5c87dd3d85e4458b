import type {DocumentKind} from '../../../domain/accountant/accountantRequest';
import {formatDate} from '../../../domain/dates/formatDate';
import {toDayjs} from '../../../domain/dates/isoDate';
import {getRomeDate, getRomeOffsetMs} from '../../../domain/dates/romeTime';

/** `untitled` names a document that has no counterparty. */
export const KIND_NAMES: Record<DocumentKind, {heading: string; untitled: string}> = {
  invoice: {heading: 'Fatture emesse', untitled: 'Fattura'},
  receipt: {heading: 'Ricevute', untitled: 'Ricevuta'},
  transaction: {heading: 'Movimenti', untitled: 'Movimento'},
  payment: {heading: 'Versamenti F24', untitled: 'Modello F24'},
};

/** Returns "Il link scade giovedì 29 ottobre 2026 alle 11:00.", in Rome time. */
export function describeExpiry(expiresAt: string): string {
  const epochMs = Date.parse(expiresAt);
  const time = toDayjs(epochMs + getRomeOffsetMs(epochMs)).format('HH:mm');
  return `Il link scade ${formatDate(getRomeDate(epochMs), 'it', 'weekdayLong')} alle ${time}.`;
}
