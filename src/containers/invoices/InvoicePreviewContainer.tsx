import {useMemo} from 'react';
import {resolveInvoice} from '../../../domain/invoices/resolveInvoice';
import {useRecord} from '../../hooks/useRecords';
import type {RootScreenProps} from '../../navigation/types';
import {InvoicePreviewScreen} from '../../screens/invoices/InvoicePreviewScreen';
import {MissingInvoiceScreen} from '../../screens/invoices/MissingInvoiceScreen';
import {SendFooterContainer} from './SendFooterContainer';
import {useInvoiceContext} from './useInvoiceContext';
import {useShareInvoiceFile} from './useShareInvoiceFile';

export function InvoicePreviewContainer({navigation, route}: RootScreenProps<'InvoicePreview'>) {
  const context = useInvoiceContext();
  const invoice = useRecord('invoices', route.params.invoiceId);
  const resolvedInvoice = useMemo(
    () => invoice && resolveInvoice(invoice, context),
    [invoice, context],
  );
  const shareFile = useShareInvoiceFile(route.params.invoiceId);

  if (!invoice || !resolvedInvoice) {
    return <MissingInvoiceScreen onBack={navigation.goBack} />;
  }
  return (
    <InvoicePreviewScreen
      invoice={resolvedInvoice}
      sendFooter={<SendFooterContainer invoice={invoice} navigation={navigation} />}
      onSharePdf={locale => shareFile('pdf', locale)}
      onBack={navigation.goBack}
    />
  );
}
