import {useTranslation} from 'react-i18next';
import {useCopyText} from '../../hooks/useCopyText';
import {IconButton} from './IconButton';

/** `name` says what `text` is, as in "IBAN". */
export function CopyButton({name, text}: {name: string; text: string}) {
  const {t} = useTranslation();
  const copyText = useCopyText();
  return (
    <IconButton
      variant="accent"
      icon="copy"
      label={t('common.copy', {name})}
      onPress={() => copyText(name, text)}
    />
  );
}
