import {useTranslation} from 'react-i18next';
import {LOCALES, type Locale} from '../../../domain/locale';
import {useFormatters} from '../../hooks/useFormatters';
import {OptionSheet} from '../sheets/OptionSheet';

/** Each language is named in itself, whatever the interface language. */
export const LANGUAGE_NAMES: Record<Locale, string> = {en: 'English', it: 'Italiano'};

const LANGUAGE_OPTIONS = LOCALES.map(locale => ({
  value: locale,
  label: LANGUAGE_NAMES[locale],
}));

interface Props {
  isOpen: boolean;
  onSelect: (locale: Locale) => void;
  onClose: () => void;
}

export function LanguageSheet(props: Props) {
  const {t} = useTranslation();
  const {locale} = useFormatters();
  return (
    <OptionSheet
      {...props}
      title={t('settings.language')}
      options={LANGUAGE_OPTIONS}
      selectedValue={locale}
    />
  );
}
