import type {imports as english} from '../en/imports';

export const imports: typeof english = {
  title: 'Importa',
  counts: {
    files: '{{count}} file',
    transactions_one: '{{count}} movimento',
    transactions_other: '{{count}} movimenti',
    invoices_one: '{{count}} fattura',
    invoices_other: '{{count}} fatture',
  },
  start: {
    title: 'Parti dai tuoi numeri',
    subtitle: 'Controlli tutto prima di salvare, e puoi annullare anche dopo.',
    action: 'Scegli i file',
    limits: 'Fino a 10 MB, 20.000 righe o 2.000 file alla volta.',
    offline: 'Sei offline. Collegati per importare o annullare un’importazione.',
    whereToFind: 'Dove si scaricano',
  },
  sources: {
    statements: {
      title: 'Estratti conto',
      formats: 'CSV o XLSX, di ogni banca',
      steps: [
        'Apri l’app o il sito della banca e vai ai movimenti del conto.',
        'Scegli il periodo. Dal 1° gennaio dell’anno scorso la stima è più precisa.',
        'Esporta in CSV o Excel, non in PDF, e salva il file sul telefono.',
      ],
      tip: 'I periodi possono sovrapporsi: Daparte riconosce ciò che hai già.',
    },
    invoices: {
      title: 'Fatture elettroniche',
      formats: 'XML, P7M o uno ZIP',
      steps: [
        'Accedi a “Fatture e Corrispettivi” sul sito dell’Agenzia delle Entrate.',
        'In “Consultazione” apri le fatture emesse o ricevute.',
        'Scarica i file e salvali sul telefono. Lo ZIP va bene così com’è.',
      ],
      tip: 'Puoi avere gli stessi file dal tuo programma di fatturazione o dal commercialista.',
    },
  },
  history: {
    title: 'Importazioni precedenti',
    updatesOnly: 'Solo aggiornamenti',
    reverted: 'Annullata',
    unfinished: 'Non completata',
    unfinishedHint: 'Potrebbe essere salvata solo in parte. Annullala e importa di nuovo.',
    undoLabel: 'Annulla {{name}}',
    undoTitle: 'Annullare l’importazione?',
    undoMessage:
      'Tutto ciò che ha aggiunto viene eliminato, anche se poi l’hai modificato. Ciò che ha cambiato torna com’era.',
    undoAction: 'Annulla l’importazione',
    keepAction: 'Mantieni',
    undone: 'Importazione annullata',
  },
  progress: {
    reading: {title: 'Lettura dei file', message: 'Per ora non viene salvato nulla.'},
    saving: {
      title: 'Salvataggio in corso',
      message: 'Con molti dati può servire un minuto. Tieni aperta l’app.',
    },
  },
  otherFiles: 'Scegli altri file',
  question: {
    skipFile: 'Tralascia questo file',
    source: '{{fileName}}, riga {{rowNumber}}',
    unreadable: 'La riga verrebbe saltata',
    dateOrder: {
      title: 'Che data è?',
      subtitle: 'La risposta vale per tutte le date del file.',
      dayFirst: 'Prima il giorno, come in Italia',
      monthFirst: 'Prima il mese, come negli USA',
    },
    decimalSeparator: {
      title: 'Che importo è?',
      subtitle: 'La risposta vale per tutti gli importi del file.',
      comma: 'I centesimi seguono la virgola',
      point: 'I centesimi seguono il punto',
    },
  },
  columns: {
    title: 'Abbina le colonne',
    subtitle: 'Daparte non conosce il formato di {{fileName}}.',
    name: 'Colonna {{number}}',
    none: 'Nessuna',
    amountLayout: 'Entrate e uscite',
    layouts: {signed: 'In una colonna', separate: 'In due colonne'},
    roles: {
      date: 'Data',
      amount: 'Importo, negativo per le uscite',
      credit: 'Entrate',
      debit: 'Uscite',
      description: 'Descrizione (facoltativa)',
      counterparty: 'Controparte (facoltativa)',
      currency: 'Valuta, se non è tutto in euro',
    },
  },
  paidDate: {
    title: 'Quando hai incassato?',
    subtitle:
      'Conta l’anno dell’incasso. Abbiamo usato le scadenze: tocca una fattura per correggerla.',
    changeAll: 'Cambia tutte',
    hint: 'Non ricordi? Importa poi l’estratto conto: correggerà queste date.',
    notInStatement:
      'Non abbiamo trovato questi incassi nell’estratto conto. Se uno c’è, con altro nome o importo, scegli “Non ancora pagata” per contarlo una volta sola.',
    action: 'Conferma le date',
    label: 'Data del pagamento',
    paid: 'Pagata: {{date}}',
    settled: 'Regolata: {{date}}',
    options: {
      dueDate: 'Alla scadenza',
      invoiceDate: 'Alla data della fattura',
      otherDate: 'In un altro giorno',
      unpaid: 'Non ancora pagata',
    },
  },
  review: {
    title: 'Controlla',
    action_one: 'Importa {{count}} voce',
    action_other: 'Importa {{count}} voci',
    search: 'Cerca tra le voci',
    filters: {all: 'Tutte', income: 'Incassi', expense: 'Spese', suggested: 'Da vedere'},
    noResults: 'Nessuna voce',
    noResultsMessage: 'Prova un altro filtro o altre parole.',
    openingReplaced:
      '{{amount}} di questi incassi fanno già parte dei totali che hai indicato all’inizio: contano una volta sola.',
    failedFiles_one: '{{count}} file non leggibile',
    failedFiles_other: '{{count}} file non leggibili',
    skipped_one: '{{count}} voce saltata',
    skipped_other: '{{count}} voci saltate',
    seeWhy: 'Scopri perché',
    select: 'Seleziona',
    selected_one: '{{count}} voce',
    selected_other: '{{count}} voci',
    selectAll: 'Seleziona tutte',
    selectNone: 'Deseleziona',
  },
  summary: {
    targetAfter: 'Dovrai mettere da parte',
    target: 'Ancora da accantonare',
    change: 'Stima · {{amount}} con questi dati',
    unchanged: 'Stima · invariata con questi dati',
    income: 'Incassi',
    expenses: 'Spese',
  },
  item: {
    row: 'Movimento bancario',
    invoice: 'Fattura {{number}}',
    creditNote: 'Nota di credito {{number}}',
    excluded: 'Esclusa',
    excludedAs: 'Esclusa · {{reason}}',
    refund: 'Rimborso',
    refundSwitch: 'Rimborso di un acquisto',
    refundHint: 'Riduce le spese invece di contare come incasso.',
    category: 'Categoria',
    selectSimilar: 'Seleziona tutte con questo nome',
    actionLabel: 'Cosa fare',
    actions: {link: 'Collega', add: 'Includi', addUnlinked: 'Separa', exclude: 'Escludi'},
  },
  suggestions: {
    duplicate: {
      label: 'già presente',
      message: 'Sembra “{{name}}” ({{date}}), che è già nei conti.',
    },
    ownTransfer: {
      label: 'giroconto',
      message: 'Sembra un trasferimento tra i tuoi conti: non è un incasso né una spesa.',
    },
    taxPayment: {
      label: 'F24',
      message:
        'Un F24 non è una spesa. Nessuna scadenza aperta ha questo importo: se serve, segnala come pagata nel Calendario.',
    },
    taxRefund: {
      label: 'rimborso fiscale',
      message: 'Sembra un rimborso di imposte o contributi: non è un incasso né una spesa.',
    },
    paysInvoice: {
      label: 'Salda la fattura {{number}}',
      message:
        'Sembra l’incasso della fattura {{number}}. Se lo colleghi conta una volta sola, alla data della banca.',
    },
    paysInvoicePart: {
      label: 'Paga parte della {{number}}',
      message:
        'Sembra una parte della fattura {{number}}. Se la colleghi conta una volta sola, alla data della banca.',
    },
    paysInvoices: {
      label: 'Paga {{count}} fatture',
      message:
        'Sembra l’incasso delle fatture {{number}}. Se lo colleghi conta una volta sola, alla data della banca.',
    },
    paysDeadline: {
      label: 'Paga una scadenza',
      message:
        'Questo F24 ha l’importo di una scadenza ({{date}}). Se lo colleghi, risulta pagata.',
    },
    correctsDate: {
      label: 'Corregge una data',
      message:
        'Hai già importato questa fattura di {{name}}. Se la colleghi prende la data della banca, senza doppioni.',
    },
    paid: {
      label: 'Pagata: {{date}}',
      message: 'Abbiamo trovato il suo pagamento ({{date}}). Se lo colleghi conta una volta sola.',
    },
    partlyPaid: {
      label: 'Pagata in parte',
      message:
        'Abbiamo trovato un pagamento parziale ({{date}}). Se lo colleghi conta una volta sola e il resto rimane da incassare.',
    },
  },
  rates: {
    title: 'IVA e ritenuta',
    missing: 'Mancano IVA e ritenuta',
    missingTitle_one: '{{count}} incasso senza fattura',
    missingTitle_other: '{{count}} incassi senza fattura',
    missingMessage: 'Indica IVA e ritenuta per avere la stima giusta.',
    message:
      'L’accredito include l’IVA ed è al netto dell’eventuale ritenuta. Con le due aliquote si risale al compenso.',
    action: 'Indica IVA e ritenuta',
    vat: 'IVA',
    withholding: 'Ritenuta d’acconto',
    none: 'Nessuna',
    value: 'IVA {{vat}} · ritenuta {{withholding}}',
    apply_one: 'Applica a {{count}} incasso',
    apply_other: 'Applica a {{count}} incassi',
  },
  omissions: {
    title: 'Voci non importate',
    nothingTitle: 'Niente da importare',
    nothingMessage: 'I tuoi conti non sono cambiati. Ecco perché.',
    reasons: {
      failedFile: 'File non leggibili',
      balance: 'Totali del conto',
      notTransaction: 'Non è un movimento',
      notBooked: 'In attesa o annullati',
      zeroAmount: 'Importo pari a zero',
      invalidDate: 'Data non leggibile',
      invalidAmount: 'Importo non leggibile',
      unknownDirection: 'Non è chiaro se entrata o uscita',
      extraCells: 'Più celle che colonne',
      foreignCurrency: 'Non in euro',
      futureDate: 'Con data futura',
      alreadyRecorded: 'Già in Daparte',
      repeated: 'Doppioni tra questi file',
      otherPartitaIva: 'Di un’altra partita IVA',
      selfInvoice: 'Autofatture e integrazioni',
      numberTaken: 'Numero usato da un’altra fattura',
    },
  },
  success: {
    title: 'Importazione completata',
    transactions: 'Movimenti aggiunti',
    invoices: 'Fatture aggiunte',
    updated: 'Movimenti aggiornati',
    deadlines: 'Scadenze segnate come pagate',
    action: 'Vedi quanto accantonare',
    importMore: 'Importa altro',
  },
};
