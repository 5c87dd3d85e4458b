import {useTranslation} from 'react-i18next';
import {useSession} from '../../contexts/SessionContext';
import type {RootScreenProps} from '../../navigation/types';
import {createReceipt} from '../../services/media/receiptActions';
import {PhotoCapture} from './PhotoCapture';

export function ReceiptCaptureContainer({navigation}: RootScreenProps<'ReceiptCapture'>) {
  const {t} = useTranslation();
  const session = useSession();

  async function startReview(imageKey: string) {
    const receiptId = await createReceipt(session, imageKey);
    navigation.replace('ReceiptReview', {receiptId});
  }

  return <PhotoCapture title={t('receipts.capture.action')} onCapture={startReview} />;
}
