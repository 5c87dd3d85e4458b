import fs from 'node:fs/promises';
import * as z from 'zod';
import {invoiceContentSchema} from '../../domain/invoices/invoice';
import {assertSendable} from '../../domain/invoices/validateInvoice';
import {dateSchema} from '../../domain/records/fieldSchemas';
import {yearSettingsSchema} from '../../domain/taxProfile/taxProfile';
import {prepareInvoice} from '../../functions/src/invoices/prepareInvoice';
import {buildInvoice, buildInvoiceContext, buildIssuer} from '../../test/factories/invoices';

const draftFileSchema = z.object({
  ...invoiceContentSchema.shape,
  today: dateSchema,
  regime: yearSettingsSchema.shape.regime,
});

/** Validates a JSON draft and builds its XML, with a sample issuer and the year's first number. */
export async function inspectInvoice(filePath: string) {
  const {today, regime, ...content} = draftFileSchema.parse(
    JSON.parse(await fs.readFile(filePath, 'utf8')),
  );
  const draft = buildInvoice(content);
  const context = buildInvoiceContext({regime});
  assertSendable(draft, context, today);
  const {fields, file} = prepareInvoice(draft, context, {
    lastNumber: 0,
    transmitterId: buildIssuer().codiceFiscale,
  });
  const {totalCents, payableCents} = fields.totals;
  return {totalCents, payableCents, xml: file.content.toString()};
}
