import {getCreditableAmounts} from '../../../domain/invoices/creditableAmounts';
import {createCreditNote} from '../../../domain/invoices/drafts';
import {isLocked} from '../../../domain/invoices/invoiceStatus';
import {useToday} from '../../contexts/TodayContext';
import {useRecord, useRecords} from '../../hooks/useRecords';
import type {RootScreenProps} from '../../navigation/types';
import {CreditNoteScreen} from '../../screens/invoices/CreditNoteScreen';
import {MissingInvoiceScreen} from '../../screens/invoices/MissingInvoiceScreen';

export function CreditNoteContainer({navigation, route}: RootScreenProps<'CreditNote'>) {
  const today = useToday();
  const invoices = useRecords('invoices');
  const invoice = useRecord('invoices', route.params.invoiceId);

  if (!invoice || !isLocked(invoice)) {
    return <MissingInvoiceScreen onBack={navigation.goBack} />;
  }
  return (
    <CreditNoteScreen
      invoiceNumber={invoice.number}
      creditableCents={getCreditableAmounts(invoice, invoices).subtotalCents}
      onContinue={subtotalCents =>
        navigation.replace('InvoiceEditor', {
          content: createCreditNote(invoice, invoices, today, subtotalCents),
        })
      }
      onBack={navigation.goBack}
    />
  );
}
