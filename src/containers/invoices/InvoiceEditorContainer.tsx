import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getYear} from '../../../domain/dates/isoDate';
import {createBlankInvoice} from '../../../domain/invoices/drafts';
import type {Invoice} from '../../../domain/invoices/invoice';
import {isEditable} from '../../../domain/invoices/invoiceStatus';
import {linkClient} from '../../../domain/invoices/linkClient';
import {needsIssuerForm} from '../../../domain/invoices/validIssuer';
import {getDefaultWithholdingRate} from '../../../domain/invoices/withholding';
import {parseRecord} from '../../../domain/records/collections';
import {getYearSettings} from '../../../domain/taxProfile/yearSettings';
import {showToast} from '../../components/feedback/toasts';
import {useSession} from '../../contexts/SessionContext';
import {useToday} from '../../contexts/TodayContext';
import {useIsPremium, useRecord, useRecords} from '../../hooks/useRecords';
import {useTaxPosition} from '../../hooks/useTaxPosition';
import type {RootScreenProps} from '../../navigation/types';
import {InvoiceEditorScreen} from '../../screens/invoices/InvoiceEditorScreen';
import {MissingInvoiceScreen} from '../../screens/invoices/MissingInvoiceScreen';
import {buildWrite} from '../../services/sync/outboxRequests';
import {createId} from '../../utils/createId';
import {useInvoiceContext} from './useInvoiceContext';

export function InvoiceEditorContainer({navigation, route}: RootScreenProps<'InvoiceEditor'>) {
  const {t} = useTranslation();
  const {userId, repository} = useSession();
  const today = useToday();
  const context = useInvoiceContext();
  const clients = useRecords('clients');
  const isPremium = useIsPremium();
  const [newDraft] = useState(() =>
    parseRecord('invoices', {
      ...createBlankInvoice(today),
      withholdingRate: getDefaultWithholdingRate(
        getYearSettings(context.taxProfile, getYear(today)),
      ),
      ...route.params?.content,
      id: route.params?.invoiceId ?? createId(),
      userId,
      version: createId(),
      createdAt: new Date().toISOString(),
    }),
  );
  const draft = useRecord('invoices', newDraft.id) ?? newDraft;
  const {taxYear, regimeChangeReason} = useTaxPosition().schedule.currentEstimate;
  const followsCurrentRegime = draft.type === 'invoice' && getYear(draft.date) === taxYear;

  function saveInvoice(invoice: Invoice) {
    const {clientId, changedClient} = linkClient(invoice, {
      clients,
      initialClient: draft.client,
      newClientId: createId(),
    });
    return repository.commitRequests([
      ...(changedClient ? [buildWrite('clients', changedClient)] : []),
      buildWrite('invoices', {...invoice, clientId, version: createId()}),
    ]);
  }

  async function saveAndClose(invoice: Invoice) {
    await saveInvoice(invoice);
    showToast(t('invoices.editor.draftSaved'));
    navigation.goBack();
  }

  async function saveAndPreview(invoice: Invoice) {
    await saveInvoice(invoice);
    const needsIssuer = isPremium && needsIssuerForm(context, invoice.date);
    navigation.push(needsIssuer ? 'Issuer' : 'InvoicePreview', {invoiceId: invoice.id});
  }

  if (!isEditable(draft)) {
    return <MissingInvoiceScreen onBack={navigation.goBack} />;
  }
  return (
    <InvoiceEditorScreen
      draft={draft}
      context={context}
      clients={clients}
      isRegimeOutdated={followsCurrentRegime && regimeChangeReason !== null}
      onOpenTaxProfile={() => navigation.navigate('TaxProfile')}
      onSaveDraft={saveAndClose}
      onSend={saveAndPreview}
      onBack={navigation.goBack}
    />
  );
}
