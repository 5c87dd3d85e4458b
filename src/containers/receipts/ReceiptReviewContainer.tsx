import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {getIsoMonth, type IsoDate} from '../../../domain/dates/isoDate';
import type {Receipt} from '../../../domain/receipts/receipt';
import {createCategorySuggester} from '../../../domain/receipts/suggestCategory';
import {showErrorToast, showToast} from '../../components/feedback/toasts';
import {useSession} from '../../contexts/SessionContext';
import {useRecord, useRecords, useSyncStates} from '../../hooks/useRecords';
import {useTaxPosition} from '../../hooks/useTaxPosition';
import type {RootScreenProps} from '../../navigation/types';
import {ReceiptReviewScreen} from '../../screens/receipts/ReceiptReviewScreen';
import {attachReceipt, fileReceipt} from '../../services/media/receiptActions';
import {useDiscardReceipt} from './useDiscardReceipt';
import {useMediaImage} from './useMediaImage';
import {useRecognitionPolling} from './useRecognitionPolling';

type Props = RootScreenProps<'ReceiptReview'>;

/** Closes itself when its receipt is discarded, on this device or another. */
export function ReceiptReviewContainer({navigation, route}: Props) {
  const receipt = useRecord('receipts', route.params.receiptId);
  const isDiscarded = receipt === null;

  useFocusEffect(
    useCallback(() => {
      if (isDiscarded) {
        navigation.goBack();
      }
    }, [isDiscarded, navigation]),
  );

  return receipt && <ReceiptReview receipt={receipt} navigation={navigation} />;
}

function ReceiptReview({receipt, navigation}: Pick<Props, 'navigation'> & {receipt: Receipt}) {
  const {t} = useTranslation();
  const session = useSession();
  const position = useTaxPosition();
  const transactions = useRecords('transactions');
  const syncState = useSyncStates('receipts').get(receipt.id);
  const image = useMediaImage(receipt.imageKey);
  const discardReceipt = useDiscardReceipt();
  const supplier = receipt.parsedSupplier;
  const suggestedCategory = useMemo(
    () => (supplier === null ? null : createCategorySuggester(transactions)(supplier)),
    [supplier, transactions],
  );
  useRecognitionPolling([receipt]);

  function showFiledExpense(date: IsoDate) {
    const month = getIsoMonth(date);
    navigation.navigate('Tabs', {screen: 'Transactions', params: {month}}, {pop: true});
    showToast(t('receipts.filed'));
  }

  return (
    <ReceiptReviewScreen
      receipt={receipt}
      suggestedCategory={suggestedCategory}
      position={position}
      image={image}
      syncState={syncState}
      transactions={transactions}
      onSubmit={draft =>
        fileReceipt(session, receipt, draft).then(() => showFiledExpense(draft.date))
      }
      onAttachTo={expense =>
        attachReceipt(session, receipt, expense).then(
          () => showFiledExpense(expense.date),
          showErrorToast,
        )
      }
      onDiscard={() => discardReceipt(receipt)}
      onBack={navigation.goBack}
    />
  );
}
