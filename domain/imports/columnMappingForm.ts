import * as z from 'zod';
import type {ErrorCode} from '../errors/errorCodes';
import {columnMappingSchema} from './statement';

const columnSchema = z.int().nullable();

const valuesSchema = z.object({
  amountLayout: z.enum(['signed', 'separate']),
  date: columnSchema,
  amount: columnSchema,
  credit: columnSchema,
  debit: columnSchema,
  description: columnSchema,
  counterparty: columnSchema,
  currency: columnSchema,
});

type Values = z.output<typeof valuesSchema>;

export const AMOUNT_ROLES_BY_LAYOUT = {signed: ['amount'], separate: ['credit', 'debit']} as const;
export const OPTIONAL_ROLES = ['description', 'counterparty', 'currency'] as const;

export const EMPTY_COLUMN_MAPPING: Values = {
  amountLayout: 'signed',
  date: null,
  amount: null,
  credit: null,
  debit: null,
  description: null,
  counterparty: null,
  currency: null,
};

function listRequiredRoles({amountLayout}: Values) {
  return ['date', ...AMOUNT_ROLES_BY_LAYOUT[amountLayout]] as const;
}

/** The columns of the other amount layout keep their values in the form, and are left out here. */
export const columnMappingFormSchema = valuesSchema
  .superRefine((values, context) => {
    const usedColumns = new Set<number | null>();
    for (const role of listRequiredRoles(values)) {
      const column = values[role];
      if (column === null || usedColumns.has(column)) {
        const message: ErrorCode =
          column === null ? 'importColumnRequired' : 'importColumnRepeated';
        context.addIssue({code: 'custom', path: [role], message});
      }
      usedColumns.add(column);
    }
  })
  .transform(values => {
    const roles = [...listRequiredRoles(values), ...OPTIONAL_ROLES];
    return columnMappingSchema.parse(Object.fromEntries(roles.map(role => [role, values[role]])));
  });
