import * as z from 'zod';
import {withErrorCode} from '../errors/AppError';
import {emailSchema} from '../records/fieldSchemas';
import {signInCodeSchema} from './signInCode';

export const MIN_PASSWORD_LENGTH = 8;

export const credentialsFormSchema = z
  .object({
    mode: z.enum(['signIn', 'signUp']),
    email: emailSchema,
    password: z.string().min(1, withErrorCode('required')),
  })
  .refine(({mode, password}) => mode === 'signIn' || password.length >= MIN_PASSWORD_LENGTH, {
    ...withErrorCode('passwordTooShort'),
    path: ['password'],
  });

export type Credentials = z.output<typeof credentialsFormSchema>;

export const emailFormSchema = z.object({email: emailSchema});

export const codeFormSchema = z.object({code: signInCodeSchema});

export const newPasswordFormSchema = z.object({
  password: z.string().min(MIN_PASSWORD_LENGTH, withErrorCode('passwordTooShort')),
});
