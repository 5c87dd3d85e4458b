import {useTranslation} from 'react-i18next';
import {IconButton} from '../common/IconButton';
import {InputBox} from './InputBox';

interface Props {
  label: string;
  query: string;
  autoFocus?: boolean;
  onChange: (query: string) => void;
}

export function SearchBox({label, query, autoFocus, onChange}: Props) {
  const {t} = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon="search"
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      value={query}
      trailing={
        query !== '' && (
          <IconButton
            variant="accent"
            icon="x-circle"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
      onChangeText={onChange}
    />
  );
}
