import {XMLParser} from 'fast-xml-parser';
import * as z from 'zod';
import type {Notice} from '../InvoiceGateway';

/** SdI has two notice formats, which differ in two of their root elements. */
const STATUS_BY_ROOT_ELEMENT: Record<string, Notice['status']> = {
  RicevutaConsegna: 'delivered',
  RicevutaImpossibilitaRecapito: 'undelivered',
  NotificaMancataConsegna: 'undelivered',
  RicevutaScarto: 'rejected',
  NotificaScarto: 'rejected',
};

const errorSchema = z.object({Codice: z.string(), Descrizione: z.string().default('')});

const noticeSchema = z.object({
  IdentificativoSdI: z.string(),
  NomeFile: z.string(),
  MessageId: z.string(),
  ListaErrori: z.object({Errore: z.array(errorSchema)}).default({Errore: []}),
});

/** Returns null for a document without a verdict, such as metadata. Throws if it is malformed. */
export function parseNotice(xml: string): Notice | null {
  const parser = new XMLParser({
    removeNSPrefix: true,
    parseTagValue: false,
    isArray: tagName => tagName === 'Errore',
  });
  const document: Record<string, unknown> = parser.parse(xml);
  const match = Object.entries(STATUS_BY_ROOT_ELEMENT).find(([rootName]) => rootName in document);
  if (!match) {
    return null;
  }
  const [rootName, status] = match;
  const root = noticeSchema.parse(document[rootName]);
  return {
    id: `${status}-${root.IdentificativoSdI}-${root.MessageId}`,
    fileName: root.NomeFile,
    status,
    sdiId: root.IdentificativoSdI,
    rejectReasons: root.ListaErrori.Errore.map(error => ({
      code: error.Codice,
      description: error.Descrizione,
    })),
    xml,
  };
}
