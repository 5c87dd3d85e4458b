import type {Levy} from '../../calendar/deadline';
import type {RowKey} from '../../calendar/rowKey';
import type {IsoDate, IsoMonth} from '../../dates/isoDate';
import type {Category} from '../../transactions/categories';

/** Values that a label's text can name. Every label of a yearly figure has `year`. */
export interface LabelParams {
  year?: number;
  quarter?: number;
  month?: IsoMonth;
  lastYear?: number;
  date?: IsoDate;
  count?: number;
  rate?: number;
  thresholdCents?: number;
  category?: Category;
  levy?: Levy;
  row?: RowKey;
  title?: string;
}

type IncomeLabel =
  | 'revenue'
  | 'recordedRevenue'
  | 'openingRemainder' // The part of an opening figure that no transaction itemises.
  | 'hypotheticalAmount'
  | 'coefficient'
  | 'income'
  | 'expenses'
  | 'recordedExpenses'
  | 'recoverableVat'
  | 'deductibleCosts'
  | 'categoryCost' // category
  | 'categoryDepreciation' // category
  | 'categoryDeduction' // category
  | 'deductibleShare'
  | 'yearlyCostCap'
  | 'revenueShareCap' // rate
  | 'netIncome';

type TaxLabel =
  | 'taxAndInps'
  | 'accruedTaxAndInps' // Counts the fixed contribution only through the current month.
  | 'inpsPaid'
  | 'taxBase'
  | 'startupRate' // lastYear
  | 'standardRate'
  | 'substituteTax'
  | 'declaredTax'
  | 'bracketIncome' // thresholdCents: the bracket's lower bound
  | 'bracketTax' // rate, thresholdCents
  | 'taxRate'
  | 'grossIrpef'
  | 'detrazione'
  | 'detrazioneVariablePart'
  | 'detrazioneRatio' // thresholdCents: the income at which the variable part ends
  | 'detrazioneFixedPart'
  | 'detrazioneSupplement'
  | 'irpef'
  | 'regionalTax'
  | 'municipalTax'
  | 'noIrpefDue'
  | 'withholding'
  | 'recordedWithholding';

type InpsLabel =
  | 'inps'
  | 'variableInps'
  | 'fixedInps'
  | 'fixedInpsDue'
  | 'fixedInpsOfLaterMonths'
  | 'minimale'
  | 'massimale'
  | 'contributionRate'
  | 'reducedContributionRate'
  | 'upperBandThreshold'
  | 'upperBandContribution'
  | 'maternityContribution'
  | 'activeMonthShare'; // count: months

type RowLabel =
  | 'row' // row, and title for a user-added deadline
  | 'rowPayment' // row, date
  | 'recordedPayment'
  | 'lateCharges'
  | 'paidTotal'
  | 'enteredAmount'
  | 'assumedAmount'
  | 'accountantAmount'
  | 'acconti' // levy
  | 'accontoShare'
  | 'firstAcconto'
  | 'accountantFirstAcconto'
  | 'secondAccontoRatio'
  | 'singleAcconto' // thresholdCents
  | 'likelyAmount'
  | 'unpaidSecondAcconto'
  | 'reducibleAcconto'
  | 'earlierInstalments'
  | 'instalmentCount'
  | 'instalmentInterestRate'
  | 'creditNotUsedHere'
  | 'belowMinimum' // thresholdCents
  | 'neverNegative'
  | 'bolloInvoices' // count
  | 'deadlineTotal' // date
  | 'penalty' // row
  | 'penaltyRate' // count: days late
  | 'lateInterest' // row
  | 'yearLateInterest'
  | 'legalInterestRate'
  | 'lateDayShare' // count: days
  | 'ravvedimentoTotal';

/** Each has `quarter`. */
type VatLabel =
  | 'invoiceVat'
  | 'incomeVat'
  | 'inputVat'
  | 'reverseChargeVat'
  | 'openingVatCredit'
  | 'vatCarriedIn'
  | 'vatCarriedForward'
  | 'vatBalance'
  | 'vatAcconto'
  | 'vatWithInterest';

type SetAsideLabel =
  | 'coveredByWithholding'
  | 'coveredByAcconti'
  | 'accontiAboveEstimate' // levy
  | 'fixedInpsPaid'
  | 'saldoAdjustment' // A saldo that was dropped as too small, prepaid or set by the accountant.
  | 'unpaidAcconti'
  | 'unpaidEarlierYears'
  | 'unpaidVat'
  | 'unpaidReverseChargeVat'
  | 'unpaidBollo'
  | 'unpaidCustom'
  | 'credits'
  | 'creditUsed'
  | 'creditToClaim'
  | 'required'
  | 'balance'
  | 'openingBalance'
  | 'transfers'
  | 'withdrawals'
  | 'taxPayments'
  | 'target'
  | 'nextYearAcconti'
  | 'yearPayments'
  | 'transfersThisMonth'
  | 'shortfall' // date
  | 'monthCount' // date
  | 'monthlySaving';

/** Names a figure or a step. A trailing comment lists the further `LabelParams` that it has. */
export type Label = IncomeLabel | TaxLabel | InpsLabel | RowLabel | VatLabel | SetAsideLabel;
