// Every name and pattern here applies to the output of `normalizeText`.

/** Column titles per role, without their currency or "UTC". An earlier title takes precedence. */
export const COLUMN_TITLES = {
  date: [
    'data contabile',
    'data registrazione',
    'data contabilizzazione',
    'data di completamento',
    'data di regolamento',
    'booking date',
    'completed date',
    'date completed',
    'settlement date',
    'finished on',
    'date de la valeur',
    'data operazione',
    'data movimento',
    'transaction date',
    'data',
    'date',
    'datum',
    'data valuta',
    'value date',
  ],
  amount: [
    'importo',
    'importo in',
    'amount',
    'betrag',
    'montant',
    'total amount incl vat',
    'importo totale iva incl',
    'montant total ttc',
    'source amount after fees',
  ],
  credit: ['accrediti', 'accredito', 'entrate', 'entrata', 'avere', 'credit', 'money in'],
  debit: ['addebiti', 'addebito', 'uscite', 'uscita', 'dare', 'debit', 'money out'],
  fee: ['fee', 'costo', 'source fee amount'],
  direction: ['direction', 'segno', 'dare avere', 'd a', 'transaction type', 'tipo', 'type'],
  currency: [
    'currency',
    'payment currency',
    'source currency',
    'divisa',
    'moneta',
    'devise',
    'valuta',
  ],
  status: ['stato', 'state', 'status', 'statut', 'contabilizzazione'],
  counterparty: [
    'controparte',
    'nome della controparte',
    'counterparty name',
    'nom de la contrepartie',
    'partner name',
    'merchant',
    'nome',
    'beneficiario',
    'payee',
    'empfanger',
  ],
  payer: ['payer name', 'payer', 'source name', 'ordinante'],
  payee: ['payee name', 'target name'],
  description: [
    'operazione',
    'descrizione',
    'descrizione operazione',
    'descrizione operazioni',
    'description',
    'descrizione estesa',
    'descrizione completa',
    'dettagli',
    'causale',
    'riferimento',
    'riferimento pagamento',
    'payment reference',
    'reference',
    'verwendungszweck',
  ],
};

export type ColumnRole = keyof typeof COLUMN_TITLES;

export const CREDIT_DIRECTION_PATTERN = /^(in|credit|income|entrat[ae]|accredito|avere|a|c)$/;
export const DEBIT_DIRECTION_PATTERN = /^(out|debit|expense|uscit[ae]|spesa|addebito|dare|d)$/;

export const BOOKED_STATUS_PATTERN =
  /^(|completed|settled|booked|executed?|si|(completat|contabilizzat|eseguit)[oa])$/;

/** The title above a table of pending rows. */
export const PENDING_TITLE_PATTERN =
  /^(operazioni|movimenti) (non contabilizzat[ei]|da contabilizzare)$|^pending transactions$/;

/** Matches a whole description, because "saldo finale fattura 12" describes a real payment. */
export const BALANCE_DESCRIPTION_PATTERN =
  /^(saldo( contabile| disponibile| iniziale| finale| liquido| al)+( del| periodo| conto| corrente| al| in| euro?)*|(opening|closing) balance)[\d ]*$/;

/** Identifies a summary among rows that lack a date or an amount. */
export const SUMMARY_PATTERN = /\b(saldo|totale|totali|total|balance)\b/;

/** A preamble row that may state the account's currency. */
export const CURRENCY_LABEL_PATTERN = /\b(divisa|valuta|currency|saldo|balance|conto in)\b/;

/** The transaction type of a card refund, whose description may be the merchant's name alone. */
export const REFUND_TYPE_PATTERN = /^((card )?refund|rimborso( su| della)?( carta)?)$/;
