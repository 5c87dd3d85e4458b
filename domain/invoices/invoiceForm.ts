import * as z from 'zod';
import type {IsoDate} from '../dates/isoDate';
import type {Locale} from '../locale';
import {createBlankLine} from './drafts';
import {invoiceContentSchema, type Invoice, type InvoiceContent} from './invoice';
import type {InvoiceContext} from './invoiceTerms';
import {formatLineInput, parseLineInput, type LineInput} from './lineInput';
import {validateInvoice, type FieldErrors} from './validateInvoice';

export type InvoiceFormValues = Omit<InvoiceContent, 'lines'> & {lines: LineInput[]};

/** The editor always shows at least one line. */
export function getInvoiceFormValues(content: InvoiceContent, locale: Locale): InvoiceFormValues {
  const lines = content.lines.length > 0 ? content.lines : [createBlankLine()];
  return {
    ...invoiceContentSchema.parse(content),
    lines: lines.map(line => formatLineInput(line, locale)),
  };
}

/** Accepts incomplete values, as a draft does. */
export function applyFormValues(draft: Invoice, values: InvoiceFormValues): Invoice {
  return {...draft, ...values, lines: values.lines.map(parseLineInput)};
}

/** Returns the errors that the editor can correct. The issuer has a form of its own. */
export function validateContent(
  draft: Invoice,
  context: InvoiceContext,
  today: IsoDate,
): FieldErrors {
  const errors = validateInvoice(draft, context, today);
  delete errors.issuer;
  return errors;
}

/** Converts the editor's values to `draft` as it will be sent. */
export function createInvoiceFormSchema(draft: Invoice, context: InvoiceContext, today: IsoDate) {
  return z
    .custom<InvoiceFormValues>()
    .transform(values => applyFormValues(draft, values))
    .superRefine((invoice, refinement) => {
      for (const [path, message] of Object.entries(validateContent(invoice, context, today))) {
        refinement.addIssue({code: 'custom', path: path.split('.'), message});
      }
    });
}
