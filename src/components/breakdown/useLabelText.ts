import {useTranslation} from 'react-i18next';
import type {Calculation} from '../../../domain/tax/calculation/calculation';
import {useDeadlineNames} from '../../hooks/useDeadlineNames';
import {useFormatters} from '../../hooks/useFormatters';

/** Returns a function that names a calculation or one of its steps in the interface language. */
export function useLabelText() {
  const {t} = useTranslation();
  const {formatAmount, formatDate, formatPercent} = useFormatters();
  const {getRowName} = useDeadlineNames();

  return function getLabelText({label, params}: Pick<Calculation, 'label' | 'params'>): string {
    const {date, rate, thresholdCents, category, levy, row, title} = params;
    return t(`breakdown.labels.${label}`, {
      replace: {
        ...params,
        date: date && formatDate(date, 'medium'),
        rate: rate === undefined ? undefined : formatPercent(rate),
        thresholdCents: thresholdCents === undefined ? undefined : formatAmount(thresholdCents),
        category: category && t(`transactions.categories.${category}`),
        levy: levy && t(`calendar.levies.${levy}`),
        row: title ?? (row && getRowName(row)),
      },
    });
  };
}
