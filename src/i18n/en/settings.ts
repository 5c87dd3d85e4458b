export const settings = {
  plans: {free: 'Free plan', premium: 'Premium plan'},
  taxSection: 'Your taxes',
  taxProfile: 'Tax profile',
  taxProfileHint: 'Regime, activity, pension and opening figures',
  glossary: 'Glossary',
  glossaryHint: 'Italian tax terms in plain English',
  searchGlossary: 'Search terms',
  noTermTitle: 'No matching term',
  noTermMessage: 'Try the Italian word, or what it means.',
  appSection: 'App',
  language: 'Language',
  dataSection: 'Your data',
};
