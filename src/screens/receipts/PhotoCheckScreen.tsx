import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';
import {Button} from '../../components/common/Button';
import {ButtonRow} from '../../components/common/ButtonRow';
import {CameraFrame, type CaptureStepProps} from '../../components/receipts/CameraFrame';

interface Props extends CaptureStepProps {
  uri: string;
  onRetake: () => void;
  onAccept: () => void;
}

export function PhotoCheckScreen({uri, isBusy, onRetake, onAccept, ...frameProps}: Props) {
  const {t} = useTranslation();
  return (
    <CameraFrame
      {...frameProps}
      hint={t('receipts.capture.checkHint')}
      controls={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="rotate-ccw"
            label={t('receipts.capture.retake')}
            disabled={isBusy}
            onPress={onRetake}
          />
          <Button
            icon="check"
            label={t('receipts.capture.usePhoto')}
            isLoading={isBusy}
            onPress={onAccept}
          />
        </ButtonRow>
      }>
      <Image
        accessible
        accessibilityLabel={t('receipts.attachment.photo')}
        source={{uri}}
        resizeMode="contain"
        style={StyleSheet.absoluteFill}
      />
    </CameraFrame>
  );
}
