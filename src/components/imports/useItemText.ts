import {useTranslation} from 'react-i18next';
import type {IsoDate} from '../../../domain/dates/isoDate';
import type {Allocation} from '../../../domain/imports/plan/allocatePayments';
import type {
  GrossUpRates,
  IssuedItem,
  PlanItem,
  ReceivedItem,
  Suggestion,
} from '../../../domain/imports/plan/importPlan';
import {canLink, isRefund} from '../../../domain/imports/plan/itemActions';
import {useFormatters} from '../../hooks/useFormatters';
import type {imports} from '../../i18n/en/imports';
import type {Tone} from '../../styles/theme';

interface SuggestionWording {
  key: keyof typeof imports.suggestions;
  date?: IsoDate;
  name?: string;
  numbers?: string[];
}

function getInvoicePaymentWording(allocations: Allocation[]): SuggestionWording {
  const numbers = [...new Set(allocations.map(({number}) => number))];
  if (numbers.length > 1) {
    return {key: 'paysInvoices', numbers};
  }
  return {
    key: allocations.some(({isPartial}) => isPartial) ? 'paysInvoicePart' : 'paysInvoice',
    numbers,
  };
}

function getSuggestionWording(suggestion: Suggestion): SuggestionWording {
  switch (suggestion.kind) {
    case 'ownTransfer':
    case 'taxPayment':
    case 'taxRefund':
      return {key: suggestion.kind};
    case 'duplicate':
      return {key: 'duplicate', date: suggestion.date, name: suggestion.counterparty};
    case 'correctsDate':
      return {key: 'correctsDate', name: suggestion.counterparty};
    case 'paysDeadline':
      return {key: 'paysDeadline', date: suggestion.dueDate};
    case 'paysInvoice':
      return getInvoicePaymentWording(suggestion.allocations);
    case 'paidByExpense':
      return {key: 'paid', date: suggestion.date};
    case 'paidByIncome':
    case 'paidByRow': {
      const [lastAllocation] = suggestion.allocations.slice(-1);
      return {key: lastAllocation?.isPartial ? 'partlyPaid' : 'paid', date: lastAllocation?.date};
    }
  }
}

/** The words that describe an item, in its row and in its sheet. */
export function useItemText() {
  const {t} = useTranslation();
  const {formatDate, formatPercent} = useFormatters();

  function describeKind(item: PlanItem): string {
    if (item.kind === 'row') {
      return t('imports.item.row');
    }
    const {isCreditNote, number} = item.document;
    return t(isCreditNote ? 'imports.item.creditNote' : 'imports.item.invoice', {number});
  }

  function describeSuggestion(suggestion: Suggestion, part: 'label' | 'message'): string {
    const {key, date, name = '', numbers = []} = getSuggestionWording(suggestion);
    return t(`imports.suggestions.${key}.${part}`, {
      name,
      date: date ? formatDate(date, 'medium') : '',
      number: numbers.join(', '),
      count: numbers.length,
    });
  }

  function describePaidDate({paidDate, document}: IssuedItem | ReceivedItem): string {
    if (paidDate === null) {
      return t('imports.paidDate.options.unpaid');
    }
    const date = formatDate(paidDate, 'medium');
    return t(document.isCreditNote ? 'imports.paidDate.settled' : 'imports.paidDate.paid', {date});
  }

  function describeRates(rates: GrossUpRates | null): string {
    return rates
      ? t('imports.rates.value', {
          vat: formatPercent(rates.vatRate),
          withholding: formatPercent(rates.withholdingRate),
        })
      : t('imports.rates.missing');
  }

  function describeExclusion(item: PlanItem): string {
    return item.suggestion && !canLink(item)
      ? t('imports.item.excludedAs', {reason: describeSuggestion(item.suggestion, 'label')})
      : t('imports.item.excluded');
  }

  /** Returns null for an item that is simply added. */
  function describeStatus(item: PlanItem, usesRates: boolean): {label: string; tone: Tone} | null {
    if (item.action === 'exclude') {
      return {label: describeExclusion(item), tone: 'neutral'};
    }
    if (item.action === 'link' && item.suggestion) {
      return {label: describeSuggestion(item.suggestion, 'label'), tone: 'accent'};
    }
    if (item.kind === 'issued') {
      return {label: describePaidDate(item), tone: item.paidDate ? 'success' : 'warning'};
    }
    if (item.kind === 'row' && usesRates) {
      return {label: describeRates(item.rates), tone: item.rates ? 'blue' : 'warning'};
    }
    return isRefund(item) ? {label: t('imports.item.refund'), tone: 'accent'} : null;
  }

  return {describeKind, describeSuggestion, describePaidDate, describeRates, describeStatus};
}
