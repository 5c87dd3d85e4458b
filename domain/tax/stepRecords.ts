import {getQuarter, getYear, type IsoDate} from '../dates/isoDate';
import {compareNewestFirst} from '../lists/ordering';
import {sumCents} from '../money/cents';
import {filterTransactions} from '../transactions/filterTransactions';
import type {Transaction} from '../transactions/transaction';
import type {Step} from './calculation/calculation';
import type {Label} from './calculation/labels';
import {computeYearDepreciation, listDepreciableAssets} from './estimate/deductibleCosts';
import {getExpenseTreatment} from './expenseRules';
import type {IssuedInvoice} from './ledger';
import {getTaxParameters} from './parameters';
import type {TaxContext, TaxInput} from './taxContext';

/** A transaction or an invoice, with the amount that it contributes to one step. */
export interface StepRecord {
  id: string;
  date: IsoDate;
  amountCents: number;
  /** Null for an invoice. */
  transaction: Transaction | null;
}

type ContributionGetter = (transaction: Transaction) => number;

const CONTRIBUTION_GETTERS: Partial<Record<Label, ContributionGetter>> = {
  recordedRevenue: income => income.amountCents - income.vatCents,
  recordedWithholding: income => income.withholdingCents,
  incomeVat: income => income.vatCents,
  recordedExpenses: expense =>
    expense.amountCents + getExpenseTreatment(expense).reverseChargeVatCents,
  recoverableVat: expense => getExpenseTreatment(expense).recoverableVatCents,
  inputVat: expense => getExpenseTreatment(expense).recoverableVatCents,
  reverseChargeVat: expense => getExpenseTreatment(expense).reverseChargeVatCents,
  categoryCost: expense => getExpenseTreatment(expense).costCents,
};

function createContributionGetter(
  context: TaxContext,
  {label, params: {year}}: Step,
): ContributionGetter {
  if (label === 'categoryDepreciation' && year !== undefined) {
    const centsById = new Map(
      listDepreciableAssets(context).map(asset => [
        asset.transactionId,
        computeYearDepreciation(asset, year),
      ]),
    );
    return expense => centsById.get(expense.id) ?? 0;
  }
  const getContribution = CONTRIBUTION_GETTERS[label];
  if (!getContribution) {
    throw new Error(`label must name a sum of transactions, received ${label}`);
  }
  return getContribution;
}

function getInvoiceContribution(label: Label, {date, vatCents, hasBollo}: IssuedInvoice): number {
  if (label === 'bolloInvoices') {
    return hasBollo ? getTaxParameters(getYear(date)).bollo.amountCents : 0;
  }
  return vatCents;
}

function listSourceRecords(input: TaxInput, context: TaxContext, step: Step): StepRecord[] {
  const {source} = step;
  if (source?.kind === 'transactions') {
    const getContribution = createContributionGetter(context, step);
    return filterTransactions(input.transactions, source.filter).map(transaction => ({
      id: transaction.id,
      date: transaction.date,
      amountCents: getContribution(transaction),
      transaction,
    }));
  }
  if (source?.kind === 'invoices') {
    return input.invoices
      .filter(({date}) => getYear(date) === source.year && getQuarter(date) === source.quarter)
      .map(invoice => ({
        id: invoice.id,
        date: invoice.date,
        amountCents: getInvoiceContribution(step.label, invoice),
        transaction: null,
      }));
  }
  return [];
}

/** Returns the transactions or invoices that add up to `step`, newest first. */
export function listStepRecords(input: TaxInput, context: TaxContext, step: Step): StepRecord[] {
  return listSourceRecords(input, context, step)
    .filter(record => record.amountCents !== 0)
    .sort(compareNewestFirst);
}

export function sumStepRecords(records: readonly StepRecord[]): number {
  return sumCents(records, record => record.amountCents);
}
