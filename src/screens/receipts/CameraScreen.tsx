import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/common/IconButton';
import {Row} from '../../components/common/Stack';
import {CameraFrame, type CaptureStepProps} from '../../components/receipts/CameraFrame';
import {FramingGuide} from '../../components/receipts/FramingGuide';
import {ShutterButton} from '../../components/receipts/ShutterButton';

interface Props extends CaptureStepProps {
  viewfinder: ReactNode;
  isTorchOn: boolean;
  onToggleTorch: () => void;
  onTakePhoto: () => void;
  onOpenGallery: () => void;
}

export function CameraScreen({
  viewfinder,
  isBusy,
  isTorchOn,
  onToggleTorch,
  onTakePhoto,
  onOpenGallery,
  ...frameProps
}: Props) {
  const {t} = useTranslation();
  return (
    <CameraFrame
      {...frameProps}
      hint={t('receipts.capture.hint')}
      controls={
        <Row justify="space-around">
          <IconButton
            variant="header"
            icon="image"
            label={t('receipts.capture.gallery')}
            onPress={onOpenGallery}
          />
          <ShutterButton isBusy={isBusy} onPress={onTakePhoto} />
          <IconButton
            variant={isTorchOn ? 'headerPrimary' : 'header'}
            icon={isTorchOn ? 'zap' : 'zap-off'}
            label={t(isTorchOn ? 'receipts.capture.torchOff' : 'receipts.capture.torchOn')}
            onPress={onToggleTorch}
          />
        </Row>
      }>
      {viewfinder}
      <FramingGuide />
    </CameraFrame>
  );
}
