import {useTranslation} from 'react-i18next';
import {proposePaidDate, setPaidDate, usesPaidDate} from '../../../domain/imports/plan/itemActions';
import {useToday} from '../../contexts/TodayContext';
import {DatePrompt} from '../form/DatePrompt';
import {OptionSheet} from '../sheets/OptionSheet';
import type {EditRequest, ImportReview} from './ImportReview';

const CHOICES = [
  {value: 'dueDate', icon: 'check', tone: 'success'},
  {value: 'invoiceDate', icon: 'file-text', tone: 'success'},
  {value: 'otherDate', icon: 'calendar', tone: 'accent'},
  {value: 'unpaid', icon: 'clock', tone: 'warning'},
] as const;

export interface EditSheetsProps {
  review: ImportReview;
  request: EditRequest | null;
  onRequestChange: (request: EditRequest | null) => void;
}

export function PaidDateSheets({
  review: {items, setItems},
  request,
  onRequestChange,
}: EditSheetsProps) {
  const {t} = useTranslation();
  const today = useToday();
  const ids = request?.ids ?? new Set<string>();
  const firstInvoice = items.filter(usesPaidDate).find(({id}) => ids.has(id));
  const closeSheet = () => onRequestChange(null);

  function applyChoice(choice: (typeof CHOICES)[number]['value']) {
    switch (choice) {
      case 'dueDate':
        return setItems(setPaidDate(items, ids, invoice => proposePaidDate(invoice, today)));
      case 'invoiceDate':
        return setItems(setPaidDate(items, ids, invoice => invoice.date));
      case 'unpaid':
        return setItems(setPaidDate(items, ids, () => null));
      case 'otherDate':
        return onRequestChange({sheet: 'calendar', ids});
    }
  }

  return (
    <>
      <OptionSheet
        isOpen={request?.sheet === 'paidDate'}
        title={t('imports.paidDate.label')}
        options={CHOICES.map(choice => ({
          ...choice,
          label: t(`imports.paidDate.options.${choice.value}`),
        }))}
        onSelect={applyChoice}
        onClose={closeSheet}
      />
      <DatePrompt
        isOpen={request?.sheet === 'calendar'}
        title={t('imports.paidDate.label')}
        value={firstInvoice?.paidDate ?? today}
        maxDate={today}
        onChange={date => setItems(setPaidDate(items, ids, () => date))}
        onClose={closeSheet}
      />
    </>
  );
}
