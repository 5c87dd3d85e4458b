export const home = {
  chooseYear: 'Choose year',
  add: {
    action: 'Add',
    income: 'Income',
    incomeHint: 'A payment you received',
    expense: 'Expense',
    expenseHint: 'Something you paid for',
    receipt: 'Photograph a receipt',
    receiptHint: 'Daparte fills in the expense',
  },
  summary: {
    netIncomeSoFar: 'Yours so far',
    netIncomeInYear: 'Yours in {{year}}',
    afterTax: 'after expenses, estimated tax and INPS',
    beforeTax: 'before tax, which is not estimated for that year',
    negative: 'your costs are higher than your income',
    fixedInps: 'fixed INPS is due even with no income',
    missingRevenue: 'without your income from before you joined',
    revenue: 'Income',
    taxAndInps: 'Tax and INPS',
    expenses: 'Expenses',
  },
  setAside: {
    title: 'Set aside for tax',
    remaining: '{{amount}} to go',
    complete: 'On target',
    ofRequired: 'of {{amount}}',
    nextCovered: 'Your next payment is covered',
    nextShort: '{{amount}} more needed by {{date}}',
    nextShortWithAcconti: '{{amount}} more needed by {{date}}, with next year’s first acconto',
    overdue: 'A payment is overdue',
    nothingDue: 'Nothing to pay for now',
  },
  deadlines: 'Next deadlines',
  chart: {
    title: 'Month by month',
    column: '{{month}}: income {{revenue}}, expenses {{expenses}}',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    openingFigures: 'Opening figures count in the year’s total, but belong to no month.',
  },
  empty: {
    title: 'Add your first invoice or receipt',
    message: 'Daparte works out what is yours and what to set aside for tax.',
    yearTitle: 'Nothing recorded in {{year}}',
    add: 'Add income or expense',
    import: 'Import statements or invoices',
  },
  notices: {
    missingRevenue: {
      title: 'Complete your estimate',
      message:
        'Add what you collected in {{years}}. Until then, the amount to set aside may be too low.',
      yearSeparator: ' and ',
      action: 'Add opening figures',
    },
    missingVat: {
      title: 'Add your VAT figures',
      message:
        'Without your VAT from before you joined, a deadline may be missing. Enter 0 if you had none.',
      action: 'Add opening figures',
    },
    assumedPayments: {
      title: 'We counted earlier deadlines as paid',
      message:
        'Your new figures show tax that fell due before you joined. Check that you paid it, or your target is too low.',
      action: 'Review past deadlines',
    },
    unpaidBeforeSetup: {
      title: 'Did you pay these already?',
      message:
        'Some deadlines from before you started using Daparte show as overdue. If you paid them, mark them as paid, and they leave your target.',
      action: 'Review past deadlines',
    },
    assumptions: {
      title: 'Confirm your {{year}} payments',
      subtitle_one: '{{count}} amount is assumed',
      subtitle_other: '{{count}} amounts are assumed',
      message:
        'You left these blank, so Daparte assumed that the year before {{year}} was the same. Your F24 receipts or your commercialista have the real amounts.',
      inpsPaidCents: 'INPS paid in {{year}}',
      taxAccontiPaidCents: 'Tax acconti paid for {{year}}',
      inpsAccontiPaidCents: 'INPS acconti paid for {{year}}',
      confirm: 'These are right',
      change: 'Enter the real amounts',
      confirmed: 'Amounts confirmed',
    },
    provisional: 'The rates for {{year}} are provisional: estimates use the latest official ones.',
  },
};
