import {useTranslation} from 'react-i18next';
import {getExpenseRule} from '../../../domain/tax/expenseRules';
import {
  EXPENSE_CATEGORIES,
  INCOME_CATEGORIES,
  type ExpenseCategory,
} from '../../../domain/transactions/categories';
import {useFormatters} from '../../hooks/useFormatters';
import {ChoiceField} from '../form/ChoiceField';
import {SelectField} from '../form/SelectField';
import {getCategoryOption} from './categoryOptions';
import type {TransactionForm} from './useTransactionForm';

export function CategoryField({form: {control, draft, regime}}: {form: TransactionForm}) {
  const {t} = useTranslation();
  const {formatPercent} = useFormatters();
  const label = t('transactions.form.category');

  function describeShares(category: ExpenseCategory) {
    const {deductibleShare, vatRecoverableShare} = getExpenseRule(category);
    if (deductibleShare === 1 && vatRecoverableShare === 1) {
      return t('transactions.form.fullyDeductible');
    }
    return t('transactions.form.categoryShares', {
      deductible: formatPercent(deductibleShare),
      vat: formatPercent(vatRecoverableShare),
    });
  }

  if (draft.type === 'income') {
    const options = INCOME_CATEGORIES.map(category => getCategoryOption(category, t));
    return <ChoiceField control={control} name="incomeCategory" label={label} options={options} />;
  }
  const options = EXPENSE_CATEGORIES.map(category => ({
    ...getCategoryOption(category, t),
    description: regime === 'ordinario' ? describeShares(category) : undefined,
  }));
  return <SelectField control={control} name="expenseCategory" label={label} options={options} />;
}
