import {useEffect, useState} from 'react';
import {useFormContext, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Client, ClientDetails} from '../../../../domain/invoices/client';
import {searchClients, toClientDetails} from '../../../../domain/invoices/clients';
import type {InvoiceFormValues} from '../../../../domain/invoices/invoiceForm';
import {findLatestSentInvoice} from '../../../../domain/invoices/invoiceList';
import {validClientSchema} from '../../../../domain/invoices/validClient';
import {Button} from '../../common/Button';
import {ListCard} from '../../common/Card';
import {IconButton} from '../../common/IconButton';
import {ListRow} from '../../common/ListRow';
import {SectionHeader} from '../../common/SectionHeader';
import {ClientFields} from '../ClientFields';
import {describeClient} from '../describeClient';
import {SearchPicker} from '../SearchPicker';
import type {DraftProps} from './useEditedInvoice';

function getValidClient(client: ClientDetails): ClientDetails | null {
  return validClientSchema.safeParse(client).data ?? null;
}

/** A valid client is one row. Its fields open on request, on an error, and after a rejection. */
export function ClientSection({
  draft,
  context,
  clients,
}: DraftProps & {clients: readonly Client[]}) {
  const {t} = useTranslation();
  const {control, setValue} = useFormContext<InvoiceFormValues>();
  const {errors, submitCount} = useFormState({control});
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [collapsedClient, setCollapsedClient] = useState(() =>
    draft.status === 'rejected' ? null : getValidClient(draft.client),
  );
  const canPick = draft.type === 'invoice' && clients.length > 0;
  const openPicker = () => setIsPickerOpen(true);

  const hasError = errors.client !== undefined;
  useEffect(() => {
    if (hasError) {
      setCollapsedClient(null);
    }
  }, [hasError, submitCount]);

  function pickClient(client: Client) {
    setValue('clientId', client.id, {shouldDirty: true});
    setValue('client', toClientDetails(client), {shouldDirty: true});
    setCollapsedClient(getValidClient(client));
    const latestInvoice = findLatestSentInvoice(client.id, context.invoices);
    if (latestInvoice) {
      setValue('hasRivalsa', latestInvoice.hasRivalsa);
      setValue('withholdingRate', latestInvoice.withholdingRate);
    }
  }

  return (
    <>
      <SectionHeader
        title={t('invoices.editor.client')}
        action={
          canPick && collapsedClient
            ? {label: t('invoices.editor.changeClient'), onPress: openPicker}
            : undefined
        }
      />
      {collapsedClient ? (
        <ListCard>
          <ListRow
            {...describeClient(collapsedClient)}
            trailing={
              <IconButton
                variant="accent"
                icon="edit-2"
                label={t('invoices.editor.editClient')}
                onPress={() => setCollapsedClient(null)}
              />
            }
          />
        </ListCard>
      ) : (
        <>
          {canPick && (
            <Button
              variant="secondary"
              icon="users"
              label={t('invoices.editor.pickClient')}
              onPress={openPicker}
            />
          )}
          <ClientFields />
        </>
      )}
      <SearchPicker
        isOpen={isPickerOpen}
        title={t('invoices.editor.pickClient')}
        searchLabel={t('invoices.clients.search')}
        searchItems={(query: string) => searchClients(clients, query)}
        describeItem={describeClient}
        onSelect={pickClient}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
