import {useTranslation} from 'react-i18next';
import type {DeadlineDetails} from '../../../domain/calendar/deadlineDetails';
import {
  listF24Values,
  type F24Form,
  type F24Line,
  type F24Section,
} from '../../../domain/calendar/f24Form';
import {useToday} from '../../contexts/TodayContext';
import {useDeadlineNames} from '../../hooks/useDeadlineNames';
import {useFormatters} from '../../hooks/useFormatters';

/** Writes an F24 as plain text, to copy or share. */
export function useF24Text() {
  const {t} = useTranslation();
  const {formatAmount, formatDate} = useFormatters();
  const {getEntryTitle, getRowName} = useDeadlineNames();
  const today = useToday();

  function getLineName({key, lateCharge}: F24Line): string {
    return lateCharge ? t(`calendar.rowNames.${lateCharge}`) : getRowName(key);
  }

  /** Reverse-charge VAT has no row to copy, so the total differs from the one that a bank shows. */
  function getTotalLabel({reverseChargeRows}: F24Form): string {
    return t(`calendar.f24.${reverseChargeRows.length > 0 ? 'totalWithReverseCharge' : 'total'}`);
  }

  function formatLine(line: F24Line): string {
    const values = listF24Values(line).map(
      ({field, text}) => `${t(`calendar.f24.fields.${field}`)}: ${text}`,
    );
    return `${getLineName(line)}\n${values.join(' · ')}`;
  }

  function formatSection({name, lines}: F24Section): string {
    return [t(`calendar.f24.sections.${name}`).toUpperCase(), ...lines.map(formatLine)].join('\n');
  }

  function formatForm({entry, form, ravvedimento}: DeadlineDetails): string {
    const paragraphs = [
      `F24 · ${getEntryTitle(entry)} · ${formatDate(entry.date)}`,
      ...form.sections.map(formatSection),
      ...form.reverseChargeRows.map(
        ({key, amount}) => `${getRowName(key)}: ${formatAmount(amount.amountCents)}`,
      ),
      `${getTotalLabel(form)}: ${formatAmount(form.total.amountCents)}`,
      ravvedimento && t('calendar.ravvedimento.validOn', {date: formatDate(today)}),
      entry.isEstimate && t('calendar.detail.estimateNotice'),
    ];
    return paragraphs.filter(Boolean).join('\n\n');
  }

  return {getLineName, getTotalLabel, formatSection, formatForm};
}
