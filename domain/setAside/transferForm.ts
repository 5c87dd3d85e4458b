import * as z from 'zod';
import type {IsoDate} from '../dates/isoDate';
import {withErrorCode} from '../errors/AppError';
import {createTextSchema, dateSchema} from '../records/fieldSchemas';
import {positiveAmountInputSchema} from '../records/inputSchemas';
import {computeBalance, getSpentCents} from './balance';
import {MAX_NOTE_LENGTH, type SetAside} from './setAside';

const editableKindSchema = z.enum(['opening', 'transfer', 'withdrawal']);

export type EditableSetAside = SetAside & {kind: z.output<typeof editableKindSchema>};

/** A tax payment changes with its deadline, and only functions write an automatic transfer. */
export function isEditableSetAside(record: SetAside): record is EditableSetAside {
  return record.source === 'manual' && record.kind !== 'taxPayment';
}

/** The record with `editedId` does not count toward the balance that limits a withdrawal. */
export function createTransferFormSchema(
  history: readonly SetAside[],
  editedId: string | null,
  today: IsoDate,
) {
  const availableCents = computeBalance(history.filter(({id}) => id !== editedId)).amountCents;
  return z
    .object({
      kind: editableKindSchema,
      amountCents: positiveAmountInputSchema,
      date: dateSchema.refine(date => date <= today, withErrorCode('dateInFuture')),
      note: createTextSchema(MAX_NOTE_LENGTH).transform(text => text || null),
    })
    .refine(({kind, amountCents}) => kind !== 'withdrawal' || amountCents <= availableCents, {
      ...withErrorCode('withdrawalExceedsBalance'),
      path: ['amountCents'],
    })
    .refine(({amountCents}) => amountCents >= getSpentCents(history, editedId), {
      ...withErrorCode('transferAlreadySpent'),
      path: ['amountCents'],
    });
}

export type TransferFields = z.output<ReturnType<typeof createTransferFormSchema>>;
