import type {breakdown as english} from '../en/breakdown';
import {labels} from './breakdownLabels';
import {rules} from './breakdownRules';

export const breakdown: typeof english = {
  labels,
  rules,
  title: 'Come si arriva a {{amount}}',
  yearSoFar: '{{year}} finora',
  simulatedYear: '{{year}}, simulazione',
  regimes: {forfettario: 'regime forfettario', ordinario: 'regime ordinario'},
  funds: {separata: 'gestione separata', artcom: 'artigiani e commercianti'},
  headings: {tax: 'Imposte', pension: 'Contributi', total: 'Totale'},
  noSteps: 'Per ora nessun importo rientra in questa cifra.',
  rounding: {
    euro: 'Arrotondato all’euro, come in dichiarazione.',
    euroUp: 'Arrotondato all’euro superiore.',
  },
  expensesNotDeductible: 'Nel regime forfettario le spese non riducono le imposte.',
  provisional: 'Le aliquote e i limiti del {{year}} sono provvisori.',
  legalSource: 'Fonte normativa',
  notes: {
    revenue:
      'Un compenso conta nel giorno in cui lo incassi, senza IVA e al lordo della ritenuta d’acconto.',
    inpsPaid: 'Solo i contributi INPS versati durante l’anno riducono le imposte di quell’anno.',
    withholding:
      'I clienti hanno già versato questa parte delle tue imposte: non serve metterla da parte.',
    coveredByAcconti:
      'Gli acconti anticipano imposte e INPS di quest’anno. Qui sono sottratti perché ogni euro conti una volta sola.',
    target: 'Tutto quello che devi sugli incassi fatti finora, meno quanto hai già da parte.',
    nextYearAcconti:
      'Gli acconti del prossimo anno dipendono dal reddito di quest’anno, quindi crescono a ogni incasso.',
    monthlySaving:
      'È il minimo che copre ogni scadenza con gli incassi fatti finora. Sale quando incassi di più.',
  },
  records: {
    transactions_one: '{{count}} movimento',
    transactions_other: '{{count}} movimenti',
    invoices_one: '{{count}} fattura',
    invoices_other: '{{count}} fatture',
    invoiceNumber: 'N. {{number}}',
    ofAmount: 'su {{amount}}',
  },
};
