import {useTranslation} from 'react-i18next';
import type {CodePurpose} from '../../../domain/auth/signInCode';
import {emailFormSchema} from '../../../domain/auth/signInForms';
import {PageTitle} from '../../components/common/PageTitle';
import {SubmitButton} from '../../components/form/SubmitButton';
import {TextField} from '../../components/form/TextField';
import {StackScreen} from '../../components/layout/StackScreen';
import {useSchemaForm} from '../../hooks/useSchemaForm';

interface Props {
  purpose: CodePurpose;
  initialEmail: string;
  onSubmit: (email: string) => Promise<void>;
  onBack: () => void;
}

export function RequestCodeScreen({purpose, initialEmail, onSubmit, onBack}: Props) {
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
      footer={<SubmitButton form={form} label={t('auth.code.send')} />}>
      <PageTitle
        title={t(`auth.code.${purpose}.title`)}
        subtitle={t(`auth.code.${purpose}.subtitle`)}
      />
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
