import {useTranslation} from 'react-i18next';
import type {RootScreenProps} from '../../navigation/types';
import {PhotoCapture} from './PhotoCapture';

export function AttachmentCaptureContainer({navigation}: RootScreenProps<'AttachmentCapture'>) {
  const {t} = useTranslation();
  return (
    <PhotoCapture
      title={t('receipts.capture.attachmentTitle')}
      onCapture={attachmentKey =>
        navigation.popTo('TransactionForm', {attachmentKey}, {merge: true})
      }
    />
  );
}
