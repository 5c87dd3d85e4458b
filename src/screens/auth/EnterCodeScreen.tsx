import {useTranslation} from 'react-i18next';
import type {CodePurpose} from '../../../domain/auth/signInCode';
import {codeFormSchema} from '../../../domain/auth/signInForms';
import {Button} from '../../components/common/Button';
import {PageTitle} from '../../components/common/PageTitle';
import {ErrorMessage} from '../../components/feedback/ErrorMessage';
import {showToast} from '../../components/feedback/toasts';
import {SubmitButton} from '../../components/form/SubmitButton';
import {TextField} from '../../components/form/TextField';
import {StackScreen} from '../../components/layout/StackScreen';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useSchemaForm} from '../../hooks/useSchemaForm';

interface Props {
  email: string;
  purpose: CodePurpose;
  onSubmit: (code: string) => Promise<void>;
  onResend: () => Promise<unknown>;
  onBack: () => void;
}

export function EnterCodeScreen({email, purpose, onSubmit, onResend, onBack}: Props) {
  const {t} = useTranslation();
  const form = useSchemaForm({
    schema: codeFormSchema,
    defaultValues: {code: ''},
    confirmsDiscard: false,
    onSubmit: ({code}) => onSubmit(code),
  });
  const resend = useAsyncAction(async () => {
    await onResend();
    form.reset();
    showToast(t('auth.code.resent'));
  });
  return (
    <StackScreen
      layout="form"
      title={null}
      onBack={onBack}
      footer={<SubmitButton form={form} label={t(`auth.code.${purpose}.action`)} />}>
      <PageTitle title={t('auth.code.title')} subtitle={t('auth.code.subtitle', {email})} />
      <TextField
        control={form.control}
        name="code"
        kind="digits"
        icon="key"
        label={t('auth.code.label')}
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={form.submitForm}
      />
      <Button
        variant="link"
        icon="refresh-cw"
        label={t('auth.code.resend')}
        isLoading={resend.isRunning}
        onPress={resend.run}
      />
      <ErrorMessage error={resend.error} />
    </StackScreen>
  );
}
