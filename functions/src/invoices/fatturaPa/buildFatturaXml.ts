import {XMLBuilder} from 'fast-xml-parser';
import type {ResolvedInvoice} from '../../../../domain/invoices/resolveInvoice';
import {buildBody} from './buildBody';
import {buildHeader, TRANSMISSION_FORMAT, type TransmissionIds} from './buildHeader';

const NAMESPACE = 'http://ivaservizi.agenziaentrate.gov.it/docs/xsd/fatture/v1.2';

/**
 * Serializes a validated, numbered invoice. The schema fixes the order of elements, which is the
 * order of the keys here. The builder escapes text and omits undefined values.
 */
export function buildFatturaXml(invoice: ResolvedInvoice, transmission: TransmissionIds): string {
  return new XMLBuilder({format: true, ignoreAttributes: false}).build({
    '?xml': {'@_version': '1.0', '@_encoding': 'UTF-8'},
    'p:FatturaElettronica': {
      '@_xmlns:p': NAMESPACE,
      '@_versione': TRANSMISSION_FORMAT,
      FatturaElettronicaHeader: buildHeader(invoice, transmission),
      FatturaElettronicaBody: buildBody(invoice),
    },
  });
}
