import {labels} from './breakdownLabels';
import {rules} from './breakdownRules';

export const breakdown = {
  labels,
  rules,
  title: 'How we got {{amount}}',
  yearSoFar: '{{year}} so far',
  simulatedYear: '{{year}}, simulated',
  regimes: {forfettario: 'regime forfettario', ordinario: 'regime ordinario'},
  funds: {separata: 'gestione separata', artcom: 'artigiani e commercianti'},
  headings: {tax: 'Tax', pension: 'Pension', total: 'Total'},
  noSteps: 'Nothing counts toward this figure yet.',
  rounding: {
    euro: 'Rounded to the euro, as in the tax return.',
    euroUp: 'Rounded up to the euro.',
  },
  expensesNotDeductible: 'Expenses do not reduce your tax under regime forfettario.',
  provisional: 'The rates and limits for {{year}} are provisional.',
  legalSource: 'Legal source',
  notes: {
    revenue:
      'Income counts on the day you collect it, without VAT and before any ritenuta d’acconto.',
    inpsPaid: 'Only the INPS that you actually pay during the year lowers that year’s tax.',
    withholding:
      'Your clients paid this part of your tax for you, so you do not set it aside again.',
    coveredByAcconti:
      'Acconti prepay this year’s tax and INPS. They are subtracted here so that each euro counts once.',
    target: 'Everything you owe on your income so far, less what you have set aside.',
    nextYearAcconti:
      'Next year’s acconti follow this year’s income, so they grow each time you are paid.',
    monthlySaving:
      'This is the least that meets every deadline on your income so far. It rises as you earn more.',
  },
  records: {
    transactions_one: '{{count}} transaction',
    transactions_other: '{{count}} transactions',
    invoices_one: '{{count}} invoice',
    invoices_other: '{{count}} invoices',
    invoiceNumber: 'No. {{number}}',
    ofAmount: 'of {{amount}}',
  },
};
