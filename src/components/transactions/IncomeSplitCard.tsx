import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getYear} from '../../../domain/dates/isoDate';
import type {TaxPosition} from '../../../domain/tax/computeTaxPosition';
import {splitIncome, type Income, type IncomeSplit} from '../../../domain/tax/splitIncome';
import {findAmountsError, getCashFlowCents} from '../../../domain/transactions/transactionAmounts';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsNarrow} from '../../hooks/useIsNarrow';
import {LegendDot, SplitBar} from '../charts/SplitBar';
import {AmountRow} from '../common/AmountRow';
import {AppText} from '../common/AppText';
import {Card, Divider} from '../common/Card';
import {Column, Row} from '../common/Stack';
import {TermText} from '../common/TermText';
import {Notice} from '../feedback/Notice';

const PARTS = ['yours', 'tax', 'vat'] as const;
const ZERO_AMOUNTS = {amountCents: 0, vatCents: 0, withholdingCents: 0};

function SplitFigures({split}: {split: IncomeSplit}) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  const hasVat = split.vatCents !== 0;
  const isStacked = useIsNarrow() && hasVat;
  const centsByPart = {
    yours: split.netIncomeCents,
    tax: split.taxAndInpsCents,
    vat: split.vatCents,
  };
  return (
    <>
      <SplitBar centsByPart={centsByPart} />
      <View style={isStacked ? styles.stack : styles.line}>
        {PARTS.filter(part => part !== 'vat' || hasVat).map(part => (
          <View key={part} style={isStacked ? styles.line : part !== 'yours' && styles.alignEnd}>
            <Row gap={6}>
              <LegendDot color={part} />
              <TermText variant="caption" color="secondary">
                {t(`transactions.split.${part}`)}
              </TermText>
            </Row>
            <AppText variant="bodyStrong">{formatAmount(centsByPart[part])}</AppText>
          </View>
        ))}
      </View>
    </>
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
  return (
    <Card gap={10}>
      <SplitFigures split={split} />
      {split.withholdingCents !== 0 && <WithholdingRows income={income} />}
      {split.crossesExitLimit && (
        <Notice tone="warning" message={t('transactions.split.exitLimit')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 8},
  stack: {gap: 6},
  alignEnd: {alignItems: 'flex-end'},
});
