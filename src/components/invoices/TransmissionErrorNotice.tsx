import {useTranslation} from 'react-i18next';
import type {ErrorDetails} from '../../../domain/errors/AppError';
import {useOverlays} from '../../contexts/OverlayContext';
import {useFormatters} from '../../hooks/useFormatters';
import {getErrorText} from '../../i18n/errors';
import type {ErrorText} from '../../i18n/errors/ErrorTable';
import {Notice} from '../feedback/Notice';

interface Props {
  errors: ErrorDetails[];
  advice: ErrorDetails;
}

function joinErrorTexts(errors: ErrorDetails[]): ErrorText {
  const texts = errors.map(getErrorText);
  return {
    message: texts.map(text => text.message).join('\n'),
    gloss: texts.map(text => text.gloss).join('\n\n'),
  };
}

/** Shows `errors` above `advice`, all in Italian, with one English gloss for the whole notice. */
export function TransmissionErrorNotice({errors, advice}: Props) {
  const {t} = useTranslation();
  const {locale} = useFormatters();
  const {showErrorGloss} = useOverlays();
  const glossAction = {
    label: t('common.explainError'),
    onPress: () => showErrorGloss(joinErrorTexts([...errors, advice])),
  };
  return (
    <Notice
      tone="error"
      title={joinErrorTexts(errors).message}
      message={getErrorText(advice).message}
      action={locale === 'en' ? glossAction : undefined}
    />
  );
}
