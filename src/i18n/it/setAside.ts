import type {setAside as english} from '../en/setAside';

export const setAside: typeof english = {
  header: {
    target: 'Ancora da accantonare',
    progress: '{{balance}} su {{required}}',
    pending: '{{amount}} da confermare',
    ring: 'Quota messa da parte',
  },
  logTransfer: 'Registra',
  automatic: 'Automatico',
  empty: {
    title: 'Ancora niente da mettere da parte',
    message: 'Aggiungi un incasso per vedere quanto va in imposte e INPS.',
    action: 'Aggiungi un incasso',
  },
  saving: {
    title: '{{amount}} al mese coprono ogni scadenza',
    covered: 'Ogni scadenza è coperta',
    progressLabel: 'Da parte questo mese',
    progress: '{{saved}} in {{month}}, mancano {{remaining}}',
    complete: '{{saved}} da parte in {{month}}: sei in pari',
    column: '{{title}}, {{date}}: {{amount}}, copertura {{percent}}%',
    legendCovered: 'Da parte',
    legendUncovered: 'Da coprire',
  },
  nextYear: {
    title: 'Nell’obiettivo dal 1° gennaio',
    accontiHint: 'Già nella quota mensile',
    noAccontiHint: 'Crescono con gli incassi',
    unsavedHint: 'Non ancora nella quota mensile',
  },
  limits: {
    title: 'Limite forfettario',
    ofLimit: 'su {{amount}}',
    remaining: 'Restano {{amount}}',
    exceeded: 'Superato',
    explain: 'Che cosa succede oltre?',
    sheetTitle: 'I due limiti',
    above: 'Oltre {{amount}}',
    limit:
      'Resti nel regime forfettario per il {{year}} e passi al regime ordinario dal 1° gennaio.',
    exitLimit:
      'Il regime forfettario cessa subito. Tutto l’anno è tassato con l’IRPEF, e applichi l’IVA dalla fattura che supera il limite.',
    basis:
      'Per entrambi i limiti contano gli incassi dell’anno, prima del coefficiente e delle spese.',
    proRated_one:
      'Nel primo anno il limite più basso è ragguagliato a {{count}} giorno di attività.',
    proRated_other:
      'Nel primo anno il limite più basso è ragguagliato ai tuoi {{count}} giorni di attività.',
  },
  regime: {
    aboveLimit: {
      title: 'Regime ordinario dal {{nextYear}}',
      message: 'Con incassi oltre {{limit}} nel {{year}}, il regime forfettario cessa a fine anno.',
    },
    aboveExitLimit: {
      title: 'Il {{year}} è stimato con l’IRPEF',
      message:
        'Con incassi oltre {{exitLimit}} il regime forfettario cessa subito, per tutto l’anno. Chiedi dell’IVA a un commercialista prima della prossima fattura.',
    },
    priorYearAboveLimit: {
      title: 'Il {{year}} è stimato con l’IRPEF',
      message: 'Gli incassi del {{priorYear}} hanno superato il limite del regime forfettario.',
    },
    confirm: 'Conferma il tuo regime',
  },
  vat: {
    title: 'IVA per trimestre',
    quarter: '{{quarter}}° trimestre {{year}}',
    states: {
      paid: 'Versata',
      due: 'Scadenza: {{date}}',
      overdue: 'Scaduta: {{date}}',
      running: 'Finora · scadenza: {{date}}',
      creditCarried: '{{amount}} di credito passano al trimestre dopo',
      debitCarried: '{{amount}} passano al trimestre dopo',
      nothingDue: 'Niente da versare',
    },
  },
  reverseCharge:
    'L’obiettivo include {{amount}} di IVA in reverse charge. Per gli adempimenti serve un commercialista.',
  credits: {
    title: 'Crediti da recuperare',
    message:
      'Hai versato più del dovuto, e i prossimi F24 non possono usare questa parte. Un commercialista può recuperarla per te.',
    action: 'Segna come recuperato',
    claimed: 'Credito segnato come recuperato',
  },
  history: {
    title: 'Storico',
    screenTitle: 'Storico accantonamenti',
    showAll: 'Vedi tutto',
    emptyTitle: 'Ancora nessun accantonamento',
    emptyMessage: 'Quando sposti denaro nei risparmi per le tasse, registralo qui.',
    kinds: {
      opening: 'Da parte all’inizio',
      transfer: 'Accantonamento',
      automatic: 'Bonifico automatico',
      withdrawal: 'Prelievo',
      taxPayment: 'Tasse pagate',
    },
  },
  form: {
    titles: {
      new: 'Registra un trasferimento',
      opening: 'Da parte all’inizio',
      transfer: 'Modifica accantonamento',
      withdrawal: 'Modifica prelievo',
    },
    kinds: {transfer: 'Metti da parte', withdrawal: 'Preleva'},
    amount: 'Importo',
    balance: 'Hai {{amount}} da parte.',
    suggestions: 'Importi suggeriti',
    monthSuggestion: 'Questo mese · {{amount}}',
    targetSuggestion: 'Obiettivo · {{amount}}',
    date: 'Data',
    note: 'Nota (facoltativa)',
    hints: {
      opening: 'È quanto avevi già da parte quando hai iniziato a usare Daparte.',
      transfer: 'Qui registri il denaro che hai spostato nei risparmi. Non parte alcun bonifico.',
      withdrawal:
        'Stai pagando un F24? Segna la scadenza come pagata, e l’importo si scala da solo.',
    },
    saved: {
      opening: 'Importo salvato',
      transfer: 'Accantonamento salvato',
      withdrawal: 'Prelievo salvato',
    },
    deleted: 'Eliminato dallo storico',
  },
  whatIf: {
    title: 'E se…',
    subtitle: 'Simula gli incassi del {{year}}',
    amount: 'Incassi totali del {{year}}',
    amountHint: 'Tocca per modificare. Escludi l’IVA.',
    presets: 'Punti di partenza',
    pace: 'Proiezione',
    soFar: 'Finora',
    limit: 'Al limite',
    netIncome: 'Resta a te a fine {{year}}',
    nextYear: 'Che cosa pagheresti nel {{year}}',
    quarterly: 'Quattro rate trimestrali',
    noPayments: 'Non ci sarebbero saldo né acconti da versare.',
    assumptions:
      'La simulazione non prevede altre spese e considera pagate le scadenze di quest’anno. L’IVA è esclusa e non viene salvato nulla.',
  },
};
