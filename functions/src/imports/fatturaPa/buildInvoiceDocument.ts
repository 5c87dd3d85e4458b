import {
  invoiceDocumentSchema,
  MAX_FIELD_LENGTH,
  type DocumentParty,
  type InvoiceDocument,
} from '../../../../domain/imports/invoiceDocument';
import {BOLLO_CENTS} from '../../../../domain/invoices/calculateTotals';
import {MAX_LINE_COUNT} from '../../../../domain/invoices/invoice';
import {multiplyCents, sumCents} from '../../../../domain/money/cents';
import type {XmlBody, XmlHeader, XmlParty} from './fatturaPaSchema';

const CREDIT_NOTE_TYPE = 'TD04';
const SPLIT_PAYMENT_CODE = 'S';
/** The other types are social security contributions, which do not prepay income tax. */
const INCOME_TAX_WITHHOLDING_TYPES = ['RT01', 'RT02'];

function buildParty({DatiAnagrafici, Sede}: XmlParty): DocumentParty {
  const {Denominazione, Nome, Cognome} = DatiAnagrafici.Anagrafica;
  return {
    name: Denominazione || `${Nome} ${Cognome}`.trim(),
    firstName: Nome,
    lastName: Cognome,
    vatCountry: DatiAnagrafici.IdFiscaleIVA?.IdPaese ?? '',
    vatNumber: DatiAnagrafici.IdFiscaleIVA?.IdCodice ?? '',
    codiceFiscale: DatiAnagrafici.CodiceFiscale,
    street: `${Sede.Indirizzo} ${Sede.NumeroCivico}`.trim(),
    postalCode: Sede.CAP,
    city: Sede.Comune,
    province: Sede.Provincia,
    country: Sede.Nazione,
  };
}

function computeTotals({DatiGenerali, DatiBeniServizi: {DatiRiepilogo}}: XmlBody) {
  const {DatiRitenuta, DatiBollo, ImportoTotaleDocumento = 0} = DatiGenerali.DatiGeneraliDocumento;
  const withholdings = DatiRitenuta.filter(({TipoRitenuta}) =>
    INCOME_TAX_WITHHOLDING_TYPES.includes(TipoRitenuta),
  );
  const splitSummaries = DatiRiepilogo.filter(row => row.EsigibilitaIVA === SPLIT_PAYMENT_CODE);
  const taxableCents = Math.abs(sumCents(DatiRiepilogo, row => row.ImponibileImporto));
  const vatCents = Math.abs(sumCents(DatiRiepilogo, row => row.Imposta));
  const withholdingCents = Math.abs(sumCents(withholdings, row => row.ImportoRitenuta));
  const hasBollo = DatiBollo !== undefined;
  // The stated total is optional, and some programs state it net of ritenuta. It only serves to
  // reveal a bollo that was recharged without a line of its own.
  const surplusCents = Math.abs(ImportoTotaleDocumento) - taxableCents - vatCents;
  const hasUnlistedBollo =
    hasBollo && [surplusCents, surplusCents + withholdingCents].includes(BOLLO_CENTS);
  return {
    hasBollo,
    taxableCents,
    vatCents,
    splitPaymentVatCents: Math.abs(sumCents(splitSummaries, row => row.Imposta)),
    withholdingCents,
    withholdingRate: withholdings[0]?.AliquotaRitenuta ?? null,
    totalCents: taxableCents + vatCents + (hasUnlistedBollo ? BOLLO_CENTS : 0),
  };
}

/** `sign` is -1 for a document that states a credit as negative amounts. */
function buildLines({DettaglioLinee, DatiRiepilogo}: XmlBody['DatiBeniServizi'], sign: number) {
  const vatSummaries = DatiRiepilogo.map(row => ({
    vatRate: row.AliquotaIVA,
    natura: row.Natura || null,
    taxableCents: multiplyCents(row.ImponibileImporto, sign),
    vatCents: multiplyCents(row.Imposta, sign),
  }));
  const lines = DettaglioLinee.map(line => ({
    vatRate: line.AliquotaIVA,
    natura: line.Natura || null,
    description: line.Descrizione.slice(0, MAX_FIELD_LENGTH),
    totalCents: multiplyCents(line.PrezzoTotale, sign),
  }));
  const summaryLines = vatSummaries.map(({vatRate, natura, taxableCents}) => ({
    vatRate,
    natura,
    description: 'Riepilogo delle righe',
    totalCents: taxableCents,
  }));
  const hasUsableLines = lines.length > 0 && lines.length <= MAX_LINE_COUNT;
  return {lines: hasUsableLines ? lines : summaryLines, vatSummaries};
}

export function buildInvoiceDocument(header: XmlHeader, body: XmlBody): InvoiceDocument {
  const {DatiGeneraliDocumento: general, DatiFattureCollegate} = body.DatiGenerali;
  const isNegative = sumCents(body.DatiBeniServizi.DatiRiepilogo, row => row.ImponibileImporto) < 0;
  const instalments = body.DatiPagamento.flatMap(payment => payment.DettaglioPagamento);
  return invoiceDocumentSchema.parse({
    type: general.TipoDocumento,
    isCreditNote: general.TipoDocumento === CREDIT_NOTE_TYPE || isNegative,
    number: general.Numero,
    date: general.Data,
    dueDate: instalments.at(-1)?.DataScadenzaPagamento ?? null,
    relatedNumber: DatiFattureCollegate[0]?.IdDocumento ?? '',
    currency: general.Divisa,
    supplier: buildParty(header.CedentePrestatore),
    customer: buildParty(header.CessionarioCommittente),
    sdiCode: header.DatiTrasmissione.CodiceDestinatario,
    pec: header.DatiTrasmissione.PECDestinatario,
    ...buildLines(body.DatiBeniServizi, isNegative ? -1 : 1),
    ...computeTotals(body),
  } satisfies InvoiceDocument);
}
