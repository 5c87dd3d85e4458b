import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Client, ClientDetails} from '../../../domain/invoices/client';
import {assertClientDeletable} from '../../../domain/invoices/clients';
import {showToast} from '../../components/feedback/toasts';
import {useRepository} from '../../contexts/SessionContext';
import {useRecord, useRecords} from '../../hooks/useRecords';
import {useUndoableDelete} from '../../hooks/useUndoableDelete';
import type {RootScreenProps} from '../../navigation/types';
import {ClientFormScreen} from '../../screens/invoices/ClientFormScreen';
import {createId} from '../../utils/createId';

export function ClientFormContainer({navigation, route}: RootScreenProps<'ClientForm'>) {
  const {t} = useTranslation();
  const repository = useRepository();
  const storedClient = useRecord('clients', route.params?.clientId);
  // Without it, a deletion would turn the open form into that of a new client.
  const [initialClient] = useState(storedClient);
  const client = storedClient ?? initialClient;
  const invoices = useRecords('invoices');
  const deleteWithUndo = useUndoableDelete('clients', t('invoices.clients.deleted'));

  async function saveClient(details: ClientDetails) {
    await repository.saveRecord('clients', {...details, id: client?.id ?? createId()});
    showToast(t('invoices.clients.saved'));
    navigation.goBack();
  }

  async function deleteClient(record: Client) {
    assertClientDeletable(record.id, invoices);
    navigation.goBack();
    await deleteWithUndo(record);
  }

  return (
    <ClientFormScreen
      client={client}
      onSave={saveClient}
      onDelete={deleteClient}
      onBack={navigation.goBack}
    />
  );
}
