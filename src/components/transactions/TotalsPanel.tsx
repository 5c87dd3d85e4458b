import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';
import {AmountText} from '../common/AmountText';
import {AppText} from '../common/AppText';
import {Column, Row} from '../common/Stack';
import {HeaderPanel} from '../layout/HeaderPanel';

const COMBINED_WIDTH_SHARE = 0.78;

export interface Totals {
  incomeCents: number;
  expenseCents: number;
  /** Home shows income without VAT, so the two screens can differ. */
  includesVat: boolean;
}

export function TotalsPanel({incomeCents, expenseCents, includesVat}: Totals) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  // Dividing the width by character count gives both amounts the same font size.
  const characterCount = formatAmount(incomeCents).length + formatAmount(expenseCents).length;

  const renderTotal = (type: 'income' | 'expense', amountCents: number) => (
    <Column accessible align={type === 'income' ? 'flex-start' : 'flex-end'}>
      <AppText variant="label" color="onHeaderSecondary">
        {t(`transactions.list.filters.${type}`)}
      </AppText>
      <AmountText
        variant="amount"
        color="onHeader"
        amountCents={amountCents}
        widthShare={(COMBINED_WIDTH_SHARE * formatAmount(amountCents).length) / characterCount}
      />
    </Column>
  );

  return (
    <HeaderPanel>
      <Row justify="space-between">
        {renderTotal('income', incomeCents)}
        {renderTotal('expense', expenseCents)}
      </Row>
      {includesVat && (
        <AppText variant="caption" color="onHeaderSecondary">
          {t('transactions.list.includesVat')}
        </AppText>
      )}
    </HeaderPanel>
  );
}
