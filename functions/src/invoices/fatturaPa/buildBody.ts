import {BOLLO_CENTS, RIVALSA_RATE, sumFees} from '../../../../domain/invoices/calculateTotals';
import type {VatSummary} from '../../../../domain/invoices/invoice';
import {toLatinText} from '../../../../domain/invoices/latinText';
import {getLegalReference, listRegimeStatements} from '../../../../domain/invoices/legalWording';
import {
  listResolvedLines,
  type ResolvedInvoice,
  type ResolvedLine,
} from '../../../../domain/invoices/resolveInvoice';
import {QUANTITY_DECIMAL_COUNT} from '../../../../domain/invoices/validLine';
import {getBolloTreatment, isReverseCharge, NATURA} from '../../../../domain/invoices/vatTreatment';
import {
  DEFAULT_WITHHOLDING_TYPE,
  findWithholdingType,
} from '../../../../domain/invoices/withholding';
import {formatPlainAmount} from '../../../../domain/money/formatAmount';

const DOCUMENT_TYPES = {invoice: 'TD01', creditNote: 'TD04'};
const INDIVIDUAL_WITHHOLDING = 'RT01';
const INPS_FUND = 'TC22';
const VAT_DUE_IMMEDIATELY = 'I';
const PAYMENT_IN_FULL = 'TP02';
const BANK_TRANSFER = 'MP05';

/** `Causale` holds 200 characters and repeats. This splits at a space where there is one. */
const CAUSALE_PATTERN = /\S.{0,199}(?= |$)|\S{200}/g;

function formatCents(amountCents: number): string {
  return formatPlainAmount(amountCents, 'en');
}

function formatRate(rate: number): string {
  return (rate * 100).toFixed(2);
}

function getWithholdingFlag({totals}: ResolvedInvoice, natura: string | null) {
  return totals.withholdingCents > 0 && natura !== NATURA.disbursement ? 'SI' : undefined;
}

function buildWithholding({totals, withholdingRate}: ResolvedInvoice) {
  const {paymentCode} = findWithholdingType(withholdingRate) ?? DEFAULT_WITHHOLDING_TYPE;
  return {
    TipoRitenuta: INDIVIDUAL_WITHHOLDING,
    ImportoRitenuta: formatCents(totals.withholdingCents),
    AliquotaRitenuta: formatRate(withholdingRate ?? 0),
    CausalePagamento: paymentCode,
  };
}

function buildRivalsa(invoice: ResolvedInvoice, summary: VatSummary) {
  return {
    TipoCassa: INPS_FUND,
    AlCassa: formatRate(RIVALSA_RATE),
    ImportoContributoCassa: formatCents(summary.rivalsaCents),
    ImponibileCassa: formatCents(sumFees(invoice.totals.lines, summary)),
    AliquotaIVA: formatRate(summary.vatRate),
    Ritenuta: getWithholdingFlag(invoice, summary.natura),
    Natura: summary.natura ?? undefined,
  };
}

function buildDocumentData(invoice: ResolvedInvoice) {
  const {totals} = invoice;
  const noteParts = toLatinText(invoice.note).match(CAUSALE_PATTERN) ?? [];
  return {
    TipoDocumento: DOCUMENT_TYPES[invoice.type],
    Divisa: 'EUR',
    Data: invoice.date,
    Numero: invoice.number,
    DatiRitenuta: totals.withholdingCents > 0 ? buildWithholding(invoice) : undefined,
    DatiBollo: totals.hasBollo
      ? {BolloVirtuale: 'SI', ImportoBollo: formatCents(BOLLO_CENTS)}
      : undefined,
    DatiCassaPrevidenziale: totals.vatSummaries
      .filter(summary => summary.rivalsaCents !== 0)
      .map(summary => buildRivalsa(invoice, summary)),
    ImportoTotaleDocumento: formatCents(totals.totalCents),
    Causale: [...listRegimeStatements(invoice), ...noteParts],
  };
}

function listLinesWithBollo(invoice: ResolvedInvoice): ResolvedLine[] {
  const lines = listResolvedLines(invoice);
  const bolloLine = {
    ...getBolloTreatment(invoice.issuer.regime),
    description: 'Imposta di bollo',
    qty: 1,
    unitCents: BOLLO_CENTS,
    totalCents: BOLLO_CENTS,
  };
  return invoice.totals.rechargedBolloCents > 0 ? [...lines, bolloLine] : lines;
}

function buildLine(invoice: ResolvedInvoice, line: ResolvedLine, index: number) {
  return {
    NumeroLinea: index + 1,
    Descrizione: toLatinText(line.description),
    Quantita: line.qty.toFixed(QUANTITY_DECIMAL_COUNT).replace(/0{1,2}$/, ''),
    PrezzoUnitario: formatCents(line.unitCents),
    PrezzoTotale: formatCents(line.totalCents),
    AliquotaIVA: formatRate(line.vatRate),
    Ritenuta: getWithholdingFlag(invoice, line.natura),
    Natura: line.natura ?? undefined,
    AltriDatiGestionali: isReverseCharge(line.natura, invoice.client)
      ? {TipoDato: 'INVCONT'}
      : undefined,
  };
}

function buildSummary(invoice: ResolvedInvoice, summary: VatSummary) {
  return {
    AliquotaIVA: formatRate(summary.vatRate),
    Natura: summary.natura ?? undefined,
    ImponibileImporto: formatCents(summary.taxableCents),
    Imposta: formatCents(summary.vatCents),
    EsigibilitaIVA: summary.vatRate > 0 ? VAT_DUE_IMMEDIATELY : undefined,
    RiferimentoNormativo: getLegalReference(invoice, summary.natura) ?? undefined,
  };
}

function buildPayment({dueDate, totals, issuer}: ResolvedInvoice) {
  return {
    CondizioniPagamento: PAYMENT_IN_FULL,
    DettaglioPagamento: {
      ModalitaPagamento: BANK_TRANSFER,
      DataScadenzaPagamento: dueDate ?? undefined,
      ImportoPagamento: formatCents(totals.payableCents),
      IBAN: issuer.iban,
    },
  };
}

export function buildBody(invoice: ResolvedInvoice) {
  const {creditedInvoice, totals} = invoice;
  return {
    DatiGenerali: {
      DatiGeneraliDocumento: buildDocumentData(invoice),
      DatiFattureCollegate: creditedInvoice
        ? {IdDocumento: creditedInvoice.number, Data: creditedInvoice.date}
        : undefined,
    },
    DatiBeniServizi: {
      DettaglioLinee: listLinesWithBollo(invoice).map((line, index) =>
        buildLine(invoice, line, index),
      ),
      DatiRiepilogo: totals.vatSummaries.map(summary => buildSummary(invoice, summary)),
    },
    DatiPagamento: invoice.type === 'invoice' ? buildPayment(invoice) : undefined,
  };
}
