import * as z from 'zod';
import {createTextSchema, dateSchema} from '../records/fieldSchemas';
import type {InputFormatters} from '../records/InputFormatters';
import {COMMON_VAT_RATES, STANDARD_VAT_RATE} from '../tax/vatRates';
import {
  DEFAULT_CATEGORIES,
  EXPENSE_CATEGORIES,
  INCOME_CATEGORIES,
  type ExpenseCategory,
} from './categories';
import {MAX_COUNTERPARTY_LENGTH, MAX_NOTE_LENGTH, type Transaction} from './transaction';
import {computeStandardWithholding, extractVat} from './transactionAmounts';

/**
 * D.P.R. 633/1972: hotels, meals and passenger transport are reduced by tabella A, part III,
 * nos. 120, 121 and 127-novies; banking and insurance are exempt under art. 10.
 */
const USUAL_VAT_RATES: Partial<Record<ExpenseCategory, number>> = {
  meals: 0.1,
  travel: 0.1,
  insurance: 0,
  bankFees: 0,
};

export const transactionFormValuesSchema = z.object({
  type: z.enum(['income', 'expense']),
  amount: z.string(),
  date: dateSchema,
  counterparty: createTextSchema(MAX_COUNTERPARTY_LENGTH),
  // Each type has its own category, so that switching the type back and forth loses nothing.
  incomeCategory: z.enum(INCOME_CATEGORIES),
  expenseCategory: z.enum(EXPENSE_CATEGORIES),
  /** Null until the user chooses one. */
  vatRate: z.union([z.number(), z.literal('custom')]).nullable(),
  customVat: z.string(),
  withholding: z.enum(['none', 'standard', 'custom']),
  customWithholding: z.string(),
  hasInvoice: z.boolean(),
  /** Blank when it equals `date`. */
  invoiceDate: z.string(),
  /** Blank selects the default of the category. */
  depreciationRate: z.string(),
  isForeignService: z.boolean(),
  isRefund: z.boolean(),
  note: createTextSchema(MAX_NOTE_LENGTH),
  attachmentKey: z.string().nullable(),
});

export type TransactionFormValues = z.input<typeof transactionFormValuesSchema>;

/** Returns the user's choice, or else the usual rate of the category. */
export function getVatRate({vatRate, type, expenseCategory}: TransactionFormValues) {
  const usualRate = type === 'expense' ? USUAL_VAT_RATES[expenseCategory] : undefined;
  return vatRate ?? usualRate ?? STANDARD_VAT_RATE;
}

export function buildBlankValues({
  type,
  date,
}: Pick<Transaction, 'type' | 'date'>): TransactionFormValues {
  return {
    type,
    amount: '',
    date,
    counterparty: '',
    incomeCategory: DEFAULT_CATEGORIES.income,
    expenseCategory: DEFAULT_CATEGORIES.expense,
    vatRate: null,
    customVat: '',
    withholding: 'none',
    customWithholding: '',
    hasInvoice: true,
    invoiceDate: '',
    depreciationRate: '',
    isForeignService: false,
    isRefund: false,
    note: '',
    attachmentKey: null,
  };
}

function inferVatRate({amountCents, vatCents}: Transaction): TransactionFormValues['vatRate'] {
  if (vatCents === 0) {
    return 0;
  }
  return COMMON_VAT_RATES.find(rate => extractVat(amountCents, rate) === vatCents) ?? 'custom';
}

function inferWithholding(transaction: Transaction): TransactionFormValues['withholding'] {
  const {amountCents, vatCents, withholdingCents, date} = transaction;
  if (withholdingCents === 0) {
    return 'none';
  }
  const standardCents = computeStandardWithholding(amountCents, vatCents, date);
  return withholdingCents === standardCents ? 'standard' : 'custom';
}

export function toFormValues(
  transaction: Transaction,
  {formatAmountInput, formatPercentInput}: InputFormatters,
): TransactionFormValues {
  const {amountCents, category, depreciationRate} = transaction;
  const formatMagnitude = (cents: number) => formatAmountInput(Math.abs(cents) || null);
  return {
    type: transaction.type,
    amount: formatMagnitude(amountCents),
    date: transaction.date,
    counterparty: transaction.counterparty,
    incomeCategory: INCOME_CATEGORIES.find(item => item === category) ?? DEFAULT_CATEGORIES.income,
    expenseCategory:
      EXPENSE_CATEGORIES.find(item => item === category) ?? DEFAULT_CATEGORIES.expense,
    vatRate: inferVatRate(transaction),
    customVat: formatMagnitude(transaction.vatCents),
    withholding: inferWithholding(transaction),
    customWithholding: formatMagnitude(transaction.withholdingCents),
    hasInvoice: transaction.hasInvoice,
    invoiceDate: transaction.invoiceDate ?? '',
    depreciationRate: depreciationRate === null ? '' : formatPercentInput(depreciationRate),
    isForeignService: transaction.isForeignService,
    isRefund: amountCents < 0,
    note: transaction.note ?? '',
    attachmentKey: transaction.attachmentKey,
  };
}
