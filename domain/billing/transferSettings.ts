import {isSEPACountry} from 'ibantools';
import * as z from 'zod';
import {withErrorCode} from '../errors/AppError';
import {ibanSchema} from '../identifiers/iban';
import {defineRecord} from '../records/defineRecord';
import {createRequiredTextSchema} from '../records/fieldSchemas';

const SEPA_NAME_MAX_LENGTH = 70;

/** The user's own savings account, to which automatic transfers go. One record per user. */
export const transferSettingsRecord = defineRecord(
  {
    savingsIban: ibanSchema.refine(
      iban => isSEPACountry(iban.slice(0, 2)),
      withErrorCode('ibanOutsideSepa'),
    ),
    accountHolder: createRequiredTextSchema(SEPA_NAME_MAX_LENGTH),
    /** When true, each new income starts a transfer of its tax share. */
    isRuleEnabled: z.boolean().default(false),
  },
  {},
);

export type TransferSettings = z.output<typeof transferSettingsRecord.schema>;
