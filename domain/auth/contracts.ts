import * as z from 'zod';
import {defineCallable} from '../callableContract';
import {LOCALES} from '../locale';
import {emailSchema} from '../records/fieldSchemas';
import {signInCodeSchema} from './signInCode';

export const issueCodeContract = defineCallable({
  name: 'issueCode',
  inputSchema: z.object({email: emailSchema, locale: z.enum(LOCALES)}),
  outputSchema: z.null(),
});

export const verifyCodeContract = defineCallable({
  name: 'verifyCode',
  inputSchema: z.object({email: emailSchema, code: signInCodeSchema}),
  outputSchema: z.object({
    customToken: z.string(),
    /** True when the account was unverified, and so lost its password, IBANs and share links. */
    wasClaimed: z.boolean(),
  }),
});
