import {useTranslation} from 'react-i18next';
import {getExpenseRule, getExpenseTreatment, type Expense} from '../../../domain/tax/expenseRules';
import {useFormatters} from '../../hooks/useFormatters';
import {AmountRow} from '../common/AmountRow';
import {Card} from '../common/Card';

/** How regime ordinario treats `expense`. */
export function DeductionCard({expense}: {expense: Expense}) {
  const {t} = useTranslation();
  const {formatAmount, formatPercent} = useFormatters();
  const rule = getExpenseRule(expense.category);
  const {recoverableVatCents, depreciationRate} = getExpenseTreatment(expense);

  function describeLimit() {
    if (rule.maxYearlyCostCents) {
      const amount = formatAmount(rule.maxYearlyCostCents);
      return t('transactions.deduction.maxYearlyCost', {amount});
    }
    if (rule.maxAssetCostCents) {
      const amount = formatAmount(rule.maxAssetCostCents);
      return t('transactions.deduction.maxAssetCost', {amount});
    }
    if (rule.maxRevenueShare) {
      const share = formatPercent(rule.maxRevenueShare);
      return t('transactions.deduction.maxRevenueShare', {share});
    }
    return undefined;
  }

  return (
    <Card gap={0}>
      <AmountRow
        label={t('transactions.deduction.deductible')}
        caption={describeLimit()}
        value={formatPercent(rule.deductibleShare)}
      />
      {depreciationRate !== null && (
        <AmountRow
          label={t('transactions.deduction.depreciation')}
          value={t('transactions.deduction.yearlyRate', {rate: formatPercent(depreciationRate)})}
        />
      )}
      <AmountRow
        label={t('transactions.deduction.recoveredVat')}
        caption={
          expense.hasInvoice || expense.isForeignService
            ? t('transactions.deduction.vatShare', {share: formatPercent(rule.vatRecoverableShare)})
            : t('transactions.deduction.needsInvoice')
        }
        value={formatAmount(recoverableVatCents)}
      />
    </Card>
  );
}
