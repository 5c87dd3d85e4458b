import * as z from 'zod';
import type {IsoDate} from '../dates/isoDate';
import {withErrorCode} from '../errors/AppError';
import {emailSchema} from '../records/fieldSchemas';
import {accountantRequestRecord} from './accountantRequest';
import {findPreset, getPresetPeriod, PERIOD_PRESETS} from './period';

const fieldsSchema = accountantRequestRecord.schema
  .pick({title: true, periodFrom: true, periodTo: true, neededKinds: true})
  .extend({recipientEmail: emailSchema});

const valuesSchema = fieldsSchema.extend({preset: z.enum([...PERIOD_PRESETS, 'custom'])});

export type RequestFields = z.output<typeof fieldsSchema>;

export type RequestFormValues = z.input<typeof valuesSchema>;

/** The two dates apply only while `preset` is `custom`. */
export function createRequestFormSchema(today: IsoDate) {
  return valuesSchema
    .refine(({preset, periodFrom, periodTo}) => preset !== 'custom' || periodFrom <= periodTo, {
      ...withErrorCode('periodReversed'),
      path: ['periodTo'],
    })
    .transform(({preset, ...fields}): RequestFields =>
      preset === 'custom' ? fields : {...fields, ...getPresetPeriod(preset, today)},
    );
}

export function toRequestFormValues(fields: RequestFields, today: IsoDate): RequestFormValues {
  const {title, periodFrom, periodTo, recipientEmail, neededKinds} = fields;
  const preset = findPreset(fields, today) ?? 'custom';
  return {title, periodFrom, periodTo, recipientEmail, neededKinds, preset};
}
