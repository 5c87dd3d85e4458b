import * as z from 'zod';
import {withErrorCode} from '../errors/AppError';
import {VAT_RATES} from '../tax/vatRates';
import {isLineTooLarge} from './calculateTotals';
import {createRequiredLatinTextSchema} from './latinText';

const MAX_QUANTITY = 100_000;
export const QUANTITY_DECIMAL_COUNT = 4;

function isValidQuantity(qty: number): boolean {
  return qty > 0 && qty <= MAX_QUANTITY && Number(qty.toFixed(QUANTITY_DECIMAL_COUNT)) === qty;
}

export const validLineSchema = z
  .object({
    description: createRequiredLatinTextSchema(1000),
    qty: z
      .number(withErrorCode('invoiceQuantityInvalid'))
      .refine(isValidQuantity, withErrorCode('invoiceQuantityInvalid')),
    unitCents: z.number(withErrorCode('invoicePriceInvalid')),
    vatRate: z.literal(VAT_RATES, withErrorCode('invoiceVatRateInvalid')),
  })
  .refine(line => !isLineTooLarge(line), {...withErrorCode('amountTooLarge'), path: ['unitCents']});
