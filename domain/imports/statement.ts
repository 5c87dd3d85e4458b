import * as z from 'zod';
import {dateSchema, signedCentsSchema} from '../records/fieldSchemas';

export const MAX_NAME_LENGTH = 200;
export const MAX_DESCRIPTION_LENGTH = 300;

export const statementRowSchema = z.object({
  /** 1-based, as a spreadsheet shows it. */
  rowNumber: z.int(),
  date: dateSchema,
  /** Positive for a credit, negative for a debit. */
  amountCents: signedCentsSchema,
  currency: z.string(),
  counterparty: z.string(),
  description: z.string(),
});

export const skippedRowSchema = z.object({
  rowNumber: z.int(),
  reason: z.enum([
    'balance',
    'notTransaction',
    'notBooked',
    'zeroAmount',
    'invalidDate',
    'invalidAmount',
    'unknownDirection',
    'extraCells',
  ]),
  text: z.string(),
});

const columnIndexSchema = z.int().min(0);
const optionalColumnIndexSchema = columnIndexSchema.nullable().default(null);

/** 0-based column indexes. It needs a signed `amount`, or `credit` and `debit` columns. */
export const columnMappingSchema = z
  .object({
    date: columnIndexSchema,
    amount: optionalColumnIndexSchema,
    credit: optionalColumnIndexSchema,
    debit: optionalColumnIndexSchema,
    description: optionalColumnIndexSchema,
    counterparty: optionalColumnIndexSchema,
    currency: optionalColumnIndexSchema,
  })
  .refine(({amount, credit, debit}) => (amount ?? credit ?? debit) !== null, {
    error: 'required',
    path: ['amount'],
  });

/** The user's answers for one file. Each key is the `topic` of a question. */
export const statementAnswersSchema = z.object({
  columnMapping: columnMappingSchema.optional(),
  dateOrder: z.enum(['dayFirst', 'monthFirst']).optional(),
  decimalSeparator: z.enum(['comma', 'point']).optional(),
});

const ambiguousCellShape = {rowNumber: z.int(), text: z.string()};

/** `readings` holds what the cell's `text` means under each possible answer. */
export const statementQuestionSchema = z.discriminatedUnion('topic', [
  z.object({
    topic: z.literal('columnMapping'),
    columns: z.array(z.object({title: z.string(), examples: z.array(z.string())})),
  }),
  z.object({
    topic: z.literal('dateOrder'),
    ...ambiguousCellShape,
    readings: z.object({dayFirst: dateSchema.nullable(), monthFirst: dateSchema.nullable()}),
  }),
  z.object({
    topic: z.literal('decimalSeparator'),
    ...ambiguousCellShape,
    readings: z.object({comma: signedCentsSchema.nullable(), point: signedCentsSchema.nullable()}),
  }),
]);

export type StatementRow = z.output<typeof statementRowSchema>;
export type SkippedRow = z.output<typeof skippedRowSchema>;
export type ColumnMapping = z.output<typeof columnMappingSchema>;
export type StatementAnswers = z.output<typeof statementAnswersSchema>;
export type StatementQuestion = z.output<typeof statementQuestionSchema>;
export type DateOrder = NonNullable<StatementAnswers['dateOrder']>;
export type DecimalSeparator = NonNullable<StatementAnswers['decimalSeparator']>;
