import {useTranslation} from 'react-i18next';
import {newPasswordFormSchema} from '../../../domain/auth/signInForms';
import {PasswordField} from '../../components/auth/PasswordField';
import {Button} from '../../components/common/Button';
import {PageTitle} from '../../components/common/PageTitle';
import {ErrorMessage} from '../../components/feedback/ErrorMessage';
import {Notice} from '../../components/feedback/Notice';
import {SubmitButton} from '../../components/form/SubmitButton';
import {StackScreen} from '../../components/layout/StackScreen';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useSchemaForm} from '../../hooks/useSchemaForm';

interface Props {
  wasClaimed: boolean;
  onSubmit: (password: string) => Promise<void>;
  onSkip: () => Promise<void>;
  onBack: () => void;
}

export function NewPasswordScreen({wasClaimed, onSubmit, onSkip, onBack}: Props) {
  const {t} = useTranslation();
  const form = useSchemaForm({
    schema: newPasswordFormSchema,
    defaultValues: {password: ''},
    confirmsDiscard: false,
    onSubmit: ({password}) => onSubmit(password),
  });
  const skip = useAsyncAction(onSkip);
  return (
    <StackScreen
      layout="form"
      title={null}
      onBack={onBack}
      footer={<SubmitButton form={form} label={t('auth.newPassword.save')} />}>
      <PageTitle title={t('auth.newPassword.title')} subtitle={t('auth.newPassword.subtitle')} />
      {wasClaimed && (
        <Notice
          icon="shield"
          title={t('auth.newPassword.claimedTitle')}
          message={t('auth.newPassword.claimedMessage')}
        />
      )}
      <PasswordField control={form.control} name="password" isNew onSubmit={form.submitForm} />
      <Button
        variant="link"
        label={t('auth.newPassword.skip')}
        isLoading={skip.isRunning}
        disabled={form.isSubmitting}
        onPress={skip.run}
      />
      <ErrorMessage error={skip.error} />
    </StackScreen>
  );
}
