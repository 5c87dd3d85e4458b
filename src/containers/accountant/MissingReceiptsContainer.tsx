import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {listMissingReceipts} from '../../../domain/accountant/reviewRequest';
import {useRecords} from '../../hooks/useRecords';
import {MissingReceiptsScreen} from '../../screens/accountant/MissingReceiptsScreen';
import {withRequest, type RequestProps} from './withRequest';

function MissingReceipts({request}: RequestProps) {
  const navigation = useNavigation();
  const transactions = useRecords('transactions');
  const openExpense = useCallback(
    (transactionId: string) => navigation.navigate('TransactionForm', {transactionId}),
    [navigation],
  );
  return (
    <MissingReceiptsScreen
      missingReceipts={listMissingReceipts(request, transactions)}
      onOpenExpense={openExpense}
      onBack={navigation.goBack}
    />
  );
}

export const MissingReceiptsContainer = withRequest(MissingReceipts);
