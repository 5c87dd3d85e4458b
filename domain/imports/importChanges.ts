import * as z from 'zod';
import {deadlineRecord} from '../calendar/deadline';
import {idSchema} from '../records/fieldSchemas';
import {setAsideRecord} from '../setAside/setAside';
import {transactionRecord} from '../transactions/transaction';
import {issuedDocumentSchema} from './importedInvoice';
import {MAX_ROW_COUNT} from './limits';

const MAX_TAX_PAYMENT_COUNT = 200;

const newTransactionSchema = transactionRecord.schema.pick({
  id: true,
  type: true,
  date: true,
  amountCents: true,
  vatCents: true,
  withholdingCents: true,
  category: true,
  counterparty: true,
  note: true,
  attachmentKey: true,
  invoiceId: true,
  invoiceDate: true,
});

/** What an import may change in an existing transaction: an invoice's figures or a bank's date. */
export const amendedFieldsSchema = transactionRecord.schema.pick({
  date: true,
  amountCents: true,
  vatCents: true,
  withholdingCents: true,
  invoiceId: true,
  invoiceDate: true,
  hasInvoice: true,
});

/** What confirming an import writes. It carries no server-owned field. */
export const importChangesSchema = z.object({
  transactions: z.array(newTransactionSchema).max(MAX_ROW_COUNT),
  amendments: z.array(z.object({id: idSchema, fields: amendedFieldsSchema})).max(MAX_ROW_COUNT),
  /** The assumed payments that bank credits replace. */
  removedTransactionIds: z.array(idSchema).max(MAX_ROW_COUNT),
  issuedDocuments: z.array(issuedDocumentSchema).max(MAX_ROW_COUNT),
  deadlines: z
    .array(deadlineRecord.schema.omit({userId: true, deletedAt: true, importId: true}))
    .max(MAX_TAX_PAYMENT_COUNT),
  setAsides: z
    .array(
      setAsideRecord.schema
        .pick({id: true, date: true, amountCents: true, deadlineId: true})
        .extend({kind: z.literal('taxPayment')}),
    )
    .max(MAX_TAX_PAYMENT_COUNT),
});

export type ImportChanges = z.output<typeof importChangesSchema>;
