import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Client, ClientDetails} from '../../../domain/invoices/client';
import {toClientDetails} from '../../../domain/invoices/clients';
import {clientFormSchema} from '../../../domain/invoices/validClient';
import {IconButton} from '../../components/common/IconButton';
import {showErrorToast} from '../../components/feedback/toasts';
import {SubmitButton} from '../../components/form/SubmitButton';
import {ClientFields} from '../../components/invoices/ClientFields';
import {useFullRevalidation} from '../../components/invoices/useFullRevalidation';
import {StackScreen} from '../../components/layout/StackScreen';
import {useSchemaForm} from '../../hooks/useSchemaForm';

interface Props {
  /** Null for a new client. */
  client: Client | null;
  onSave: (details: ClientDetails) => Promise<void>;
  onDelete: (client: Client) => Promise<void>;
  onBack: () => void;
}

export function ClientFormScreen({client, onSave, onDelete, onBack}: Props) {
  const {t} = useTranslation();
  const form = useSchemaForm({
    schema: clientFormSchema,
    defaultValues: {client: toClientDetails(client ?? {})},
    onSubmit: values => onSave(values.client),
  });
  const deleteClient = () =>
    client && form.runUnguarded(() => onDelete(client)).catch(showErrorToast);
  useFullRevalidation(form);
  return (
    <StackScreen
      title={t(client ? 'invoices.clients.edit' : 'invoices.clients.add')}
      layout="form"
      backIcon="x"
      submitCount={form.formState.submitCount}
      onBack={onBack}
      actions={
        client && (
          <IconButton icon="trash-2" label={t('invoices.clients.delete')} onPress={deleteClient} />
        )
      }
      footer={<SubmitButton form={form} label={t('common.save')} />}>
      <FormProvider {...form}>
        <ClientFields />
      </FormProvider>
    </StackScreen>
  );
}
