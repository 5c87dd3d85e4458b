import {useTranslation} from 'react-i18next';
import {formatIban} from '../../../domain/billing/formatIban';
import {savingsAccountFormSchema, type SavingsAccount} from '../../../domain/billing/transferForms';
import {Notice} from '../../components/feedback/Notice';
import {SubmitButton} from '../../components/form/SubmitButton';
import {TextField} from '../../components/form/TextField';
import {StackScreen} from '../../components/layout/StackScreen';
import {useSchemaForm} from '../../hooks/useSchemaForm';

interface Props {
  savedAccount: SavingsAccount | null;
  onSubmit: (savingsAccount: SavingsAccount) => Promise<void>;
  onBack: () => void;
}

export function SavingsAccountScreen({savedAccount, onSubmit, onBack}: Props) {
  const {t} = useTranslation();
  const form = useSchemaForm({
    schema: savingsAccountFormSchema,
    defaultValues: {
      savingsIban: savedAccount ? formatIban(savedAccount.savingsIban) : '',
      accountHolder: savedAccount?.accountHolder ?? '',
    },
    onSubmit,
  });
  return (
    <StackScreen
      layout="form"
      title={t('billing.savingsAccount.title')}
      footer={<SubmitButton form={form} label={t('common.save')} />}
      onBack={onBack}>
      <TextField
        control={form.control}
        name="savingsIban"
        kind="code"
        label={t('billing.savingsAccount.iban')}
        hint={t('billing.savingsAccount.ibanHint')}
        autoFocus={!savedAccount}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('accountHolder')}
      />
      <TextField
        control={form.control}
        name="accountHolder"
        kind="name"
        label={t('billing.savingsAccount.holder')}
        hint={t('billing.savingsAccount.holderHint')}
        autoComplete="name"
        onSubmitEditing={form.submitForm}
      />
      <Notice icon="lock" message={t('billing.savingsAccount.notice')} />
    </StackScreen>
  );
}
