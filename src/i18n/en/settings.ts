export const settings = {
  plans: {free: 'Free plan', premium: 'Premium plan'},
  taxSection: 'Your taxes',
  links: {
    TaxProfile: {title: 'Tax profile', hint: 'Regime, pension and opening figures'},
    Issuer: {title: 'Invoicing details', hint: 'Your name, address and IBAN'},
    Glossary: {title: 'Glossary', hint: 'Italian tax terms in plain English'},
    ExportData: {title: 'Export your data', hint: 'Every record, invoice and receipt'},
    Privacy: {title: 'Privacy', hint: 'What is stored and sent'},
    DeleteAccount: {title: 'Delete account', hint: 'Remove your records for good'},
  },
  searchGlossary: 'Search terms',
  noTermTitle: 'No matching term',
  noTermMessage: 'Try the Italian word, or what it means.',
  appSection: 'App',
  language: 'Language',
  dataSection: 'Your data',
};
