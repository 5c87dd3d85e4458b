import {useState} from 'react';
import type {Control, FieldValues, Path} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {MIN_PASSWORD_LENGTH} from '../../../domain/auth/signInForms';
import {IconButton} from '../common/IconButton';
import {TextField} from '../form/TextField';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  /** Shows the length rule, and lets the password manager suggest a password. */
  isNew: boolean;
  onSubmit: () => void;
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  onSubmit,
  ...fieldProps
}: Props<Values, Output>) {
  const {t} = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      {...fieldProps}
      icon="lock"
      label={t('auth.password')}
      hint={isNew ? t('auth.passwordHint', {count: MIN_PASSWORD_LENGTH}) : undefined}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      returnKeyType="go"
      onSubmitEditing={onSubmit}
      trailing={
        <IconButton
          variant="accent"
          icon={isVisible ? 'eye-off' : 'eye'}
          label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
