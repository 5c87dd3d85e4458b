import type {Rule} from '../../../domain/tax/calculation/rules';

export const rules: Record<Rule, {title: string; explanation: string}> = {
  coefficient: {
    title: 'The share that is taxed',
    explanation:
      'Under regime forfettario, a fixed share of what you collect counts as income. Your ATECO code sets that share, the coefficiente di redditività. The rest stands for your costs, whatever you really spend.',
  },
  substituteTax: {
    title: 'One flat tax',
    explanation:
      'The imposta sostitutiva replaces IRPEF and the addizionali. It is 15% of your income, after the INPS you paid in the year. An eligible new business pays 5% in its first year and the four that follow.',
  },
  deductibleCosts: {
    title: 'Which costs count',
    explanation:
      'Business costs lower your income in the year you pay them. Those that also serve private life, such as a car, a phone or meals, count in part, and some have a cap. Costly equipment is spread over several years by ammortamento.',
  },
  irpefBrackets: {
    title: 'Tax by brackets',
    explanation:
      'IRPEF has three rates. Each applies only to the part of your tax base that falls in its bracket, so reaching a higher one never raises the tax on the part below.',
  },
  detrazione: {
    title: 'A discount on lower incomes',
    explanation:
      'Self-employed people get a detrazione, which comes straight off their IRPEF. It shrinks as income rises, and is measured on your income before INPS is deducted.',
  },
  addizionali: {
    title: 'Local income taxes',
    explanation:
      'Your region and your town each add a rate on the IRPEF tax base. These addizionali are due only when IRPEF is, and part of the town’s is paid ahead as an acconto. You can set both rates in your tax profile.',
  },
  gestioneSeparata: {
    title: 'Your pension contribution',
    explanation:
      'In the gestione separata you pay INPS a percentage of your income, up to the massimale. There is no fixed part: no income, no contribution. The rate is lower if you have a pension or other pension cover.',
  },
  artigianiCommercianti: {
    title: 'A fixed and a variable part',
    explanation:
      'Artigiani e commercianti pay INPS a fixed amount on the minimale, in four instalments, even with no income. On income above it they pay a percentage, up to the massimale. In the first year only the months of activity count.',
  },
  inpsReduction: {
    title: 'Reduced contributions',
    explanation:
      'Artigiani e commercianti can ask INPS for a reduction: 35% under regime forfettario, or 50% for pensioners over 65 and for 36 months after a first enrolment in 2025. Paying less also builds a smaller pension.',
  },
  taxAcconti: {
    title: 'Tax paid ahead',
    explanation:
      'Each year you prepay as much tax as you owed for the year before, after ritenute. The acconti fall in summer and in November, split 40/60, or 50/50 if your activity has an ISA. A small amount is paid all in November, and a very small one not at all.',
  },
  inpsAcconti: {
    title: 'Contributions paid ahead',
    explanation:
      'INPS is prepaid in two equal acconti, on last year’s income at this year’s rates. Each is 40% in the gestione separata, and 50% of the variable part for artigiani e commercianti.',
  },
  saldo: {
    title: 'Settling the year',
    explanation:
      'The saldo is what remains of a year’s tax and INPS after acconti and ritenute. It is due the following summer. It differs from the estimate when it is too small to be collected, when you paid part of it early, or when your accountant gave you the amount.',
  },
  instalments: {
    title: 'Paying month by month',
    explanation:
      'With rateazione, the saldo and the first acconto are split into equal monthly instalments that end by 16 December. Each one after the first carries interest at 4% a year.',
  },
  credits: {
    title: 'When you have paid too much',
    explanation:
      'Acconti or ritenute above the year’s tax become a credit the following summer. It then lowers your next F24 payments by compensazione. Using more than €5,000 of one credit needs an accountant’s certification, so Daparte stops there.',
  },
  quarterlyVat: {
    title: 'VAT, quarter by quarter',
    explanation:
      'Each quarter you pay the VAT on your invoices, collected or not, less the VAT you recover on expenses, plus 1% interest. A credit, or a small amount early in the year, moves to the next quarter.',
  },
  vatAcconto: {
    title: 'VAT paid ahead',
    explanation:
      'On 27 December you prepay 88% of the VAT of last year’s fourth quarter, unless the amount is very small. This acconto comes off the fourth quarter’s payment in March.',
  },
  ravvedimento: {
    title: 'Putting a late payment right',
    explanation:
      'With ravvedimento operoso you pay a late tax on your own initiative, with a reduced penalty and daily legal interest. The sooner you pay, the smaller the penalty.',
  },
};
