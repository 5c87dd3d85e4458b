import type {home as english} from '../en/home';

export const home: typeof english = {
  chooseYear: 'Scegli l’anno',
  add: {
    action: 'Aggiungi',
    income: 'Incasso',
    incomeHint: 'Un pagamento che hai ricevuto',
    expense: 'Spesa',
    expenseHint: 'Qualcosa che hai pagato',
    receipt: 'Fotografa uno scontrino',
    receiptHint: 'Daparte compila la spesa',
  },
  summary: {
    netIncomeSoFar: 'Finora resta a te',
    netIncomeInYear: 'Rimasto a te nel {{year}}',
    afterTax: 'dopo spese, imposte e INPS stimati',
    beforeTax: 'prima delle imposte, che per quell’anno non sono stimate',
    negative: 'i costi superano gli incassi',
    fixedInps: 'i contributi fissi maturano anche senza incassi',
    missingRevenue: 'senza gli incassi prima dell’iscrizione',
    revenue: 'Incassi',
    taxAndInps: 'Imposte e INPS',
    expenses: 'Spese',
  },
  setAside: {
    title: 'Per le tasse',
    remaining: 'Mancano {{amount}}',
    complete: 'In pari',
    ofRequired: 'su {{amount}}',
    nextCovered: 'Il prossimo pagamento è coperto',
    nextShort: 'Servono altri {{amount}} entro il {{date}}',
    nextShortWithAcconti:
      'Servono altri {{amount}} entro il {{date}}, con il primo acconto del prossimo anno',
    overdue: 'Un pagamento è scaduto',
    nothingDue: 'Per ora niente da pagare',
  },
  deadlines: 'Prossime scadenze',
  chart: {
    title: 'Mese per mese',
    column: '{{month}}: incassi {{revenue}}, spese {{expenses}}',
    previousMonth: 'Mese precedente',
    nextMonth: 'Mese successivo',
    openingFigures: 'I dati iniziali contano nel totale dell’anno, ma non nei singoli mesi.',
  },
  empty: {
    title: 'Aggiungi la prima fattura o il primo scontrino',
    message: 'Daparte calcola quanto resta a te e quanto mettere da parte per le tasse.',
    yearTitle: 'Nessun movimento nel {{year}}',
    add: 'Aggiungi incasso o spesa',
    import: 'Importa estratti conto o fatture',
  },
  notices: {
    missingRevenue: {
      title: 'Completa la stima',
      message:
        'Aggiungi quanto hai incassato nel {{years}}. Fino ad allora la cifra da mettere da parte può essere troppo bassa.',
      yearSeparator: ' e nel ',
      action: 'Aggiungi i dati iniziali',
    },
    missingVat: {
      title: 'Aggiungi i dati IVA',
      message:
        'Senza l’IVA precedente all’iscrizione può mancare una scadenza. Se non ne avevi, scrivi\u00a00.',
      action: 'Aggiungi i dati iniziali',
    },
    assumedPayments: {
      title: 'Consideriamo pagate le scadenze passate',
      message:
        'Dai nuovi dati risultano imposte scadute prima della tua iscrizione. Controlla di averle pagate, altrimenti l’obiettivo è troppo basso.',
      action: 'Controlla le scadenze passate',
    },
    unpaidBeforeSetup: {
      title: 'Le hai già pagate?',
      message:
        'Alcune scadenze precedenti alla tua iscrizione a Daparte risultano non pagate. Se le hai pagate, spuntale e usciranno dall’obiettivo.',
      action: 'Controlla le scadenze passate',
    },
    assumptions: {
      title: 'Conferma i versamenti del {{year}}',
      subtitle_one: '{{count}} importo è ipotizzato',
      subtitle_other: '{{count}} importi sono ipotizzati',
      message:
        'Hai lasciato vuoti questi importi, quindi Daparte ipotizza che l’anno prima del {{year}} sia andato allo stesso modo. Trovi quelli reali nelle ricevute F24 o dal commercialista.',
      inpsPaidCents: 'INPS versato nel {{year}}',
      taxAccontiPaidCents: 'Acconti d’imposta versati per il {{year}}',
      inpsAccontiPaidCents: 'Acconti INPS versati per il {{year}}',
      confirm: 'Sono corretti',
      change: 'Inserisci gli importi reali',
      confirmed: 'Importi confermati',
    },
    provisional: 'Le aliquote del {{year}} sono provvisorie: le stime usano le ultime ufficiali.',
  },
};
