import type {Locale} from '../../locale';

const ENGLISH_LABELS = {
  invoice: 'Invoice',
  creditNote: 'Credit note',
  draft: 'Draft',
  date: 'Date',
  dueDate: 'Due date',
  creditedInvoice: 'Corrects invoice',
  issuer: 'From',
  client: 'Billed to',
  taxNumber: 'Tax number',
  description: 'Description',
  quantity: 'Qty',
  unitPrice: 'Price',
  amount: 'Amount',
  subtotal: 'Subtotal',
  vatBase: 'on',
  total: 'Total',
  amountDue: 'Amount due',
  amountCredited: 'Amount credited',
  payment: 'Pay by bank transfer',
  accountHolder: 'Account holder',
  note: 'Note',
  reverseChargeNote: 'Reverse charge: the customer accounts for VAT.',
  copyFooter:
    'Courtesy copy. The original is the electronic file sent to the Sistema di Interscambio.',
  originalLocation: 'It is available in your account on the Agenzia delle Entrate’s website.',
  draftFooter: 'Preview. This document has not been issued and has no tax validity.',
};

const ITALIAN_LABELS: typeof ENGLISH_LABELS = {
  invoice: 'Fattura',
  creditNote: 'Nota di credito',
  draft: 'Bozza',
  date: 'Data',
  dueDate: 'Scadenza',
  creditedInvoice: 'Rettifica la fattura',
  issuer: 'Emessa da',
  client: 'Cliente',
  taxNumber: 'Identificativo fiscale',
  description: 'Descrizione',
  quantity: 'Q.tà',
  unitPrice: 'Prezzo',
  amount: 'Importo',
  subtotal: 'Subtotale',
  vatBase: 'su',
  total: 'Totale',
  amountDue: 'Netto a pagare',
  amountCredited: 'Importo a credito',
  payment: 'Pagamento con bonifico',
  accountHolder: 'Intestatario',
  note: 'Nota',
  reverseChargeNote: 'L’IVA è assolta dal committente.',
  copyFooter:
    'Copia di cortesia. L’originale è il file elettronico trasmesso al Sistema di Interscambio.',
  originalLocation: 'È disponibile nella tua area riservata del sito dell’Agenzia delle Entrate.',
  draftFooter: 'Anteprima. Il documento non è stato emesso e non ha valore fiscale.',
};

export const DOCUMENT_LABELS: Record<Locale, typeof ENGLISH_LABELS> = {
  en: ENGLISH_LABELS,
  it: ITALIAN_LABELS,
};
