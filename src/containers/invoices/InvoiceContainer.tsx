import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getClientLocale, toClientDetails} from '../../../domain/invoices/clients';
import {duplicateInvoice} from '../../../domain/invoices/drafts';
import type {InvoiceListItem} from '../../../domain/invoices/invoiceList';
import {isPending} from '../../../domain/invoices/invoiceStatus';
import {showErrorToast, showToast} from '../../components/feedback/toasts';
import {useRepository} from '../../contexts/SessionContext';
import {useToday} from '../../contexts/TodayContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {useRecord, useSyncStates} from '../../hooks/useRecords';
import {useRefusalActions} from '../../hooks/useRefusalActions';
import {useUndoableDelete} from '../../hooks/useUndoableDelete';
import type {RootScreenProps} from '../../navigation/types';
import {InvoiceScreen, type InvoiceAction} from '../../screens/invoices/InvoiceScreen';
import {MissingInvoiceScreen} from '../../screens/invoices/MissingInvoiceScreen';
import {buildRetryRequest} from './invoiceRequests';
import {useInvoiceContext} from './useInvoiceContext';
import {useInvoiceItem} from './useInvoiceItem';
import {useNoticePolling} from './useNoticePolling';
import {useShareInvoiceFile} from './useShareInvoiceFile';

const POLL_INTERVAL_MS = 5000;

export function InvoiceContainer({navigation, route}: RootScreenProps<'Invoice'>) {
  const {invoiceId} = route.params;
  const {t} = useTranslation();
  const repository = useRepository();
  const today = useToday();
  const context = useInvoiceContext();
  // A draft that is deleted here stays on screen during the closing transition.
  const [deletedItem, setDeletedItem] = useState<InvoiceListItem | null>(null);
  const item = useInvoiceItem(invoiceId) ?? deletedItem;
  const savedClient = useRecord('clients', item?.invoice.clientId);
  const syncState = useSyncStates('invoices').get(invoiceId);
  const refusalActions = useRefusalActions('invoices');
  const refresh = usePullToRefresh();
  const fileShare = useAsyncAction(useShareInvoiceFile(invoiceId));
  const deleteWithUndo = useUndoableDelete('invoices', t('invoices.detail.deleted'));
  useNoticePolling(item !== null && isPending(item.invoice), POLL_INTERVAL_MS);

  if (!item) {
    return <MissingInvoiceScreen onBack={navigation.goBack} />;
  }
  const {invoice} = item;
  const clientLocale = getClientLocale(invoice.client);
  const actions: Record<InvoiceAction, () => void> = {
    preview: () => navigation.navigate('InvoicePreview', {invoiceId}),
    edit: () => navigation.navigate('InvoiceEditor', {invoiceId}),
    editIssuer: () => navigation.navigate('Issuer', {invoiceId}),
    payment: () => navigation.navigate('InvoicePayment', {invoiceId}),
    refund: () => navigation.navigate('InvoicePayment', {invoiceId}),
    credit: () => navigation.navigate('CreditNote', {invoiceId}),
    cancelSend: () =>
      repository
        .cancelCalls({collection: 'invoices', id: invoiceId})
        .then(() => showToast(t('common.sendCancelled')), showErrorToast),
    retry: () => repository.commitRequests([buildRetryRequest(invoiceId)]).catch(showErrorToast),
    sharePdf: () => fileShare.run('pdf', clientLocale),
    shareXml: () => fileShare.run('xml', clientLocale),
    duplicate: () => {
      const client = toClientDetails(savedClient ?? invoice.client);
      navigation.navigate('InvoiceEditor', {
        content: duplicateInvoice({...invoice, client}, today),
      });
    },
    delete: () => {
      setDeletedItem(item);
      navigation.goBack();
      void deleteWithUndo(invoice);
    },
  };
  return (
    <InvoiceScreen
      item={item}
      context={context}
      syncState={syncState}
      refusalActions={refusalActions}
      fileShare={fileShare}
      refresh={refresh}
      actions={actions}
      onOpenInvoice={id => navigation.push('Invoice', {invoiceId: id})}
      onOpenPayment={transactionId => navigation.push('TransactionForm', {transactionId})}
      onBack={navigation.goBack}
    />
  );
}
