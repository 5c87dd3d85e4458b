import type {Filing} from './filings';
import {isReturnLevy, type RowKey} from './rowKey';

const ROW_TOPICS = [
  'instalment',
  'saldoAndAcconto',
  'saldo',
  'firstAcconto',
  'secondAcconto',
  'vat',
  'vatAcconto',
  'inpsFixed',
  'reverseChargeVat',
  'bollo',
  'custom',
] as const;

type RowTopic = (typeof ROW_TOPICS)[number];

/** What a calendar entry is about. */
export type Topic = RowTopic | Filing['kind'];

function getRowTopic({levy, paymentKind, instalmentNumber}: RowKey): RowTopic {
  if (!isReturnLevy(levy)) {
    return levy === 'vat' && paymentKind === 'acconto1' ? 'vatAcconto' : levy;
  }
  if (instalmentNumber !== null) {
    return 'instalment';
  }
  if (paymentKind === 'saldo') {
    return 'saldo';
  }
  return paymentKind === 'acconto1' ? 'firstAcconto' : 'secondAcconto';
}

/** Returns the distinct topics, the most important first. */
export function listTopics(debitKeys: readonly RowKey[], filings: readonly Filing[]): Topic[] {
  const topics = new Set(debitKeys.map(getRowTopic));
  if (topics.has('saldo') && topics.has('firstAcconto')) {
    topics.delete('saldo');
    topics.delete('firstAcconto');
    topics.add('saldoAndAcconto');
  }
  return [...ROW_TOPICS.filter(topic => topics.has(topic)), ...filings.map(filing => filing.kind)];
}
