import {useTranslation} from 'react-i18next';
import type {ErrorText} from '../../i18n/errors/ErrorTable';
import {AppText} from '../common/AppText';
import {TermText} from '../common/TermText';
import {Sheet} from './Sheet';

export function ErrorGlossSheet({
  errorText,
  onClose,
}: {
  errorText: ErrorText | null;
  onClose: () => void;
}) {
  const {t} = useTranslation();
  return (
    <Sheet isOpen={errorText !== null} title={t('common.inEnglish')} onClose={onClose}>
      {errorText && (
        <>
          <TermText>{errorText.gloss}</TermText>
          <AppText accessibilityLanguage="it" variant="detail" color="secondary">
            “{errorText.message}”
          </AppText>
        </>
      )}
    </Sheet>
  );
}
