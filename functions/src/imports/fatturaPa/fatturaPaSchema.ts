// The FatturaPA elements that an import reads. It accepts files that the official XSD would
// refuse, provided that their figures are unambiguous.
import * as z from 'zod';
import {MAX_LINE_COUNT} from '../../../../domain/invoices/invoice';
import {roundHalfUp} from '../../../../domain/money/cents';
import {dateSchema, rateSchema, signedCentsSchema} from '../../../../domain/records/fieldSchemas';

export const REPEATED_ELEMENTS = new Set([
  'FatturaElettronicaBody',
  'DatiRitenuta',
  'DatiFattureCollegate',
  'DettaglioLinee',
  'DatiRiepilogo',
  'DatiPagamento',
  'DettaglioPagamento',
]);

const decimalSchema = z
  .string()
  .regex(/^[-+]?\d+(\.\d+)?$/)
  .transform(Number);
const amountSchema = decimalSchema
  .transform(amount => roundHalfUp(amount * 100))
  .pipe(signedCentsSchema);
const percentSchema = decimalSchema
  .transform(percent => roundHalfUp(percent * 100) / 10_000)
  .pipe(rateSchema);
/** The XSD allows no name or address part above 80 characters, and no PEC above 256. */
const optionalTextSchema = z.string().max(80).default('');
const pecSchema = z.string().max(256).default('');
const codeSchema = z.string().max(80).toUpperCase();
/** An xs:date may end with a time zone. */
const xmlDateSchema = z
  .string()
  .transform(text => text.slice(0, 10))
  .pipe(dateSchema);

const partySchema = z.object({
  DatiAnagrafici: z.object({
    IdFiscaleIVA: z.object({IdPaese: codeSchema, IdCodice: codeSchema}).optional(),
    CodiceFiscale: codeSchema.default(''),
    Anagrafica: z.object({
      Denominazione: optionalTextSchema,
      Nome: optionalTextSchema,
      Cognome: optionalTextSchema,
    }),
  }),
  Sede: z
    .object({
      Indirizzo: optionalTextSchema,
      NumeroCivico: optionalTextSchema,
      CAP: optionalTextSchema,
      Comune: optionalTextSchema,
      Provincia: optionalTextSchema,
      Nazione: codeSchema.length(2).default('IT'),
    })
    .prefault({}),
});

const generalDataSchema = z.object({
  TipoDocumento: codeSchema.regex(/^TD\d{2}$/),
  Divisa: codeSchema.length(3),
  Data: xmlDateSchema,
  Numero: z.string().min(1).max(20),
  DatiRitenuta: z
    .array(
      z.object({
        TipoRitenuta: codeSchema,
        ImportoRitenuta: amountSchema,
        AliquotaRitenuta: percentSchema,
      }),
    )
    .default([]),
  DatiBollo: z.unknown().optional(),
  ImportoTotaleDocumento: amountSchema.optional(),
});

const lineSchema = z.object({
  Descrizione: z.string().default(''),
  PrezzoTotale: amountSchema,
  AliquotaIVA: percentSchema,
  Natura: optionalTextSchema,
});

const vatSummarySchema = z.object({
  AliquotaIVA: percentSchema,
  Natura: optionalTextSchema,
  ImponibileImporto: amountSchema,
  Imposta: amountSchema,
  EsigibilitaIVA: codeSchema.optional(),
});

const paymentSchema = z.object({
  DettaglioPagamento: z.array(z.object({DataScadenzaPagamento: xmlDateSchema.optional()})),
});

const bodySchema = z.object({
  DatiGenerali: z.object({
    DatiGeneraliDocumento: generalDataSchema,
    DatiFattureCollegate: z.array(z.object({IdDocumento: optionalTextSchema})).default([]),
  }),
  DatiBeniServizi: z.object({
    DettaglioLinee: z.array(lineSchema).default([]),
    DatiRiepilogo: z.array(vatSummarySchema).max(MAX_LINE_COUNT),
  }),
  DatiPagamento: z.array(paymentSchema).default([]),
});

export const fatturaPaSchema = z.object({
  FatturaElettronicaHeader: z.object({
    DatiTrasmissione: z
      .object({CodiceDestinatario: optionalTextSchema, PECDestinatario: pecSchema})
      .prefault({}),
    CedentePrestatore: partySchema,
    CessionarioCommittente: partySchema,
  }),
  FatturaElettronicaBody: z.array(bodySchema),
});

export type XmlHeader = z.output<typeof fatturaPaSchema>['FatturaElettronicaHeader'];
export type XmlParty = z.output<typeof partySchema>;
export type XmlBody = z.output<typeof bodySchema>;
