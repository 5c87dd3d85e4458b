import {useTranslation} from 'react-i18next';
import type {ErrorDetails} from '../../../domain/errors/AppError';
import {ErrorState} from '../../components/feedback/ErrorState';
import {StackScreen} from '../../components/layout/StackScreen';

interface Props {
  error: ErrorDetails;
  onRetry: () => void;
  onClose: () => void;
}

export function ImportErrorScreen({error, onRetry, onClose}: Props) {
  const {t} = useTranslation();
  return (
    <StackScreen title={t('imports.title')} backIcon="x" onBack={onClose}>
      <ErrorState error={error} onRetry={onRetry} />
    </StackScreen>
  );
}
