import type {settings as english} from '../en/settings';

export const settings: typeof english = {
  plans: {free: 'Piano Free', premium: 'Piano Premium'},
  taxSection: 'Le tue tasse',
  taxProfile: 'Profilo fiscale',
  taxProfileHint: 'Regime, attività, previdenza e dati iniziali',
  glossary: 'Glossario',
  glossaryHint: 'I termini fiscali in parole semplici',
  searchGlossary: 'Cerca un termine',
  noTermTitle: 'Nessun termine trovato',
  noTermMessage: 'Prova con un’altra parola o con il suo significato.',
  appSection: 'App',
  language: 'Lingua',
  dataSection: 'I tuoi dati',
};
