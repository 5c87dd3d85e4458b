import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {SetAside} from '../../../domain/setAside/setAside';
import {isEditableSetAside, type TransferFields} from '../../../domain/setAside/transferForm';
import {useReportGuideAction} from '../../contexts/GuideContext';
import {useRecord} from '../../hooks/useRecords';
import {useTaxPosition} from '../../hooks/useTaxPosition';
import type {RootScreenProps} from '../../navigation/types';
import {TransferFormScreen} from '../../screens/setAside/TransferFormScreen';
import {createId} from '../../utils/createId';
import {useDeleteSetAside} from './useDeleteSetAside';
import {useUndoableSave} from './useUndoableSave';

export function TransferFormContainer({navigation, route}: RootScreenProps<'TransferForm'>) {
  const {t} = useTranslation();
  const {setAside: plan} = useTaxPosition();
  const storedRecord = useRecord('setAsides', route.params?.setAsideId);
  // Read once, so that the form does not turn into a new one while it closes after a deletion.
  const [record] = useState(storedRecord && isEditableSetAside(storedRecord) ? storedRecord : null);
  const saveRecord = useUndoableSave('setAsides');
  const deleteRecord = useDeleteSetAside();
  const reportGuideAction = useReportGuideAction();

  async function saveTransfer(fields: TransferFields) {
    await saveRecord(
      {id: record?.id ?? createId(), ...fields},
      record,
      t(`setAside.form.saved.${fields.kind}`),
    );
    navigation.goBack();
    if (fields.kind === 'transfer') {
      reportGuideAction('saveTransfer');
    }
  }

  function deleteTransfer(transfer: SetAside) {
    if (deleteRecord(transfer)) {
      navigation.goBack();
    }
  }

  return (
    <TransferFormScreen
      record={record}
      plan={plan}
      onSave={saveTransfer}
      onDelete={deleteTransfer}
      onClose={navigation.goBack}
    />
  );
}
