import {useTranslation} from 'react-i18next';
import type {ErrorDetails} from '../../../domain/errors/AppError';
import {useOverlays} from '../../contexts/OverlayContext';
import {useFormatters} from '../../hooks/useFormatters';
import {getErrorText} from '../../i18n/errors';
import {Notice} from '../feedback/Notice';

/** Shows `errors` in Italian, with one English gloss for all of them, above what to do next. */
export function TransmissionErrorNotice({
  errors,
  advice,
}: {
  errors: ErrorDetails[];
  advice: string;
}) {
  const {t} = useTranslation();
  const {locale} = useFormatters();
  const {showErrorGloss} = useOverlays();
  const texts = errors.map(getErrorText);
  const message = texts.map(text => text.message).join('\n');
  const gloss = texts.map(text => text.gloss).join('\n\n');
  const glossAction = {
    label: t('common.explainError'),
    onPress: () => showErrorGloss({message, gloss}),
  };
  return (
    <Notice
      tone="error"
      title={message}
      message={advice}
      action={locale === 'en' ? glossAction : undefined}
    />
  );
}
