import {useTranslation} from 'react-i18next';
import {Button} from '../../components/common/Button';
import {EmptyState} from '../../components/feedback/EmptyState';
import {ErrorMessage} from '../../components/feedback/ErrorMessage';
import {StackScreen} from '../../components/layout/StackScreen';
import type {CaptureStepProps} from '../../components/receipts/CameraFrame';

interface Props extends CaptureStepProps {
  reason: 'denied' | 'missing';
  onOpenGallery: () => void;
  onOpenSettings: () => void;
}

export function CameraUnavailableScreen({
  title,
  reason,
  isBusy,
  error,
  onOpenGallery,
  onOpenSettings,
  onClose,
}: Props) {
  const {t} = useTranslation();
  return (
    <StackScreen title={title} backIcon="x" onBack={onClose}>
      <EmptyState
        icon="camera-off"
        title={t(`receipts.capture.${reason}.title`)}
        message={t(`receipts.capture.${reason}.message`)}
        action={{
          label: t('receipts.capture.gallery'),
          icon: 'image',
          isLoading: isBusy,
          onPress: onOpenGallery,
        }}>
        {reason === 'denied' && (
          <Button
            variant="link"
            icon="settings"
            label={t('receipts.capture.openSettings')}
            onPress={onOpenSettings}
          />
        )}
        <ErrorMessage error={error} />
      </EmptyState>
    </StackScreen>
  );
}
