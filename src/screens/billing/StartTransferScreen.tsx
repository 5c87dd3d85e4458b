import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {createStartTransferFormSchema} from '../../../domain/billing/transferForms';
import {SavingsAccountCard} from '../../components/billing/SavingsAccountCard';
import {Notice} from '../../components/feedback/Notice';
import {ChoiceChips} from '../../components/form/ChoiceChips';
import {HeroAmountField} from '../../components/form/HeroAmountField';
import {SubmitButton} from '../../components/form/SubmitButton';
import {StackScreen} from '../../components/layout/StackScreen';
import {useFormatters} from '../../hooks/useFormatters';
import {useSchemaForm} from '../../hooks/useSchemaForm';

interface Props {
  limitCents: number;
  /** What this month's saving still needs. */
  monthlyCents: number;
  savingsIban: string | undefined;
  isOnline: boolean;
  onSubmit: (amountCents: number) => Promise<void>;
  onEditAccount: () => void;
  onBack: () => void;
}

export function StartTransferScreen({
  limitCents,
  monthlyCents,
  savingsIban,
  isOnline,
  onSubmit,
  onEditAccount,
  onBack,
}: Props) {
  const {t} = useTranslation();
  const {formatAmount, formatAmountInput} = useFormatters();
  const form = useSchemaForm({
    schema: createStartTransferFormSchema(limitCents),
    defaultValues: {amountCents: formatAmountInput(limitCents)},
    onSubmit: ({amountCents}) => onSubmit(amountCents),
  });
  const amountText = useWatch({control: form.control, name: 'amountCents'});
  const buildSuggestion = (name: 'month' | 'limit', amountCents: number) => ({
    value: formatAmountInput(amountCents),
    label: t(`billing.start.suggestions.${name}`),
  });
  return (
    <StackScreen
      layout="form"
      title={t('billing.automatic.transferNow')}
      footer={<SubmitButton form={form} label={t('billing.start.action')} />}
      onBack={onBack}>
      <HeroAmountField
        control={form.control}
        name="amountCents"
        label={t('billing.start.amount')}
        hint={t('billing.start.limit', {amount: formatAmount(limitCents)})}
      />
      {monthlyCents > 0 && monthlyCents < limitCents && (
        <ChoiceChips
          justify="center"
          label={t('billing.start.suggestions.label')}
          options={[buildSuggestion('month', monthlyCents), buildSuggestion('limit', limitCents)]}
          value={amountText}
          onChange={text => form.setValue('amountCents', text, {shouldValidate: true})}
        />
      )}
      {savingsIban !== undefined && (
        <SavingsAccountCard iban={savingsIban} onEdit={onEditAccount} />
      )}
      {isOnline ? (
        <Notice message={t('billing.start.notice')} />
      ) : (
        <Notice tone="neutral" icon="cloud-off" message={t('billing.start.offline')} />
      )}
    </StackScreen>
  );
}
