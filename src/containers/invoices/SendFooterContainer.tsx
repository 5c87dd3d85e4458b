import {getTransmissionStatus} from '../../../domain/invoices/displayStatus';
import type {Invoice} from '../../../domain/invoices/invoice';
import {validateContent} from '../../../domain/invoices/invoiceForm';
import {needsIssuerForm} from '../../../domain/invoices/validIssuer';
import {SendFooter, type SendPrerequisite} from '../../components/invoices/SendFooter';
import {useRepository} from '../../contexts/SessionContext';
import {useToday} from '../../contexts/TodayContext';
import {useOpenSubscription} from '../../hooks/useOpenSubscription';
import {useIsOnline, useIsPremium, useSyncStates} from '../../hooks/useRecords';
import type {RootScreenProps} from '../../navigation/types';
import {buildSendRequests} from './invoiceRequests';
import {useInvoiceContext} from './useInvoiceContext';

interface Props extends Pick<RootScreenProps<'InvoicePreview'>, 'navigation'> {
  invoice: Invoice;
}

export function SendFooterContainer({invoice, navigation}: Props) {
  const repository = useRepository();
  const context = useInvoiceContext();
  const today = useToday();
  const isPremium = useIsPremium();
  const isOnline = useIsOnline();
  const status = getTransmissionStatus(invoice, useSyncStates('invoices').get(invoice.id));
  const params = {invoiceId: invoice.id};
  const resolvers: Record<SendPrerequisite, () => void> = {
    content: () => navigation.popTo('InvoiceEditor', params),
    premium: useOpenSubscription(),
    issuer: () => navigation.navigate('Issuer', params),
  };

  function findPrerequisite(): SendPrerequisite | null {
    if (Object.keys(validateContent(invoice, context, today)).length > 0) {
      return 'content';
    }
    if (!isPremium) {
      return 'premium';
    }
    return needsIssuerForm(context, invoice.date) ? 'issuer' : null;
  }

  async function sendInvoice() {
    await repository.commitRequests(buildSendRequests(invoice));
    // Back from the invoice leads to the tabs, not to its editor.
    navigation.popToTop();
    navigation.navigate('Invoice', params);
  }

  if (status === 'waiting' || status === 'sending') {
    return null;
  }
  return (
    <SendFooter
      invoice={invoice}
      prerequisite={findPrerequisite()}
      isOnline={isOnline}
      onResolve={prerequisite => resolvers[prerequisite]()}
      onSend={sendInvoice}
    />
  );
}
