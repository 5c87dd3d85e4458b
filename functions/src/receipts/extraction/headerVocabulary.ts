import {findKeyword, matchesKeyword} from './keywords';

const STREET_PATTERN =
  /^\W*(?:[VU][I1]A(?!GG)|[VU]\.|P\.?Z+A|P\.?LE\b|PIAZZA|C\.? ?SO\b|CORSO|LARGO|STRADA|S\.? ?[SP]\.? ?\d|VICOLO|LOC(?:\b|ALITA)|FRAZ|C\.DA|CONTRADA|LUNGOMARE|SEDE\b)|STRASSE|STR\. ?\d/i;
const CONTACT_PATTERN =
  /^\W*(?:TEL(?:\b|EF|\d)|FAX|CELL\b|P(?:ART\w*)?\W*I\W*[VU]\W*A|C\. ?F\b|COD\W*FISC)|WWW|@|\d{5}\W*[A-Z]|\d{6}/i;

/** The table, till or operator. */
const SERVICE_PATTERN = /^\W*(?:TAVOL[O0]|SALA|CASSA|OPERATORE|CAMERIERE|COPERTI) ?(?:[\d:]|N\b)/i;

const DOCUMENT_TITLE_PATTERN = /^\W*(?:RICE[VU]UTA|SCONTRINO|FATTURA)/i;

/** The acquirer, which a card slip prints above the merchant. */
const BANK_PATTERN = /^\W*(?:BANC[AO]\b|CREDITO?\b|CASSA ?(?:DI ?RISPARMIO|RURALE)|RAIFFEISEN)/i;

const GREETING_PATTERN =
  /^(?:CIAO)?\W*(?:BENVENUT[OI]|(?:HERZLICH ?)?WILLKOMMEN|WELCOME) (?:AL?|DA|IN|BEI|IM|TO)\b/i;

const TABLE_HEADING_KEYWORDS = ['DESCRIZIONE', 'BESCHREIBUNG', 'EURO', 'EUR'];

/** Document titles, greetings, and the acquirer's lines on a card slip. */
const BOILERPLATE_KEYWORDS = [
  ...['DOCUMENTO COMMERCIALE', 'DI VENDITA O PRESTAZIONE', 'DOCUMENTO GESTIONALE', 'PRECONTO'],
  ...['NON FISCALE', 'DOCUMENTO NON FISCALE'],
  ...['BIGLIETTO', 'ATTESTATO DI TRANSITO', 'HANDELSDOKUMENT', 'KASSENBON', 'RECHNUNG'],
  ...['BENVENUTI', 'BUONGIORNO', 'GRAZIE', 'ARRIVEDERCI', 'ARRIVEDERCI E GRAZIE', 'WILLKOMMEN'],
  ...['GRAZIE E ARRIVEDERCI', 'COPIA CLIENTE', 'ACQUISTO', 'PAGAMENTO'],
  ...['VENDITA', 'BANCOMAT', 'PAGOBANCOMAT', 'MASTERCARD', 'DEBIT MASTERCARD', 'MAESTRO', 'VISA'],
  ...['VISA DEBIT', 'CONTACTLESS', 'NEXI', 'SUMUP', 'WORLDLINE', 'AXERVE', 'SETEFI', 'NUMIA'],
  ...['INTESA SANPAOLO', 'UNICREDIT', 'BPER BANCA', 'BCC PAY', 'DEBIT', 'CLESS'],
];

/** Words that state the kind of business without naming it. */
const TRADE_KEYWORDS = [
  ...['BAR', 'CAFFE', 'CAFFETTERIA', 'RISTORANTE', 'RIST', 'PIZZERIA', 'TRATTORIA', 'OSTERIA'],
  ...['PASTICCERIA', 'GELATERIA', 'PANIFICIO', 'PANETTERIA', 'ROSTICCERIA', 'ENOTECA', 'BIRRERIA'],
  ...['GASTRONOMIA', 'MACELLERIA', 'SALUMERIA', 'ALIMENTARI', 'SUPERMERCATO', 'MINIMARKET'],
  ...['HOTEL', 'ALBERGO', 'AGRITURISMO', 'FARMACIA', 'PARAFARMACIA', 'TABACCHERIA', 'TABACCHI'],
  ...['CARTOLERIA', 'LIBRERIA', 'EDICOLA', 'FERRAMENTA', 'PARCHEGGIO', 'RESTAURANT', 'GASTHOF'],
  ...['STAZIONE DI SERVIZIO', 'TAVOLA CALDA', 'APOTHEKE'],
  ...['ARTIGIANALE', 'TIPICO', 'GIAPPONESE', 'CINESE'],
];

function splitWords(text: string): string[] {
  return text.match(/[\p{L}\d]{2,}/gu) ?? [];
}

/** True if `text`, or each of its words, is one of `keywords`. */
function consistsOfKeywords(text: string, keywords: readonly string[]): boolean {
  return (
    matchesKeyword(text, keywords) || splitWords(text).every(word => matchesKeyword(word, keywords))
  );
}

export function isAddressOrContact(text: string): boolean {
  return STREET_PATTERN.test(text) || CONTACT_PATTERN.test(text);
}

export function isTableHeading(text: string): boolean {
  return matchesKeyword(text, TABLE_HEADING_KEYWORDS);
}

export function isBoilerplate(text: string): boolean {
  return (
    [SERVICE_PATTERN, DOCUMENT_TITLE_PATTERN, BANK_PATTERN].some(pattern => pattern.test(text)) ||
    text.split('/').every(part => consistsOfKeywords(part, BOILERPLATE_KEYWORDS))
  );
}

export function removeGreeting(text: string): string {
  return text.replace(GREETING_PATTERN, '');
}

export function isTradeDescription(text: string): boolean {
  return consistsOfKeywords(text, TRADE_KEYWORDS);
}

export function correctTradeSpelling(text: string): string {
  return findKeyword(text, TRADE_KEYWORDS) ?? text;
}

export function endsWithTrade(text: string): boolean {
  return matchesKeyword(splitWords(text).at(-1) ?? '', TRADE_KEYWORDS);
}
