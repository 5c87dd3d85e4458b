import {DOCUMENT_KINDS} from '../../../domain/accountant/accountantRequest';
import {getPresetPeriod} from '../../../domain/accountant/period';
import type {RequestFields} from '../../../domain/accountant/requestForm';
import {suggestRecipient} from '../../../domain/accountant/requestList';
import {useRepository} from '../../contexts/SessionContext';
import {useToday} from '../../contexts/TodayContext';
import {useRecord, useRecords, useSingleton} from '../../hooks/useRecords';
import type {RootScreenProps} from '../../navigation/types';
import {RequestFormScreen} from '../../screens/accountant/RequestFormScreen';
import {createId} from '../../utils/createId';

export function RequestFormContainer({
  navigation,
  route,
}: RootScreenProps<'AccountantRequestForm'>) {
  const repository = useRepository();
  const request = useRecord('accountantRequests', route.params?.requestId);
  const defaultFields: RequestFields = {
    ...getPresetPeriod('lastQuarter', useToday()),
    title: '',
    recipientEmail: suggestRecipient(useRecords('accountantRequests'), useSingleton('taxPractice')),
    neededKinds: [...DOCUMENT_KINDS],
  };

  async function saveRequest(fields: RequestFields) {
    if (request) {
      await repository.saveRecord('accountantRequests', {...request, ...fields});
      navigation.goBack();
      return;
    }
    const id = createId();
    await repository.saveRecord('accountantRequests', {
      ...fields,
      id,
      createdAt: new Date().toISOString(),
    });
    navigation.replace('AccountantRequest', {requestId: id});
  }

  return (
    <RequestFormScreen
      initialFields={request ?? defaultFields}
      isNew={request === null}
      onSubmit={saveRequest}
      onBack={navigation.goBack}
    />
  );
}
