import * as z from 'zod';
import {userRecord} from '../account/user';
import {defineCallable} from '../callableContract';
import {centsSchema, idSchema} from '../records/fieldSchemas';
import {setAsideRecord} from '../setAside/setAside';
import {purchaseSchema} from './subscription';

/** Serves a new purchase and a restored one. An expired purchase returns the plan `free`. */
export const verifyPurchaseContract = defineCallable({
  name: 'verifyPurchase',
  inputSchema: purchaseSchema,
  outputSchema: userRecord.schema.pick({plan: true, subscription: true}),
});

export const setBillingEnabledContract = defineCallable({
  name: 'setBillingEnabled',
  inputSchema: z.object({billingEnabled: z.boolean()}),
  outputSchema: z.null(),
});

/** A transfer is a SetAside record whose `source` is `auto`. */
const transferIdSchema = z.object({setAsideId: idSchema});

const transferAmountSchema = transferIdSchema.extend({amountCents: centsSchema.positive()});

const transferStatusSchema = setAsideRecord.schema.pick({status: true});

/** The app generates `setAsideId`, so that a repeated call creates no second transfer. */
export const startTransferContract = defineCallable({
  name: 'startTransfer',
  inputSchema: transferAmountSchema,
  outputSchema: transferStatusSchema,
});

export const retryTransferContract = defineCallable({
  name: 'retryTransfer',
  inputSchema: transferIdSchema,
  outputSchema: transferStatusSchema,
});

/** `amountCents` is the amount that the user saw, which an edit of the income may have changed. */
export const confirmTransferContract = defineCallable({
  name: 'confirmTransfer',
  inputSchema: transferAmountSchema,
  outputSchema: z.null(),
});

export const cancelTransferContract = defineCallable({
  name: 'cancelTransfer',
  inputSchema: transferIdSchema,
  outputSchema: z.null(),
});
