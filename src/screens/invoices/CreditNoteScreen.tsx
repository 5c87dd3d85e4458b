import {useTranslation} from 'react-i18next';
import {createCreditFormSchema} from '../../../domain/invoices/settlementForms';
import {Notice} from '../../components/feedback/Notice';
import {ChoiceField} from '../../components/form/ChoiceField';
import {SubmitButton} from '../../components/form/SubmitButton';
import {TextField} from '../../components/form/TextField';
import {StackScreen} from '../../components/layout/StackScreen';
import {useFormatters} from '../../hooks/useFormatters';
import {useSchemaForm} from '../../hooks/useSchemaForm';

interface Props {
  invoiceNumber: string | null;
  creditableCents: number;
  onContinue: (subtotalCents: number) => void;
  onBack: () => void;
}

/** Asks how much of an invoice to credit. The editor then completes the credit note. */
export function CreditNoteScreen({invoiceNumber, creditableCents, onContinue, onBack}: Props) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  const form = useSchemaForm({
    schema: createCreditFormSchema(creditableCents),
    defaultValues: {extent: 'full', subtotalCents: ''},
    onSubmit: ({subtotalCents}) => onContinue(subtotalCents),
    confirmsDiscard: false,
  });
  return (
    <StackScreen
      title={t('invoices.credit.title')}
      layout="form"
      backIcon="x"
      onBack={onBack}
      footer={<SubmitButton form={form} label={t('common.continue')} />}>
      <Notice message={t('invoices.credit.message')} />
      <ChoiceField
        control={form.control}
        name="extent"
        appearance="cards"
        label={t('invoices.credit.extent', {number: invoiceNumber})}
        options={[
          {
            value: 'full',
            label: t('invoices.credit.full'),
            description: t('invoices.credit.fullHint', {amount: formatAmount(creditableCents)}),
          },
          {
            value: 'partial',
            label: t('invoices.credit.partial'),
            description: t('invoices.credit.partialHint'),
          },
        ]}
      />
      {form.watch('extent') === 'partial' && (
        <TextField
          control={form.control}
          name="subtotalCents"
          kind="amount"
          autoFocus
          label={t('invoices.credit.amount')}
          hint={t('invoices.credit.amountHint')}
        />
      )}
    </StackScreen>
  );
}
