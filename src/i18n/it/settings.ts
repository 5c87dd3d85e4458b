import type {settings as english} from '../en/settings';

export const settings: typeof english = {
  plans: {free: 'Piano Free', premium: 'Piano Premium'},
  taxSection: 'Le tue tasse',
  links: {
    TaxProfile: {title: 'Profilo fiscale', hint: 'Regime, previdenza e dati iniziali'},
    Issuer: {title: 'Dati di fatturazione', hint: 'Nome, indirizzo e IBAN'},
    Glossary: {title: 'Glossario', hint: 'I termini fiscali in parole semplici'},
    ExportData: {title: 'Esporta i dati', hint: 'Movimenti, fatture e scontrini'},
    Privacy: {title: 'Privacy', hint: 'Che cosa viene salvato e inviato'},
    DeleteAccount: {title: 'Elimina l’account', hint: 'Cancella i tuoi dati per sempre'},
  },
  searchGlossary: 'Cerca un termine',
  noTermTitle: 'Nessun termine trovato',
  noTermMessage: 'Prova con un’altra parola o con il suo significato.',
  appSection: 'App',
  language: 'Lingua',
  dataSection: 'I tuoi dati',
};
