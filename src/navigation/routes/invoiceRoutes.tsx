import type {InvoiceContent} from '../../../domain/invoices/invoice';
import type {Payment} from '../../../domain/invoices/payments';
import {ClientFormContainer} from '../../containers/invoices/ClientFormContainer';
import {CreditNoteContainer} from '../../containers/invoices/CreditNoteContainer';
import {InvoiceContainer} from '../../containers/invoices/InvoiceContainer';
import {InvoiceEditorContainer} from '../../containers/invoices/InvoiceEditorContainer';
import {InvoicePaymentContainer} from '../../containers/invoices/InvoicePaymentContainer';
import {InvoicePreviewContainer} from '../../containers/invoices/InvoicePreviewContainer';
import {IssuerContainer} from '../../containers/invoices/IssuerContainer';
import {RootStack} from '../RootStack';

export type InvoiceParams = {
  Invoice: {invoiceId: string};
  /** `content` prefills a new draft, such as a duplicate or a credit note. */
  InvoiceEditor: {invoiceId?: string; content?: InvoiceContent} | undefined;
  InvoicePreview: {invoiceId: string};
  /** `payment` prefills the form, which otherwise settles the invoice today. */
  InvoicePayment: {invoiceId: string; payment?: Payment};
  CreditNote: {invoiceId: string};
  ClientForm: {clientId: string} | undefined;
  /** With `invoiceId`, saving continues to that invoice's preview. */
  Issuer: {invoiceId: string} | undefined;
};

export const invoiceRoutes = (
  <>
    <RootStack.Screen name="ClientForm" component={ClientFormContainer} />
    <RootStack.Screen name="CreditNote" component={CreditNoteContainer} />
    <RootStack.Screen name="Invoice" component={InvoiceContainer} />
    <RootStack.Screen name="InvoiceEditor" component={InvoiceEditorContainer} />
    <RootStack.Screen name="InvoicePayment" component={InvoicePaymentContainer} />
    <RootStack.Screen name="InvoicePreview" component={InvoicePreviewContainer} />
    <RootStack.Screen name="Issuer" component={IssuerContainer} />
  </>
);
