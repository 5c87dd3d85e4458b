import {useContext, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
import type {ErrorDetails} from '../../../domain/errors/AppError';
import {useErrorGloss} from '../../hooks/useErrorGloss';
import {getErrorText} from '../../i18n/errors';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {IconButton} from '../common/IconButton';
import {Column, Row} from '../common/Stack';
import {ErrorViewsContext} from '../layout/ErrorViewsContext';

/** The Italian message of `error`, with a control that opens its English gloss. */
export function ErrorMessage({error}: {error: ErrorDetails | null | undefined}) {
  const {t} = useTranslation();
  const showGloss = useErrorGloss(error);
  const errorViews = useContext(ErrorViewsContext);
  const view = useRef<View>(null);
  const message = error ? getErrorText(error).message : null;

  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  useEffect(() => {
    errorViews?.add(view);
    return () => {
      errorViews?.delete(view);
    };
  }, [errorViews]);

  if (!message) {
    return null;
  }
  return (
    <View ref={view} collapsable={false}>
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
    </View>
  );
}
