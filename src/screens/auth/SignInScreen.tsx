import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {credentialsFormSchema, type Credentials} from '../../../domain/auth/signInForms';
import type {Locale} from '../../../domain/locale';
import {PasswordField} from '../../components/auth/PasswordField';
import {AppText} from '../../components/common/AppText';
import {Button} from '../../components/common/Button';
import {IconButton} from '../../components/common/IconButton';
import {PageTitle} from '../../components/common/PageTitle';
import {SegmentedControl} from '../../components/common/SegmentedControl';
import {Column} from '../../components/common/Stack';
import {Wordmark} from '../../components/common/Wordmark';
import {ErrorMessage} from '../../components/feedback/ErrorMessage';
import {SubmitButton} from '../../components/form/SubmitButton';
import {TextField} from '../../components/form/TextField';
import {StackScreen} from '../../components/layout/StackScreen';
import {LanguageSheet} from '../../components/settings/LanguageSheet';
import {useSchemaForm} from '../../hooks/useSchemaForm';

interface Props {
  initialMode: Credentials['mode'];
  hasSessionExpired: boolean;
  onSubmit: (credentials: Credentials) => Promise<void>;
  onUseCode: (email: string) => void;
  onForgotPassword: (email: string) => void;
  onChangeLocale: (locale: Locale) => void;
}

export function SignInScreen({
  initialMode,
  hasSessionExpired,
  onSubmit,
  onUseCode,
  onForgotPassword,
  onChangeLocale,
}: Props) {
  const {t} = useTranslation();
  const [isLanguageOpen, setIsLanguageOpen] = useState(false);
  const form = useSchemaForm({
    schema: credentialsFormSchema,
    defaultValues: {mode: initialMode, email: '', password: ''},
    confirmsDiscard: false,
    onSubmit,
  });
  const mode = form.watch('mode');

  return (
    <StackScreen
      layout="form"
      title={<Wordmark surface="page" />}
      actions={
        <IconButton
          icon="globe"
          label={t('settings.language')}
          onPress={() => setIsLanguageOpen(true)}
        />
      }>
      <PageTitle title={t(`auth.${mode}.title`)} subtitle={t(`auth.${mode}.subtitle`)} />
      {hasSessionExpired && <ErrorMessage error={{code: 'unauthenticated'}} />}
      <SegmentedControl
        options={[
          {value: 'signIn', label: t('auth.signIn.action')},
          {value: 'signUp', label: t('auth.signUp.tab')},
        ]}
        value={mode}
        onChange={value => form.setValue('mode', value)}
      />
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t('auth.email')}
        autoComplete="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        isNew={mode === 'signUp'}
        onSubmit={form.submitForm}
      />
      <Column gap={10}>
        <SubmitButton form={form} label={t(`auth.${mode}.action`)} />
        <AppText variant="caption" color="secondary" align="center">
          {t('auth.or')}
        </AppText>
        <Button
          variant="secondary"
          icon="key"
          label={t('auth.useCode')}
          onPress={() => onUseCode(form.getValues('email'))}
        />
        {mode === 'signIn' && (
          <Button
            variant="link"
            label={t('auth.forgotPassword')}
            onPress={() => onForgotPassword(form.getValues('email'))}
          />
        )}
      </Column>
      <LanguageSheet
        isOpen={isLanguageOpen}
        onSelect={onChangeLocale}
        onClose={() => setIsLanguageOpen(false)}
      />
    </StackScreen>
  );
}
