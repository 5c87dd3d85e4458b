import {useTranslation} from 'react-i18next';
import {getYear} from '../../../domain/dates/isoDate';
import type {TaxPosition} from '../../../domain/tax/computeTaxPosition';
import {splitIncome, type Income} from '../../../domain/tax/splitIncome';
import {findAmountsError, getCashFlowCents} from '../../../domain/transactions/transactionAmounts';
import {useFormatters} from '../../hooks/useFormatters';
import {LegendDot, SplitBar} from '../charts/SplitBar';
import {AmountRow} from '../common/AmountRow';
import {AppText} from '../common/AppText';
import {Card, Divider} from '../common/Card';
import {Column, Row} from '../common/Stack';
import {TermText} from '../common/TermText';
import {Notice} from '../feedback/Notice';

const ZERO_AMOUNTS = {amountCents: 0, vatCents: 0, withholdingCents: 0};

function SplitFigure({part, amountCents}: {part: 'yours' | 'tax' | 'vat'; amountCents: number}) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  return (
    <Column align={part === 'yours' ? 'flex-start' : 'flex-end'}>
      <Row gap={6}>
        <LegendDot color={part} />
        <TermText variant="caption" color="secondary">
          {t(`transactions.split.${part}`)}
        </TermText>
      </Row>
      <AppText variant="bodyStrong">{formatAmount(amountCents)}</AppText>
    </Column>
  );
}

function WithholdingRows({income}: {income: Income}) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  return (
    <>
      <Divider />
      <Column>
        <AmountRow
          label={t('transactions.split.withheld')}
          value={formatAmount(income.withholdingCents)}
        />
        <AmountRow
          isTotal
          label={t(
            income.amountCents < 0 ? 'transactions.split.paidOut' : 'transactions.split.received',
          )}
          value={formatAmount(getCashFlowCents({...income, type: 'income'}))}
        />
      </Column>
    </>
  );
}

interface Props {
  position: TaxPosition;
  income: Income;
  /** The version of `income` that `position` already includes. */
  savedIncome?: Income | null;
}

/** How `income` divides. Renders nothing for a year that has no estimate. */
export function IncomeSplitCard({position, income, savedIncome}: Props) {
  const {t} = useTranslation();
  if (getYear(income.date) < position.context.firstYear) {
    return null;
  }
  const validIncome = findAmountsError(income) ? {...income, ...ZERO_AMOUNTS} : income;
  const split = splitIncome(position, validIncome, savedIncome);
  const {netIncomeCents, taxAndInpsCents, vatCents} = split;
  return (
    <Card gap={10}>
      <SplitBar centsByPart={{yours: netIncomeCents, tax: taxAndInpsCents, vat: vatCents}} />
      <Row justify="space-between" wrap>
        <SplitFigure part="yours" amountCents={netIncomeCents} />
        <SplitFigure part="tax" amountCents={taxAndInpsCents} />
        {vatCents !== 0 && <SplitFigure part="vat" amountCents={vatCents} />}
      </Row>
      {split.withholdingCents !== 0 && <WithholdingRows income={income} />}
      {split.crossesExitLimit && (
        <Notice tone="warning" message={t('transactions.split.exitLimit')} />
      )}
    </Card>
  );
}
