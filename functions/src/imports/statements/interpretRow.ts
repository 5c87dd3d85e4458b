import {normalizeText} from '../../../../domain/imports/normalizeText';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  type DateOrder,
  type DecimalSeparator,
  type SkippedRow,
  type StatementRow,
} from '../../../../domain/imports/statement';
import type {RowFields} from './extractRowFields';
import {getRowText} from './grid';
import {BALANCE_DESCRIPTION_PATTERN, SUMMARY_PATTERN} from './vocabulary';

type SkipReason = SkippedRow['reason'];

/** Returns the signed change of the balance, or null if an amount cell is invalid. */
function computeAmountCents({amounts, direction}: RowFields, separator: DecimalSeparator) {
  const amount = amounts.amount.readings[separator];
  const credit = amounts.credit.readings[separator];
  const debit = amounts.debit.readings[separator];
  const fee = amounts.fee.readings[separator];
  if (amount === null || credit === null || debit === null || fee === null) {
    return null;
  }
  const signedAmount = direction === 'debit' ? -amount : amount;
  // Wise, which has a direction column, states a credit after its fee.
  const chargedFee = direction === 'credit' ? 0 : Math.abs(fee);
  return signedAmount + Math.abs(credit) - Math.abs(debit) - chargedFee;
}

function explainIncompleteRow({row, amounts}: RowFields, hasDate: boolean): SkipReason {
  if (SUMMARY_PATTERN.test(normalizeText(getRowText(row)))) {
    return 'balance';
  }
  if (hasDate) {
    return 'invalidAmount';
  }
  const hasAmount = Object.values(amounts).some(({text}) => /\d/.test(text));
  return hasAmount ? 'invalidDate' : 'notTransaction';
}

function findExclusion(fields: RowFields): SkipReason | null {
  const hasCounterparty = fields.payer !== '' || fields.payee !== '';
  if (fields.hasExtraCells) {
    return 'extraCells';
  }
  if (!hasCounterparty && BALANCE_DESCRIPTION_PATTERN.test(normalizeText(fields.description))) {
    return 'balance';
  }
  return fields.isBooked ? null : 'notBooked';
}

function skipRow({row}: RowFields, reason: SkipReason): SkippedRow {
  return {rowNumber: row.rowNumber, reason, text: getRowText(row).slice(0, MAX_DESCRIPTION_LENGTH)};
}

export function interpretRow(
  fields: RowFields,
  dateOrder: DateOrder,
  decimalSeparator: DecimalSeparator,
): StatementRow | SkippedRow {
  const exclusion = findExclusion(fields);
  if (exclusion) {
    return skipRow(fields, exclusion);
  }
  const date = fields.date.readings[dateOrder];
  const amountCents = computeAmountCents(fields, decimalSeparator);
  if (date === null || amountCents === null) {
    return skipRow(fields, explainIncompleteRow(fields, date !== null));
  }
  if (amountCents === 0) {
    return skipRow(fields, 'zeroAmount');
  }
  if (fields.direction === 'unknown' && fields.amounts.amount.text !== '') {
    return skipRow(fields, 'unknownDirection');
  }
  return {
    rowNumber: fields.row.rowNumber,
    date,
    amountCents,
    currency: fields.currency,
    counterparty: (amountCents > 0 ? fields.payer : fields.payee).slice(0, MAX_NAME_LENGTH),
    description: fields.description.slice(0, MAX_DESCRIPTION_LENGTH),
  };
}
