import type {account as english} from '../en/account';

export const account: typeof english = {
  export: {
    title: 'Esporta i tuoi dati',
    idleTitle: 'Una copia di tutto',
    idleMessage: 'È tua, con qualsiasi piano. Salvala nei tuoi file o inviala dove vuoi.',
    start: 'Crea l’esportazione',
    runningTitle: 'Esportazione in corso',
    runningMessage: 'Tieni aperta questa schermata. Con molte ricevute serve qualche minuto.',
    preparing: 'Raccolta dei dati',
    downloading: 'Download del file {{partNumber}} di {{partCount}}',
    readyTitle: 'L’esportazione è pronta',
    savedTitle: 'Esportazione completata',
    summary_one: '{{count}} file ZIP, circa {{size}} una volta aperto.',
    summary_other: '{{count}} file ZIP, circa {{size}} una volta aperti.',
    share: 'Salva o condividi',
    shareAgain: 'Condividi di nuovo',
    lastExport: 'Ultima: {{date}}',
    unsent_one: '{{count}} modifica è solo su questo telefono e potrebbe restare esclusa.',
    unsent_other: '{{count}} modifiche sono solo su questo telefono e potrebbero restare escluse.',
    missingFiles_one: '{{count}} allegato non è stato caricato, quindi resta escluso.',
    missingFiles_other: '{{count}} allegati non sono stati caricati, quindi restano esclusi.',
    contents: {
      records: {title: 'Tutti i dati', message: 'In CSV per Excel e in JSON'},
      invoices: {title: 'Le tue fatture', message: 'L’XML inviato allo SdI e una copia in PDF'},
      attachments: {title: 'Le ricevute', message: 'Ogni foto e allegato'},
    },
  },
  deletion: {
    title: 'Elimina l’account',
    heading: 'Prima di andare',
    introduction:
      'L’account viene eliminato {{dayCount}} giorni dopo la richiesta. Fino ad allora puoi accedere e annullarla.',
    effects: {
      now: {
        title: 'Subito',
        message: 'I dati spariscono da questo telefono e i link condivisi non si aprono più.',
      },
      removed: {
        title: 'Che cosa viene eliminato',
        message: 'Movimenti, ricevute, clienti, bozze, profilo fiscale e credenziali.',
      },
      kept: {
        title: 'Che cosa resta per legge',
        message: 'Le fatture emesse, per dieci anni. Nessuno può aprirle dall’app, nemmeno tu.',
      },
    },
    exportTitle: 'Prima esporta i tuoi dati',
    exportMessage_one: 'Hai inviato {{count}} fattura e devi conservarne una copia.',
    exportMessage_other: 'Hai inviato {{count}} fatture e devi conservarne una copia.',
    exportOptional: 'Tieni una copia di tutto',
    subscriptionTitle: 'Disdici Premium nello store',
    subscriptionMessage: 'Eliminare l’account non ferma gli addebiti dello store.',
    subscriptionAction: 'Gestisci l’abbonamento',
    action: 'Elimina il mio account',
    confirmTitle: 'Eliminare il tuo account?',
    confirmMessage:
      'La sessione si chiude subito. Dal giorno {{date}} non si potrà recuperare nulla.',
    unsent_one: '{{count}} modifica, che è solo su questo telefono, va persa subito.',
    unsent_other: '{{count}} modifiche, che sono solo su questo telefono, vanno perse subito.',
    requested: 'L’account sarà eliminato il giorno {{date}}',
  },
  pending: {
    title: 'L’account sarà eliminato\nil giorno {{date}}',
    message: 'Ci hai chiesto di eliminare {{email}}. Fino ad allora è ancora tutto qui.',
    cancel: 'Mantieni il mio account',
    cancelled: 'Eliminazione annullata',
  },
  privacy: {
    title: 'Privacy',
    heading: 'I tuoi conti sono tuoi',
    introduction: 'Daparte non ha pubblicità e non traccia come usi l’app.',
    version: 'Versione {{version}}',
    sections: {
      stored: 'Che cosa conserviamo',
      sent: 'Che cosa inviamo, e a chi',
      choices: 'Le tue scelte',
    },
    facts: {
      server: {
        title: 'Sui nostri server',
        message:
          'Indirizzo e-mail, profilo fiscale, movimenti, clienti, IBAN, fatture e ricevute, su Google Firebase. Viaggiano cifrati e nessun altro utente può leggerli. I log del server registrano il tuo indirizzo IP.',
      },
      retention: {
        title: 'Per quanto tempo',
        message:
          'Finché non elimini l’account. Un dato che elimini resta fino ad allora, nascosto. Le fatture emesse restano dieci anni, come chiede la legge.',
      },
      phone: {
        title: 'Su questo telefono',
        message: 'Una copia di dati e foto, per usare l’app offline. Quando esci viene rimossa.',
      },
      documents: {
        title: 'Ricevute e importazioni',
        message:
          'Le legge il nostro server, senza servizi esterni. Conserviamo ciò che importi e il nome del file, non l’estratto conto.',
      },
      sdi: {
        title: 'Agenzia delle Entrate',
        message:
          'Ogni fattura che invii va allo SdI dalla nostra casella PEC, che conserva le ricevute di consegna.',
      },
      accountant: {
        title: 'Il tuo commercialista',
        message:
          'I documenti che selezioni, un riepilogo fiscale, il tuo nome, l’e-mail e la partita IVA. Chiunque abbia il link può aprirlo per {{dayCount}} giorni.',
      },
      mail: {
        title: 'Il nostro gestore e-mail',
        message:
          'I codici di accesso e le e-mail al commercialista, con l’indirizzo del destinatario.',
      },
      store: {
        title: 'Apple o Google',
        message:
          'Il riferimento dell’acquisto, per verificare l’abbonamento. Non vediamo mai la tua carta.',
      },
      crashes: {
        title: 'Bugsnag',
        message:
          'In caso di errore: l’errore, la versione dell’app e l’identificativo casuale del tuo account. Se l’app si chiude, anche dati tecnici del telefono, come la versione del sistema.',
      },
    },
  },
};
