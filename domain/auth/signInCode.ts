import * as z from 'zod';
import {withErrorCode} from '../errors/AppError';

export const CODE_DIGIT_COUNT = 6;

export const CODE_LIFETIME_MINUTES = 10;

export type CodePurpose = 'signIn' | 'passwordReset';

/** Accepts a pasted code that contains white space. */
export const signInCodeSchema = z
  .string()
  .overwrite(text => text.replace(/\s/g, ''))
  .regex(new RegExp(`^\\d{${CODE_DIGIT_COUNT}}$`), withErrorCode('signInCodeFormat'));
