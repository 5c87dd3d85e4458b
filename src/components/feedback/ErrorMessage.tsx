import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import type {ErrorDetails} from '../../../domain/errors/AppError';
import {useErrorGloss} from '../../hooks/useErrorGloss';
import {getErrorText} from '../../i18n/errors';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {IconButton} from '../common/IconButton';
import {Column, Row} from '../common/Stack';

/** The Italian message of `error`, with a control that opens its English gloss. */
export function ErrorMessage({error}: {error: ErrorDetails | null | undefined}) {
  const {t} = useTranslation();
  const showGloss = useErrorGloss(error);
  const message = error ? getErrorText(error).message : null;

  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <Row>
      <Icon name="alert-circle" size={15} color="error" />
      <Column flex={1}>
        <AppText role="alert" accessibilityLanguage="it" variant="caption" color="error">
          {message}
        </AppText>
      </Column>
      {showGloss && (
        <IconButton
          variant="accent"
          icon="help-circle"
          label={t('common.explainError')}
          onPress={showGloss}
        />
      )}
    </Row>
  );
}
