import {getYear} from '../dates/isoDate';
import {parseAmount} from '../money/parseAmount';
import {percentInputSchema} from '../records/inputSchemas';
import type {TaxPosition} from '../tax/computeTaxPosition';
import {getYearRules} from '../tax/estimate/yearRules';
import {getExpenseTreatment} from '../tax/expenseRules';
import type {Regime} from '../taxProfile/taxProfile';
import type {Transaction} from './transaction';
import {computeStandardWithholding, extractVat} from './transactionAmounts';
import {getVatRate, type TransactionFormValues} from './transactionFormValues';

export interface TransactionFormContext {
  position: TaxPosition;
  /** Null for a new transaction. */
  savedTransaction: Transaction | null;
}

/** The fields of a transaction that its form sets. */
export type TransactionDraft = Omit<
  Transaction,
  'id' | 'userId' | 'deletedAt' | 'importId' | 'invoiceId'
>;

export interface ApplicableFields {
  vat: boolean;
  withholding: boolean;
  hasInvoice: boolean;
  depreciationRate: boolean;
}

function readCents(text: string): number {
  const parsed = parseAmount(text);
  return parsed.isValid ? parsed.amountCents : 0;
}

function readVat(values: TransactionFormValues, amountCents: number): number {
  const vatRate = getVatRate(values);
  return vatRate === 'custom' ? readCents(values.customVat) : extractVat(amountCents, vatRate);
}

function readWithholding(values: TransactionFormValues, amountCents: number, vatCents: number) {
  switch (values.withholding) {
    case 'none':
      return 0;
    case 'standard':
      return computeStandardWithholding(amountCents, vatCents, values.date);
    case 'custom':
      return readCents(values.customWithholding);
  }
}

function isForeignExpense({type, isForeignService}: TransactionFormValues): boolean {
  return type === 'expense' && isForeignService;
}

/** A saved VAT or ritenuta applies under any regime, so that editing never drops it unseen. */
function getApplicableAmounts(
  values: TransactionFormValues,
  regime: Regime,
  savedTransaction: Transaction | null,
) {
  const isIncome = values.type === 'income';
  const isVatCounted = regime === 'ordinario' && (isIncome || values.hasInvoice);
  return {
    vat: !isForeignExpense(values) && (isVatCounted || Boolean(savedTransaction?.vatCents)),
    withholding:
      (regime === 'ordinario' && isIncome) || Boolean(savedTransaction?.withholdingCents),
  };
}

function buildDraft(
  values: TransactionFormValues,
  applicable: Pick<ApplicableFields, 'vat' | 'withholding'>,
): TransactionDraft {
  const {type, date, invoiceDate} = values;
  const amountCents = readCents(values.amount);
  const vatCents = applicable.vat ? readVat(values, amountCents) : 0;
  const withholdingCents = applicable.withholding
    ? readWithholding(values, amountCents, vatCents)
    : 0;
  // Firestore would store -0 as a double, which the rules refuse.
  const applySign = (cents: number) => (values.isRefund && cents !== 0 ? -cents : cents);
  return {
    type,
    date,
    amountCents: applySign(amountCents),
    vatCents: applySign(vatCents),
    withholdingCents: applySign(withholdingCents),
    category: type === 'income' ? values.incomeCategory : values.expenseCategory,
    counterparty: values.counterparty,
    note: values.note || null,
    attachmentKey: values.attachmentKey,
    invoiceDate: invoiceDate === '' || invoiceDate === date ? null : invoiceDate,
    hasInvoice: values.hasInvoice,
    isForeignService: isForeignExpense(values),
    depreciationRate: percentInputSchema.safeParse(values.depreciationRate).data || null,
  };
}

/** Derives the transaction that `values` describe so far. An unreadable amount counts as zero. */
export function evaluateTransactionForm(
  values: TransactionFormValues,
  {position, savedTransaction}: TransactionFormContext,
) {
  // The date is blank while the user has yet to choose one for an unread receipt.
  const {regime} = getYearRules(position.context, getYear(values.date || position.context.today));
  const applicableAmounts = getApplicableAmounts(values, regime, savedTransaction);
  const draft = buildDraft(values, applicableAmounts);
  const isDeducted = regime === 'ordinario' && draft.type === 'expense';
  const applicableFields: ApplicableFields = {
    ...applicableAmounts,
    hasInvoice: isDeducted && !draft.isForeignService,
    depreciationRate: isDeducted && getExpenseTreatment(draft).depreciationRate !== null,
  };
  return {draft, regime, applicableFields};
}
