import {findKeyword} from './keywords';

export type LabelKind =
  | 'grandTotal'
  | 'total'
  | 'paid'
  | 'price'
  | 'subtotal'
  | 'cash'
  | 'card'
  | 'uncollected'
  | 'change'
  | 'ignored';

const LABELS: [LabelKind, string[]][] = [
  ['grandTotal', ['TOTALE COMPLESSIVO', 'TOT COMPLESSIVO', 'COMPLESSIVO', 'TOTALE DOCUMENTO']],
  ['grandTotal', ['TOTALE FATTURA', 'TOTALE DA PAGARE', 'TOTALE DOVUTO', 'TOTALE SCONTRINO']],
  ['grandTotal', ['TOTALE RICEVUTA', 'IMPORTO TOTALE', 'GESAMTBETRAG', 'GESAMTSUMME']],
  ['total', ['TOTALE', 'TOTALE EURO', 'TOTALE CONTO', 'TOTALE CORSA', 'TOTALE SPESA']],
  ['total', ['TOTALE BIGLIETTO', 'TOTALE ORDINE', 'PREZZO TOTALE', 'NETTO A PAGARE', 'DA PAGARE']],
  ['total', ['DOVUTO', 'IMPORTO DOVUTO', 'SUMME', 'GESAMT', 'ZU ZAHLEN', 'GRAND TOTAL']],
  ['total', ['TOTALE EROGATO', 'RECHNUNGSBETRAG', 'TOTAL TTC']],
  ['paid', ['IMPORTO PAGATO', 'TOTALE PAGATO', 'PAGATO', 'BEZAHLTER BETRAG', 'AMOUNT PAID']],
  ['paid', ['ADDEBITATO', 'IMPORTO ADDEBITATO']],
  ['price', ['TOT', 'IMPORTO', 'IMPORTO EURO', 'IMPORTO CORSA', 'IMPORTO EROGATO', 'EROGATO']],
  ['price', ['IMP EUR', 'CORRISPETTIVO', 'PREZZO', 'PEDAGGIO', 'BETRAG', 'PREIS', 'AMOUNT']],
  ['subtotal', ['SUBTOTALE', 'SUBTOT', 'TOTALE PARZIALE', 'ZWISCHENSUMME']],
  ['cash', ['PAGAMENTO CONTANTE', 'PAG CONTANTE', 'CONTANTE', 'CONTANTI', 'BARZAHLUNG', 'CASH']],
  ['cash', ['INSERITO', 'INTRODOTTO', 'VERSATO', 'GEGEBEN']],
  ['card', ['PAGAMENTO ELETTRONICO', 'PAG ELETTRONICO', 'CARTA DI CREDITO', 'CARTA', 'BANCOMAT']],
  ['card', ['POS', 'VISA', 'MASTERCARD', 'ELEKTRONISCHE ZAHLUNG', 'KARTENZAHLUNG']],
  ['uncollected', ['NON RISCOSSO', 'SCONTO A PAGARE', 'TICKET', 'BUONI PASTO']],
  ['change', ['RESTO', 'RESTGELD', 'RUCKGELD', 'ZURUCK', 'CHANGE']],
  ['ignored', ['DI CUI IVA', 'IVA', 'TOTALE IVA', 'IMPORTO IVA', 'IMPOSTA', 'TOTALE IMPOSTA']],
  ['ignored', ['IMPONIBILE', 'TOTALE IMPONIBILE', 'TOTALE SCONTO', 'TOTALE SCONTI', 'TOTALE LIRE']],
  ['ignored', ['A TESTA', 'DESCRIZIONE', 'BESCHREIBUNG', 'DAVON MWST', 'MWST']],
];

const KIND_BY_KEYWORD = new Map(
  LABELS.flatMap(([kind, keywords]) => keywords.map(keyword => [keyword, kind] as const)),
);
const KEYWORDS = [...KIND_BY_KEYWORD.keys()];

/** The model has no `€`, and reads it as a lone E or C. */
const EURO_PATTERN = /\(?\b(?:IN )?(?:EURO?|[EC])\b\)?/gi;
const VAT_INCLUDED_PATTERN = /IVA ?(?:INCL|COMPR)\w*|INKL\W*MWST/gi;

/** `segments` are the separately printed parts of a label, such as its two languages. */
export function classifyLabel(segments: readonly string[]): LabelKind | null {
  for (const text of [segments.join(' '), ...segments]) {
    const bareText = text.replace(VAT_INCLUDED_PATTERN, '').replace(EURO_PATTERN, '');
    // With its `EURO`, a label is longer and therefore tolerates more misread letters.
    const keyword = findKeyword(bareText, KEYWORDS) ?? findKeyword(text, KEYWORDS);
    if (keyword) {
      return KIND_BY_KEYWORD.get(keyword) ?? null;
    }
  }
  return null;
}
