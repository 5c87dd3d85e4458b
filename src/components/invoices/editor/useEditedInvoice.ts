import {useFormContext, useWatch} from 'react-hook-form';
import type {Invoice} from '../../../../domain/invoices/invoice';
import {applyFormValues, type InvoiceFormValues} from '../../../../domain/invoices/invoiceForm';
import type {InvoiceContext} from '../../../../domain/invoices/invoiceTerms';

export interface DraftProps {
  draft: Invoice;
  context: InvoiceContext;
}

/** Derives a value from the invoice as typed, and re-renders only when that value changes. */
export function useEditedInvoice<Selection>(
  {draft, context}: DraftProps,
  select: (invoice: Invoice, context: InvoiceContext) => Selection,
): Selection {
  const {control} = useFormContext<InvoiceFormValues>();
  return useWatch({
    control,
    compute: (values: InvoiceFormValues) => select(applyFormValues(draft, values), context),
  });
}
