import {useTranslation} from 'react-i18next';
import {AmountText} from '../common/AmountText';
import {AppText} from '../common/AppText';
import {Column, Row} from '../common/Stack';
import {HeaderPanel} from '../layout/HeaderPanel';

export interface Totals {
  incomeCents: number;
  expenseCents: number;
}

function Total({type, amountCents}: {type: 'income' | 'expense'; amountCents: number}) {
  const {t} = useTranslation();
  return (
    <Column accessible align={type === 'income' ? 'flex-start' : 'flex-end'}>
      <AppText variant="label" color="onHeaderSecondary">
        {t(`transactions.list.filters.${type}`)}
      </AppText>
      <AmountText variant="amount" color="onHeader" widthShare={0.4} amountCents={amountCents} />
    </Column>
  );
}

export function TotalsPanel({incomeCents, expenseCents}: Totals) {
  return (
    <HeaderPanel>
      <Row justify="space-between" align="flex-start">
        <Total type="income" amountCents={incomeCents} />
        <Total type="expense" amountCents={expenseCents} />
      </Row>
    </HeaderPanel>
  );
}
