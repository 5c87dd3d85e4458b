import {useTranslation} from 'react-i18next';
import {getYear} from '../../../domain/dates/isoDate';
import {getExpenseRule} from '../../../domain/tax/expenseRules';
import {getTaxParameters} from '../../../domain/tax/parameters';
import {COMMON_VAT_RATES} from '../../../domain/tax/vatRates';
import {getVatRate} from '../../../domain/transactions/transactionFormValues';
import {useFormatters} from '../../hooks/useFormatters';
import {ChoiceChips} from '../form/ChoiceChips';
import {ChoiceField} from '../form/ChoiceField';
import {FieldFrame} from '../form/FieldFrame';
import {TextField} from '../form/TextField';
import type {TransactionForm} from './useTransactionForm';

interface Props {
  form: TransactionForm;
}

function DocumentField({form: {control}}: Props) {
  const {t} = useTranslation();
  return (
    <ChoiceField
      control={control}
      name="hasInvoice"
      label={t('transactions.form.document')}
      options={[
        {value: true, label: t('transactions.form.invoice')},
        {value: false, label: t('transactions.form.tillReceipt')},
      ]}
    />
  );
}

function VatFields({form: {control, values, setValue}}: Props) {
  const {t} = useTranslation();
  const {formatPercent} = useFormatters();
  const label = t('transactions.form.vat');
  return (
    <>
      <FieldFrame label={label}>
        <ChoiceChips<number | 'custom'>
          label={label}
          options={[
            ...COMMON_VAT_RATES.map(rate => ({value: rate, label: formatPercent(rate)})),
            {value: 'custom', label: t('transactions.form.custom')},
          ]}
          value={getVatRate(values)}
          onChange={vatRate => setValue('vatRate', vatRate, {shouldDirty: true})}
        />
      </FieldFrame>
      {values.vatRate === 'custom' && (
        <TextField
          control={control}
          name="customVat"
          kind="amount"
          label={t('transactions.form.vatAmount')}
        />
      )}
    </>
  );
}

function WithholdingFields({form: {control, values}}: Props) {
  const {t} = useTranslation();
  const {formatPercent} = useFormatters();
  const {withholdingRate} = getTaxParameters(getYear(values.date));
  return (
    <>
      <ChoiceField
        control={control}
        name="withholding"
        label={t('transactions.form.withholding')}
        options={[
          {value: 'none', label: t('transactions.form.none')},
          {value: 'standard', label: formatPercent(withholdingRate)},
          {value: 'custom', label: t('transactions.form.custom')},
        ]}
      />
      {values.withholding === 'custom' && (
        <TextField
          control={control}
          name="customWithholding"
          kind="amount"
          label={t('transactions.form.withholdingAmount')}
        />
      )}
    </>
  );
}

function DepreciationField({form: {control, draft}}: Props) {
  const {t} = useTranslation();
  const {formatAmount, formatPercent, formatPercentInput} = useFormatters();
  const {defaultDepreciationRate = 0} = getExpenseRule(draft.category);
  return (
    <TextField
      control={control}
      name="depreciationRate"
      kind="percent"
      label={t('transactions.form.depreciationRate')}
      placeholder={formatPercentInput(defaultDepreciationRate)}
      hint={t('transactions.form.depreciationHint', {
        threshold: formatAmount(getTaxParameters(getYear(draft.date)).maxExpensedAssetCents),
        rate: formatPercent(defaultDepreciationRate),
      })}
    />
  );
}

/** The fields of regime ordinario that apply to the form's current values. */
export function TaxFields({form}: Props) {
  const {applicableFields} = form;
  return (
    <>
      {applicableFields.hasInvoice && <DocumentField form={form} />}
      {applicableFields.vat && <VatFields form={form} />}
      {applicableFields.withholding && <WithholdingFields form={form} />}
      {applicableFields.depreciationRate && <DepreciationField form={form} />}
    </>
  );
}
