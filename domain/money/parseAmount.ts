import type {CommonErrorCode} from '../errors/commonErrorCodes';
import {MAX_AMOUNT_CENTS} from './cents';

export type ParsedAmount =
  {isValid: true; amountCents: number} | {isValid: false; errorCode: CommonErrorCode};

const MAX_TEXT_LENGTH = 40;

/** A euro symbol or name before the digits, where a sign may precede it, or after them. */
const CURRENCY_PATTERN = /^([-−–+]?)\s?(?:€|euro?)|(?:€|euro?)$/i;

/** Each pattern captures the integer part and up to two decimal digits. */
const AMOUNT_PATTERNS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d{0,2}))?$/,
];

/**
 * Parses a typed, non-negative euro amount in Italian or English notation. Cents have at most two
 * digits, so a separator before exactly three digits groups thousands: "1.234" equals "1,234".
 */
export function parseAmount(text: string): ParsedAmount {
  const numberText = text.trim().replace(CURRENCY_PATTERN, '$1').trim();
  if (numberText === '') {
    return {isValid: false, errorCode: 'amountRequired'};
  }
  if (/^[-−–]/.test(numberText)) {
    return {isValid: false, errorCode: 'amountNegative'};
  }
  if (numberText.length > MAX_TEXT_LENGTH || !/\d/.test(numberText)) {
    return {isValid: false, errorCode: 'amountInvalid'};
  }
  const unsignedText = numberText.replace(/^\+\s*/, '');
  const match = AMOUNT_PATTERNS.map(pattern => pattern.exec(unsignedText)).find(Boolean);
  if (!match) {
    return {isValid: false, errorCode: 'amountInvalid'};
  }
  const [, integerPart = '', decimalPart = ''] = match;
  const amountCents = Number(integerPart.replace(/\D/g, '') + decimalPart.padEnd(2, '0'));
  return amountCents > MAX_AMOUNT_CENTS
    ? {isValid: false, errorCode: 'amountTooLarge'}
    : {isValid: true, amountCents};
}
