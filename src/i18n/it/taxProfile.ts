import type {taxProfile as english} from '../en/taxProfile';

export const taxProfile: typeof english = {
  title: 'Profilo fiscale',
  saved: 'Profilo fiscale aggiornato',
  progress: '{{number}} di {{total}}',
  steps: {
    business: {title: 'La tua partita IVA', subtitle: 'Potrai modificare tutto in seguito.'},
    regime: {
      title: 'Il tuo regime fiscale',
      subtitle: 'Un regime vale sempre per l’intero anno solare.',
    },
    activity: {title: 'Che lavoro fai?', subtitle: 'Scegli l’attività da cui incassi di più.'},
    startupRate: {
      title: 'Hai diritto al {{startupRate}}?',
      subtitle:
        'Per i primi cinque anni una nuova attività paga il {{startupRate}} invece del {{standardRate}}.',
    },
    addizionali: {
      title: 'Imposte locali',
      subtitle: 'La regione e il comune in cui vivi aggiungono una piccola quota all’imposta.',
    },
    pension: {
      title: 'La tua previdenza',
      subtitle: 'I contributi sono obbligatori e spesso pesano più delle imposte.',
    },
    priorYear: {
      title: 'Com’è andato il {{priorYear}}?',
      subtitle:
        'Determina quanto versi nel {{year}}. Inserisci ciò che sai: contano soprattutto gli incassi.',
    },
    priorPayments: {
      title: 'I versamenti del {{priorYear}}',
      subtitle: 'Riducono quanto devi nel {{year}}. Lascia vuoti quelli che non conosci.',
    },
    currentYear: {
      title: 'Il {{year}} finora',
      subtitle: 'I tuoi totali prima di iniziare con Daparte ({{date}}).',
    },
    balanceOnly: {title: 'Hai già dei risparmi?', subtitle: 'Lascia vuoto se parti da zero.'},
    pastDeadlines: {
      title: 'Li hai già versati?',
      subtitle: 'Scadevano prima della tua iscrizione. Solo quelli spuntati risultano pagati.',
    },
  },
  fromYear: {
    label: 'Da quando vale',
    start: 'Dall’inizio',
    startHint: 'Ricalcola tutti gli anni. Usalo per correggere un errore.',
    yearHint: 'Gli anni prima del {{year}} restano come sono.',
  },
  business: {
    partitaIva: 'Partita IVA',
    partitaIvaPlaceholder: '11 cifre',
    startDate: 'Data di inizio attività',
    startDateHint: 'La trovi sul certificato della partita IVA.',
    changedRegime: 'Quest’anno ho cambiato regime',
  },
  regime: {
    label: 'Regime fiscale',
    hint: 'Hai dubbi? Se sei forfettario, lo dice una dicitura sulle tue fatture.',
    forfettario: {
      name: 'Regime forfettario',
      description: 'Un’aliquota unica su una quota fissa degli incassi. Non applichi l’IVA.',
      priorYear: 'Nel {{year}} ero in regime forfettario.',
    },
    ordinario: {
      name: 'Ordinario semplificato',
      description: 'Imposta progressiva su incassi meno spese. Applichi l’IVA.',
      priorYear: 'Nel {{year}} ero in regime ordinario.',
    },
  },
  activity: {
    label: 'Professione o codice ATECO',
    search: 'Cerca o scrivi un codice',
    code: 'ATECO {{code}}',
    useCode: 'Usa il codice {{code}}',
    showAll: 'Mostra tutte ({{total}})',
    unlisted: 'Altra attività',
    unlistedHint: 'Scegli tu i dettagli',
    change: 'Cambia',
    noMatchTitle: 'Non è nell’elenco',
    noMatch:
      'Scrivi il codice ATECO del certificato di partita IVA, ad esempio 62.10.00. Avvocati, medici, architetti e altri iscritti a una cassa professionale non sono gestiti.',
  },
  coefficient: {
    label: 'Coefficiente di redditività',
    hint: 'La quota degli incassi che viene tassata. La legge la fissa per attività.',
    ambiguousHint:
      'La quota degli incassi che viene tassata. Questo codice ne ha più di una: scegli quella dell’ultima dichiarazione o la più vicina al tuo lavoro.',
    groups: {
      trade: 'Negozi, ingrosso, alimentari, ristorazione, alloggio',
      streetTrade: 'Commercio ambulante non alimentare',
      agents: 'Agenti e intermediari del commercio',
      other: 'Software, artigianato, arte e tutte le altre attività',
      professional: 'Servizi professionali, tecnici, sanitari, di istruzione e finanziari',
      construction: 'Costruzioni e attività immobiliari',
    },
  },
  split: {
    label: 'Come sono divisi i tuoi acconti?',
    hint: 'Anticipi l’imposta di ogni anno in due rate. Il totale non cambia.',
    standard: {label: '40% a giugno, 60% a novembre', description: 'La ripartizione standard.'},
    isa: {
      label: '50% a giugno, 50% a novembre',
      description: 'Per le attività con un ISA, come quasi tutte le più comuni.',
    },
  },
  startupRate: {
    conditions: {
      noRecentActivity: 'Non hai lavorato in proprio nei tre anni prima di iniziare.',
      noContinuation:
        'Non stai solo proseguendo il lavoro di prima. La pratica obbligatoria non conta.',
      noLargeTakeover: 'Non hai rilevato un’attività con ricavi oltre {{limit}} l’anno.',
    },
    label: 'Sono vere tutte e tre?',
    hint: 'Se facevi lo stesso lavoro all’estero, senti un commercialista prima di rispondere sì.',
    yes: 'Sì, tutte e tre',
    no: 'No, o non lo so',
    eligible: '{{startupRate}} fino a tutto il {{year}}, poi {{standardRate}}',
    ineligible: 'Aliquota standard del {{standardRate}}',
  },
  addizionali: {
    regional: 'Addizionale regionale',
    regionalHint: 'Di solito tra 1,23% e 3,33%.',
    municipal: 'Addizionale comunale',
    municipalHint: 'Fino allo 0,8% in quasi tutti i comuni.',
    notice:
      'Hai dubbi? Per ora tieni queste aliquote. Quelle esatte le ha il commercialista o il sito del comune.',
  },
  pension: {
    label: 'Qual è la tua gestione INPS?',
    hint: 'La trovi nella tua area personale sul sito INPS.',
    funds: {
      separata: {
        label: 'Gestione separata',
        description: 'Freelance e consulenti. Versi solo su ciò che guadagni.',
      },
      artigiano: {
        label: 'Artigiani',
        description: 'Mestieri manuali. Una quota fissa a trimestre, di più sui redditi alti.',
      },
      commerciante: {
        label: 'Commercianti',
        description:
          'Negozi, e-commerce e agenti. Una quota fissa a trimestre, di più sui redditi alti.',
      },
    },
    otherCover: 'Sono anche dipendente o in pensione',
    otherCoverHint:
      'Con un’altra copertura obbligatoria versi il {{reducedRate}} invece del {{rate}}.',
    reduction: 'Riduzione dei contributi',
    reductionHint: 'Non è mai automatica. Sceglila solo se l’hai chiesta all’INPS.',
    reductions: {
      none: {label: 'Nessuna riduzione', description: 'Versi i contributi per intero.'},
      forfettario35: {
        label: 'Riduzione del 35%',
        description: 'Per il regime forfettario, su domanda.',
      },
      firstEnrolment50: {
        label: '50% per i nuovi iscritti',
        description: 'Per 36 mesi, con prima iscrizione nel 2025.',
      },
      pensioner50: {
        label: '50% per i pensionati',
        description: 'Se hai più di 65 anni e una pensione INPS.',
      },
    },
  },
  coverage: {
    title: 'Cosa Daparte non calcola',
    message:
      'Casse professionali (avvocati, medici, architetti e altri), altri redditi come stipendi o affitti, e l’agevolazione impatriati. Se ti riguardano, gli importi reali saranno diversi.',
  },
  figures: {
    revenue: 'Incassi del {{year}}',
    revenueHint: {
      forfettario:
        'Quanto ti hanno pagato i clienti, senza togliere le spese. Le fatture non incassate non contano.',
      ordinario: 'Quanto ti hanno pagato i clienti, senza IVA e al lordo di ritenute e spese.',
    },
    expenses: 'Spese deducibili',
    expensesHint: 'Costi dell’attività senza IVA. Escludi imposte e INPS.',
    withholding: 'Ritenute d’acconto',
    withholdingHint: 'L’imposta che i clienti hanno trattenuto dalle fatture.',
    vat: 'IVA ancora da versare',
    vatHint: 'IVA sulle vendite meno IVA sugli acquisti dal 1° {{date}}; 0 se sei a credito.',
    lastQuarterVat: 'IVA da ottobre a dicembre',
    lastQuarterVatHint: {
      beforeCredit:
        'IVA sulle vendite meno IVA sugli acquisti, senza togliere l’acconto; 0 se eri a credito. Determina l’acconto IVA di dicembre {{nextYear}}.',
      afterCredit:
        'IVA sulle vendite meno IVA sugli acquisti e crediti precedenti, senza togliere l’acconto; 0 se eri a credito. Determina l’acconto IVA di dicembre {{nextYear}}.',
    },
    vatCredit: 'Credito IVA',
    vatCreditHint: {
      withCarried:
        'Il credito non usato dei trimestri precedenti. Se dal 1° {{date}} sei a credito, aggiungi anche quello.',
      withoutCarried: 'Solo se dal 1° {{date}} sei a credito. Escludi il credito dell’anno scorso.',
      lastQuarter:
        'Il credito non usato fino a settembre. Se da ottobre a dicembre eri a credito, aggiungi anche quello, senza l’acconto.',
    },
    vatAcconto: 'Acconto IVA versato',
    vatAccontoHint: 'Codice 6035 nell’F24 di dicembre {{year}}.',
    tax: 'Imposta del {{year}}',
    taxPlaceholder: 'Solo se la conosci',
    taxHint: {
      forfettario:
        'L’imposta sostitutiva della dichiarazione presentata nel {{nextYear}}, al lordo degli acconti e senza INPS. Se lasci vuoto la calcoliamo dagli incassi.',
      ordinario:
        'L’IRPEF della dichiarazione presentata nel {{nextYear}}, al netto delle ritenute e al lordo degli acconti, senza addizionali né INPS. Se lasci vuoto la calcoliamo noi.',
    },
    balance: 'Già messo da parte',
    balanceHint: 'I soldi accantonati per imposte e INPS e non ancora versati.',
    itemisedNotice:
      'Nulla conta due volte. Se poi aggiungi o importi movimenti di questo periodo, vale il maggiore tra la loro somma e il tuo totale.',
  },
  payments: {
    taxAccontiPaidCents: {
      label: 'Acconti d’imposta per il {{year}}',
      hint: 'Giugno e novembre insieme, dai tuoi F24.',
    },
    inpsAccontiPaidCents: {
      label: 'Acconti INPS per il {{year}}',
      hint: 'Negli stessi modelli. Escludi le eventuali rate fisse.',
    },
    inpsPaidCents: {
      label: 'Totale INPS versato nel {{year}}',
      hint: 'Quegli acconti, più l’eventuale saldo e le rate fisse.',
    },
    assumed: '{{amount}} (ipotesi)',
    notice:
      'Per i campi vuoti ipotizziamo che nel {{earlierYear}} tu abbia guadagnato come nel {{year}}.',
    confirm: 'Conferma gli importi ipotizzati',
  },
  pastDeadlines: {
    paid: '{{date}} · Pagato',
    unpaid: '{{date}} · Scaduto',
    notice:
      'Gli importi derivano dai tuoi dati. Se il tuo F24 era diverso, togli la spunta e registra gli importi reali nel Calendario.',
  },
  result: {
    setup: {
      title: 'Ecco il tuo obiettivo',
      subtitle: 'Una stima che cresce con gli incassi.',
      save: 'Vai alla Home',
    },
    edit: {
      title: 'Controlla e salva',
      subtitle: 'Ecco la stima con queste risposte.',
      save: 'Salva le modifiche',
    },
    target: 'Ancora da accantonare',
    monthlySaving: 'Con {{amount}} al mese rispetti ogni scadenza.',
    covered: 'Quanto hai da parte copre tutto, finora.',
    nothingDue: 'Per ora niente da mettere da parte.',
    oldTarget: 'Prima della modifica era {{amount}}.',
    unchanged: 'Come prima.',
    missingRevenue:
      'Per completare la stima mancano gli incassi del {{years}}. Puoi aggiungerli poi nel profilo fiscale.',
    yearSeparator: ' e del ',
    missingVat:
      'Hai lasciato vuoto un importo IVA, quindi può mancare un versamento. Puoi aggiungerlo poi nel profilo fiscale.',
    nextYearAcconti: 'Il 1° gennaio si aggiungono {{amount}} di acconti.',
    example: 'Sui prossimi {{amount}} di incassi',
    nextPayment: 'Prossimo versamento',
    import: 'Importa estratti conto o fatture',
  },
  summary: {
    partitaIva: 'Partita IVA {{number}}',
    startDate: 'Inizio: {{date}}',
    rulesSection: 'Imposte e contributi',
    activity: 'Attività',
    split: {standard: 'acconti\u00a040/60', isa: 'acconti\u00a050/50'},
    rate: 'Aliquota',
    addizionali: 'Regione {{regional}} · comune {{municipal}}',
    pension: 'Previdenza',
    otherCover: 'altra copertura',
    fromYear: 'Dal {{year}}',
    openingFigures: 'Dati iniziali',
    openingStatus: {
      complete: 'Totali e versamenti prima dell’iscrizione',
      missingRevenue: 'Aggiungi gli incassi prima dell’iscrizione',
      missingVat: 'Aggiungi l’IVA prima dell’iscrizione',
      assumedPayments: 'Controlla le scadenze considerate pagate',
      unpaidBeforeSetup: 'Una scadenza prima dell’iscrizione non è pagata',
      assumptions: 'Conferma gli importi ipotizzati',
    },
  },
};
