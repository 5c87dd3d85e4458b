import {useCallback, useMemo} from 'react';
import {listStepRecords, type StepRecord} from '../../../domain/tax/stepRecords';
import {useRecordsStore} from '../../hooks/useRecords';
import {useTaxInput, useTaxPosition} from '../../hooks/useTaxPosition';
import type {RootScreenProps} from '../../navigation/types';
import {StepRecordsScreen} from '../../screens/breakdown/StepRecordsScreen';

export function StepRecordsContainer({navigation, route}: RootScreenProps<'StepRecords'>) {
  const {step} = route.params;
  const input = useTaxInput();
  const {context} = useTaxPosition();
  const invoicesById = useRecordsStore(state => state.tables.invoices);
  const records = useMemo(() => listStepRecords(input, context, step), [input, context, step]);
  const openRecord = useCallback(
    ({id, transaction}: StepRecord) =>
      transaction
        ? navigation.navigate('TransactionForm', {transactionId: id})
        : navigation.navigate('Invoice', {invoiceId: id}),
    [navigation],
  );
  return (
    <StepRecordsScreen
      step={step}
      records={records}
      invoicesById={invoicesById}
      onOpenRecord={openRecord}
      onBack={navigation.goBack}
    />
  );
}
