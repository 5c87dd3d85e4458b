import * as z from 'zod';
import {optionalAmountInputSchema} from '../records/inputSchemas';
import {isCreditRow, type F24Row} from './f24Rows';

const signedAmountSchema = z
  .object({amount: optionalAmountInputSchema, isCredit: z.boolean()})
  .transform(({amount, isCredit}) => (amount && isCredit ? -amount : amount));

/** Converts an accountant's amounts, by row id, to signed cents. A blank one becomes null. */
export const overrideFormSchema = z.object({rows: z.record(z.string(), signedAmountSchema)});

/** A saldo can turn out to be a credit. An acconto or an instalment cannot. */
export function canBeCredit(row: F24Row): boolean {
  return isCreditRow(row) || (row.key.paymentKind === 'saldo' && row.key.instalmentNumber === null);
}
