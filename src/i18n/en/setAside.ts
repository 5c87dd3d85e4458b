export const setAside = {
  header: {
    target: 'Still to set aside',
    progress: '{{balance}} set aside of {{required}}',
    pending: '{{amount}} to confirm',
    ring: 'Share set aside',
  },
  logTransfer: 'Log transfer',
  automatic: 'Automatic',
  empty: {
    title: 'Nothing to set aside yet',
    message: 'Add a payment you received to see how much of it goes to tax and INPS.',
    action: 'Add income',
  },
  saving: {
    title: '{{amount}} a month meets every deadline',
    covered: 'Every deadline is covered',
    progressLabel: 'Saved this month',
    progress: '{{saved}} saved in {{month}}, {{remaining}} to go',
    complete: '{{saved}} saved in {{month}}: you are on track',
    column: '{{title}}, {{date}}: {{amount}}, {{percent}}% covered',
    legendCovered: 'Set aside',
    legendUncovered: 'Still to save',
  },
  nextYear: {
    title: 'Joins your target on 1 January',
    accontiHint: 'Already in your monthly saving',
    noAccontiHint: 'They grow with your income',
    unsavedHint: 'Not yet in your monthly saving',
  },
  limits: {
    title: 'Regime forfettario limit',
    ofLimit: 'of {{amount}}',
    remaining: '{{amount}} left',
    exceeded: 'Exceeded',
    explain: 'What happens above it?',
    sheetTitle: 'The two limits',
    above: 'Above {{amount}}',
    limit: 'You keep regime forfettario for {{year}}, and move to regime ordinario on 1 January.',
    exitLimit:
      'Regime forfettario ends at once. The whole year is taxed under IRPEF, and you charge VAT from the invoice that crosses the limit.',
    basis:
      'Both limits count what you collect in the year, before the coefficient and any expenses.',
    proRated_one:
      'In your first year the lower limit is pro-rated to your {{count}} day of activity.',
    proRated_other:
      'In your first year the lower limit is pro-rated to your {{count}} days of activity.',
  },
  regime: {
    aboveLimit: {
      title: 'Regime ordinario from {{nextYear}}',
      message: 'Income above {{limit}} in {{year}} ends regime forfettario when the year closes.',
    },
    aboveExitLimit: {
      title: '{{year}} is estimated under IRPEF',
      message:
        'Income above {{exitLimit}} ends regime forfettario at once, for the whole year. Ask a commercialista about VAT before your next invoice.',
    },
    priorYearAboveLimit: {
      title: '{{year}} is estimated under IRPEF',
      message: 'Your {{priorYear}} income was above the limit of regime forfettario.',
    },
    confirm: 'Confirm your regime',
  },
  vat: {
    title: 'VAT by quarter',
    quarter: 'Q{{quarter}} {{year}}',
    states: {
      paid: 'Paid',
      due: 'Due {{date}}',
      overdue: 'Overdue since {{date}}',
      running: 'So far · due {{date}}',
      creditCarried: '{{amount}} of credit moves to the next quarter',
      debitCarried: '{{amount}} moves to the next quarter',
      nothingDue: 'Nothing to pay',
    },
  },
  reverseCharge:
    'Your target includes {{amount}} of reverse-charge VAT. A commercialista must file it for you.',
  credits: {
    title: 'Credits to claim',
    message:
      'You paid more than was due, and your coming F24 payments cannot use this part. A commercialista can claim it for you.',
    action: 'Mark as claimed',
    claimed: 'Credit marked as claimed',
  },
  history: {
    title: 'History',
    screenTitle: 'Set-aside history',
    showAll: 'See all',
    emptyTitle: 'No transfers yet',
    emptyMessage: 'When you move money to your tax savings, log it here.',
    kinds: {
      opening: 'Set aside at the start',
      transfer: 'Transfer',
      automatic: 'Automatic transfer',
      withdrawal: 'Withdrawal',
      taxPayment: 'Tax payment',
    },
  },
  form: {
    titles: {
      new: 'Log transfer',
      opening: 'Set aside at the start',
      transfer: 'Edit transfer',
      withdrawal: 'Edit withdrawal',
    },
    kinds: {transfer: 'Set aside', withdrawal: 'Take out'},
    amount: 'Amount',
    balance: 'You have {{amount}} set aside.',
    suggestions: 'Suggested amounts',
    monthSuggestion: 'This month · {{amount}}',
    targetSuggestion: 'Target · {{amount}}',
    date: 'Date',
    note: 'Note (optional)',
    hints: {
      opening: 'This is what you had already set aside when you joined Daparte.',
      transfer: 'This records money that you moved to your savings. It does not make the transfer.',
      withdrawal:
        'Paying an F24? Mark its deadline as paid instead, and the amount comes off by itself.',
    },
    saved: {opening: 'Amount saved', transfer: 'Transfer saved', withdrawal: 'Withdrawal saved'},
    deleted: 'Removed from your history',
  },
  whatIf: {
    title: 'What if',
    subtitle: 'Try another {{year}} income',
    amount: 'Total income in {{year}}',
    amountHint: 'Tap to change it. Leave out VAT.',
    presets: 'Starting points',
    pace: 'At this pace',
    soFar: 'So far',
    limit: 'At the limit',
    netIncome: 'Yours at the end of {{year}}',
    nextYear: 'What you would pay in {{year}}',
    quarterly: 'Four quarterly payments',
    noPayments: 'No saldo or acconti would be due.',
    assumptions:
      'This assumes no further expenses, and that you pay this year’s deadlines. VAT is left out, and nothing is saved.',
  },
};
