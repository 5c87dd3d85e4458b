import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import type {ErrorDetails} from '../../../domain/errors/AppError';
import {useErrorGloss} from '../../hooks/useErrorGloss';
import {getErrorText} from '../../i18n/errors';
import {Button} from '../common/Button';
import {EmptyState} from './EmptyState';

export interface ErrorStateProps extends PropsWithChildren {
  error: ErrorDetails;
  isRetrying?: boolean;
  onRetry: () => void;
}

/** Replaces content that failed to load. */
export function ErrorState({error, isRetrying, onRetry, children}: ErrorStateProps) {
  const {t} = useTranslation();
  const showGloss = useErrorGloss(error);
  return (
    <EmptyState
      icon={error.code === 'networkUnavailable' ? 'cloud-off' : 'alert-triangle'}
      title={getErrorText(error).message}
      action={{
        label: t('common.retry'),
        icon: 'refresh-cw',
        isLoading: isRetrying,
        onPress: onRetry,
      }}>
      {showGloss && (
        <Button
          variant="link"
          icon="help-circle"
          label={t('common.explainError')}
          onPress={showGloss}
        />
      )}
      {children}
    </EmptyState>
  );
}
