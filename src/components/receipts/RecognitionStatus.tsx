import {useTranslation} from 'react-i18next';
import type {Receipt} from '../../../domain/receipts/receipt';
import {getReceiptProgress} from '../../../domain/receipts/receiptProgress';
import type {RecordSyncState} from '../../../domain/records/RecordSyncState';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {Column, Row} from '../common/Stack';
import {ErrorMessage} from '../feedback/ErrorMessage';
import {Notice} from '../feedback/Notice';
import {ReceiptProgressLabel} from './ReceiptProgressLabel';

interface Props {
  receipt: Receipt;
  syncState: RecordSyncState | undefined;
}

/** Says how far recognition has come, and what the user should do. */
export function RecognitionStatus({receipt, syncState}: Props) {
  const {t} = useTranslation();
  const progress = getReceiptProgress(receipt, syncState);
  if (syncState?.status === 'refused') {
    return <ErrorMessage error={syncState.error} />;
  }
  if (progress === 'failed') {
    return <ErrorMessage error={{code: 'receiptUnreadable'}} />;
  }
  if (progress !== 'review') {
    return (
      <Column aria-live="polite" align="center" gap={2}>
        <ReceiptProgressLabel progress={progress} />
        <AppText variant="caption" color="secondary" align="center">
          {t('receipts.review.canLeave')}
        </AppText>
      </Column>
    );
  }
  if (receipt.parsedTotalCents === null) {
    return <Notice tone="warning" message={t('receipts.review.missingTotal')} />;
  }
  if (receipt.parsedDate === null) {
    return <Notice tone="warning" message={t('receipts.review.missingDate')} />;
  }
  return (
    <Row aria-live="polite" gap={6} justify="center">
      <Icon name="check-circle" size={15} color="success" />
      <AppText variant="caption" color="success">
        {t('receipts.review.checkFields')}
      </AppText>
    </Row>
  );
}
