import * as z from 'zod';
import {withErrorCode} from '../errors/AppError';
import {createRequiredLatinTextSchema} from './latinText';

export const MAX_STREET_LENGTH = 60;

export const personNameShape = {
  firstName: createRequiredLatinTextSchema(60),
  lastName: createRequiredLatinTextSchema(60),
};

export const addressShape = {
  street: createRequiredLatinTextSchema(MAX_STREET_LENGTH),
  city: createRequiredLatinTextSchema(60),
};

export const italianAddressShape = {
  ...addressShape,
  postalCode: z
    .string()
    .trim()
    .regex(/^\d{5}$/, withErrorCode('postalCodeInvalid')),
  province: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^([A-Z]{2})?$/, withErrorCode('provinceInvalid')),
};
