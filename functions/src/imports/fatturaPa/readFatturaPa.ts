import {decodeBuffer} from 'encoding-sniffer';
import {XMLParser} from 'fast-xml-parser';
import {AppError} from '../../../../domain/errors/AppError';
import type {InvoiceDocument} from '../../../../domain/imports/invoiceDocument';
import {buildInvoiceDocument} from './buildInvoiceDocument';
import {fatturaPaSchema, REPEATED_ELEMENTS} from './fatturaPaSchema';

const xmlParser = new XMLParser({
  removeNSPrefix: true,
  // Identifiers keep their leading zeros.
  parseTagValue: false,
  // Enables numeric character references, such as &#232;.
  htmlEntities: true,
  isArray: name => REPEATED_ELEMENTS.has(name),
});

/** Returns one document per FatturaElettronicaBody. Throws if the XML is not well formed. */
export function readFatturaPa(bytes: Buffer): InvoiceDocument[] {
  const xml = decodeBuffer(bytes, {defaultEncoding: 'utf-8'});
  const root: Record<string, unknown> = xmlParser.parse(xml.trim(), true);
  if ('FatturaElettronicaSemplificata' in root) {
    throw new AppError('importSimplifiedInvoice', 'FatturaElettronicaSemplificata is unsupported');
  }
  if (!('FatturaElettronica' in root)) {
    throw new AppError('importNotInvoice', 'root element must be FatturaElettronica');
  }
  const result = fatturaPaSchema.safeParse(root.FatturaElettronica);
  if (!result.success) {
    const path = result.error.issues[0]?.path ?? [];
    const field = path.findLast(key => typeof key === 'string') ?? 'FatturaElettronica';
    throw new AppError('importInvoiceFieldInvalid', `${path.join('.')} is invalid`, {field});
  }
  const {FatturaElettronicaHeader: header, FatturaElettronicaBody: bodies} = result.data;
  return bodies.map(body => buildInvoiceDocument(header, body));
}
