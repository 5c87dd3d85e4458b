import {useTranslation} from 'react-i18next';
import {emailFormSchema} from '../../../domain/auth/signInForms';
import {PageTitle} from '../../components/common/PageTitle';
import {SubmitButton} from '../../components/form/SubmitButton';
import {TextField} from '../../components/form/TextField';
import {StackScreen} from '../../components/layout/StackScreen';
import {useSchemaForm} from '../../hooks/useSchemaForm';

interface Props {
  title: string;
  subtitle: string;
  submitLabel: string;
  initialEmail: string;
  onSubmit: (email: string) => Promise<void>;
  onBack: () => void;
}

/** Asks for the address to which a sign-in code or a password reset link is sent. */
export function EmailFormScreen({
  title,
  subtitle,
  submitLabel,
  initialEmail,
  onSubmit,
  onBack,
}: Props) {
  const {t} = useTranslation();
  const form = useSchemaForm({
    schema: emailFormSchema,
    defaultValues: {email: initialEmail},
    confirmsDiscard: false,
    onSubmit: ({email}) => onSubmit(email),
  });
  return (
    <StackScreen
      layout="form"
      title={null}
      onBack={onBack}
      footer={<SubmitButton form={form} label={submitLabel} />}>
      <PageTitle title={title} subtitle={subtitle} />
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t('auth.email')}
        autoComplete="email"
        autoFocus
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
      />
    </StackScreen>
  );
}
