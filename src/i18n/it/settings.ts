import type {settings as english} from '../en/settings';

export const settings: typeof english = {
  plans: {free: 'Piano Free', premium: 'Piano Premium'},
  taxSection: 'Le tue tasse',
  links: {
    TaxProfile: {title: 'Profilo fiscale', hint: 'Regime e dati iniziali'},
    Issuer: {title: 'Dati di fatturazione', hint: 'Nome, indirizzo e IBAN'},
    Glossary: {title: 'Glossario', hint: 'Il fisco in parole semplici'},
    ExportData: {title: 'Esporta i tuoi dati', hint: 'Movimenti e documenti'},
    Privacy: {title: 'Privacy', hint: 'Dati salvati e inviati'},
    DeleteAccount: {title: 'Elimina l’account', hint: 'Cancella i tuoi dati'},
  },
  searchGlossary: 'Cerca un termine',
  noTermTitle: 'Nessun termine trovato',
  noTermMessage: 'Prova con un’altra parola o con il suo significato.',
  appSection: 'App',
  language: 'Lingua',
  dataSection: 'I tuoi dati',
};
