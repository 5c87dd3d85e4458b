import type {billing as english} from '../en/billing';

export const billing: typeof english = {
  plan: {
    name: 'Daparte Premium',
    current: 'Il tuo piano',
    withoutSubscription: {
      free: 'Stai usando il piano Free',
      premium: 'Tutte le funzioni sono attive',
    },
    summaries: {
      active: 'Rinnovo: {{date}}',
      ending: 'Ultimo giorno: {{date}}',
      gracePeriod: 'Da pagare entro: {{date}}',
      onHold: 'Sospeso: {{date}}',
      expired: 'Scaduto: {{date}}',
    },
    notices: {
      ending: {
        title: 'Il rinnovo è disattivato',
        message: 'Passerai al piano Free e terrai tutti i tuoi dati.',
        action: 'Riattiva il rinnovo',
      },
      gracePeriod: {
        title: 'Il rinnovo non è stato pagato',
        message: 'Premium resta attivo mentre lo store ritenta il pagamento.',
        action: 'Aggiorna il pagamento',
      },
      onHold: {
        title: 'Premium è sospeso',
        message:
          'Controlla il metodo di pagamento nello store, poi ripristina gli acquisti. I tuoi dati sono tutti qui.',
        action: 'Apri lo store',
      },
      expired: {
        title: 'Hai di nuovo il piano Free',
        message: 'Puoi ancora consultare ed esportare tutto, fatture comprese.',
      },
    },
    periods: {yearly: 'Annuale', monthly: 'Mensile'},
    stores: {appStore: 'App Store', googlePlay: 'Google Play'},
    manage: 'Gestisci abbonamento',
  },
  features: {
    invoicing: {title: 'Fatture elettroniche', description: 'Invia allo SdI e segui l’esito'},
    automaticSetAside: {
      title: 'Da parte in automatico',
      description: 'Le tasse di ogni incasso',
    },
    accountantSharing: {
      title: 'Invio al commercialista',
      description: 'Un link con tutti i documenti',
    },
  },
  checkout: {
    offers: 'Durata dell’abbonamento',
    loadingPrices: 'Caricamento dei prezzi',
    priceUnits: {yearly: 'all’anno', monthly: 'al mese'},
    upgrade: 'Passa a Premium',
    resubscribe: 'Torna a Premium',
    purchasing: 'In attesa dello store',
    verifying: 'Attivazione in corso',
    restore: 'Ripristina gli acquisti',
    switchAccount: 'Usa un altro account',
    welcome: 'Ora hai Premium',
    offline: {title: 'Sei offline', message: 'Collegati per abbonarti o ripristinare un acquisto.'},
    results: {
      activated: {title: 'Premium è attivo', message: 'Tutte le funzioni sono pronte.'},
      cancelled: {title: 'Acquisto annullato', message: 'Non ti è stato addebitato nulla.'},
      pending: {
        title: 'In attesa del pagamento',
        message:
          'Premium si attiva da solo quando lo store lo conferma. Non serve ripetere l’acquisto.',
      },
      unverified: {
        title: 'Il tuo acquisto è al sicuro',
        message:
          'Riproviamo a confermarlo, anche se riapri l’app più tardi. Non pagherai due volte.',
      },
      nothingToRestore: {
        title: 'Niente da ripristinare',
        message: 'L’account dello store su questo telefono non ha abbonamenti Daparte attivi.',
      },
    },
  },
  terms: {
    renewal:
      'Premium è addebitato sul tuo account dello store e si rinnova in automatico per la stessa durata, salvo disdetta nello store almeno 24 ore prima della scadenza.',
    termsOfUse: 'Termini d’uso',
    privacy: 'Privacy',
  },
  billingSwitch: {
    label: 'Pagamenti',
    hint: 'Consente i bonifici automatici',
    offlineHint: 'Collegati per modificare',
  },
  automatic: {
    title: 'Da parte in automatico',
    billingOff: {
      title: 'I pagamenti sono disattivati',
      message:
        'Attivali perché Daparte possa preparare i bonifici verso i tuoi risparmi. Non costa nulla in più.',
      action: 'Attiva i pagamenti',
    },
    setup: {
      title: 'Le tasse, subito da parte',
      action: 'Aggiungi il conto',
      steps: {
        income: {title: 'Registri un incasso', description: 'Daparte calcola la quota tasse'},
        transfer: {title: 'Il bonifico è pronto', description: 'Copia i dati nell’app della banca'},
        confirm: {title: 'Lo confermi', description: 'Solo allora risulta da parte'},
      },
    },
    limit: 'Ancora da trasferire',
    limitCaptions: {
      open: 'per raggiungere l’obiettivo stimato',
      pending: 'oltre a {{amount}} ancora da confermare',
      covered: 'Per ora niente da mettere da parte',
    },
    rule: 'Da parte a ogni incasso',
    ruleHint: 'Prepara il bonifico della quota tasse, mai oltre il tuo obiettivo.',
    ruleExample: 'Dei prossimi {{income}}, IVA esclusa, circa {{share}} vanno a tasse e INPS.',
    openTransfers: 'Da completare',
    recentTransfers: 'Ultimi bonifici',
    transferNow: 'Trasferisci ora',
  },
  savingsAccount: {
    title: 'Conto di risparmio',
    iban: 'IBAN',
    ibanHint: 'Un conto intestato a te, nell’area SEPA.',
    holder: 'Intestatario',
    holderHint: 'Esattamente come lo scrive la tua banca.',
    notice: 'Daparte non ha accesso alla tua banca. Usa questi dati solo per preparare i bonifici.',
  },
  start: {
    amount: 'Importo',
    limit: 'Mancano {{amount}} all’obiettivo',
    suggestions: {label: 'Importi suggeriti', month: 'Quota del mese', limit: 'Tutto il resto'},
    notice: 'Al passo successivo trovi i dati da copiare nell’app della banca.',
    offline: 'Collegati per preparare un bonifico.',
    action: 'Prepara il bonifico',
  },
  transfer: {
    title: 'Bonifico ai risparmi',
    statuses: {pending: 'Da confermare', done: 'Messo da parte', failed: 'Non inviato'},
    dates: {pending: 'Preparato {{date}}', done: 'Completato {{date}}', failed: 'Tentato {{date}}'},
    toasts: {
      pending: 'Bonifico di {{amount}} per le tasse pronto da inviare',
      done: '{{amount}} messi da parte per le tasse',
      failed: 'Un bonifico di {{amount}} è da controllare',
    },
    view: 'Apri',
    pending: {
      title: 'Invialo dall’app della banca',
      message: 'Daparte non ha spostato questi soldi. Copia i dati, invia, poi conferma qui.',
    },
    done: 'Questo importo conta per il tuo obiettivo.',
    failed: 'Nessuna somma è stata spostata: quanto hai da parte non cambia.',
    warnings: {
      previousAccount: {
        title: 'È diretto al conto precedente',
        message: 'Se non l’hai ancora inviato, annullalo e preparane uno nuovo.',
      },
      aboveTarget: {
        title: 'È più di quanto ti manca',
        message: 'Se l’hai già registrato a mano, annullalo per non contarlo due volte.',
      },
    },
    offline: 'Collegati per aggiornare il bonifico.',
    recipient: 'Beneficiario',
    reference: 'Causale',
    income: 'Da un incasso di {{amount}}',
    confirm: {
      action: 'L’ho inviato',
      title: 'Hai inviato {{amount}}?',
      message: 'Conferma quando la banca mostra il bonifico. Da quel momento risulta da parte.',
      accept: 'Sì, l’ho inviato',
      dismiss: 'Non ancora',
    },
    cancel: {
      action: 'Annulla il bonifico',
      title: 'Annullare il bonifico?',
      message: 'Lo togli da Daparte. Un bonifico già disposto in banca non viene fermato.',
      dismiss: 'Mantieni',
    },
    cancelled: {title: 'Bonifico annullato', message: 'Non conta per il tuo obiettivo.'},
  },
};
