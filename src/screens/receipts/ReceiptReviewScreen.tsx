import {useTranslation} from 'react-i18next';
import {findLikelyDuplicate} from '../../../domain/receipts/findLikelyDuplicate';
import type {RecordSyncState} from '../../../domain/records/RecordSyncState';
import type {Transaction} from '../../../domain/transactions/transaction';
import {IconButton} from '../../components/common/IconButton';
import {Column} from '../../components/common/Stack';
import {SubmitButton} from '../../components/form/SubmitButton';
import {StackScreen} from '../../components/layout/StackScreen';
import {DuplicateNotice} from '../../components/receipts/DuplicateNotice';
import type {MediaImage} from '../../components/receipts/MediaImage';
import {PhotoPreview} from '../../components/receipts/PhotoPreview';
import {RecognitionStatus} from '../../components/receipts/RecognitionStatus';
import {useReceiptForm, type ReceiptFormOptions} from '../../components/receipts/useReceiptForm';
import {TransactionFields} from '../../components/transactions/TransactionFields';

interface Props extends ReceiptFormOptions {
  image: MediaImage;
  syncState: RecordSyncState | undefined;
  /** Searched for an expense that already records this receipt. */
  transactions: readonly Transaction[];
  onAttachTo: (expense: Transaction) => Promise<void>;
  onDiscard: () => void;
  onBack: () => void;
}

export function ReceiptReviewScreen({
  image,
  syncState,
  transactions,
  onAttachTo,
  onDiscard,
  onBack,
  ...formOptions
}: Props) {
  const {t} = useTranslation();
  const {receipt} = formOptions;
  const form = useReceiptForm(formOptions);
  const duplicate =
    receipt.transactionId === null ? findLikelyDuplicate(form.draft, transactions) : null;
  return (
    <StackScreen
      layout="form"
      backIcon="x"
      title={t('receipts.review.title')}
      submitCount={form.formState.submitCount}
      onBack={onBack}
      actions={
        <IconButton icon="trash-2" label={t('receipts.discard.action')} onPress={onDiscard} />
      }
      footer={<SubmitButton form={form} label={t('receipts.review.confirm')} />}>
      <Column gap={10}>
        <PhotoPreview image={image} />
        {duplicate ? (
          <DuplicateNotice
            expense={duplicate}
            onAttach={() => form.runUnguarded(() => onAttachTo(duplicate))}
            onDiscard={onDiscard}
          />
        ) : (
          <RecognitionStatus receipt={receipt} syncState={syncState} />
        )}
      </Column>
      <TransactionFields form={form} />
    </StackScreen>
  );
}
