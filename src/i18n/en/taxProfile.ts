export const taxProfile = {
  title: 'Tax profile',
  saved: 'Tax profile updated',
  progress: '{{number}} of {{total}}',
  steps: {
    business: {title: 'Your business', subtitle: 'You can change any of this later.'},
    regime: {title: 'Your tax regime', subtitle: 'A regime always covers a whole calendar year.'},
    activity: {title: 'What do you do?', subtitle: 'Choose the work that earns most.'},
    startupRate: {
      title: 'Do you qualify for {{startupRate}}?',
      subtitle:
        'A new business pays {{startupRate}} tax instead of {{standardRate}} for its first five years.',
    },
    addizionali: {
      title: 'Local taxes',
      subtitle: 'The region and the town where you live each add a little to your income tax.',
    },
    pension: {
      title: 'Your pension fund',
      subtitle: 'Contributions are compulsory, and often cost more than the tax.',
    },
    priorYear: {
      title: 'How did {{priorYear}} go?',
      subtitle:
        'It decides what you pay in {{year}}. Fill in what you know: your income matters most.',
    },
    priorPayments: {
      title: 'What you paid in {{priorYear}}',
      subtitle:
        'These payments lower what you owe in {{year}}. Leave blank any that you don’t know.',
    },
    currentYear: {
      title: '{{year}} so far',
      subtitle: 'Your totals before {{date}}, your first day with Daparte.',
    },
    balanceOnly: {
      title: 'Any savings for tax?',
      subtitle: 'Leave it blank if you are starting from zero.',
    },
    pastDeadlines: {
      title: 'Did you pay these?',
      subtitle:
        'They fell due before you joined. Ticked ones count as paid, the others as overdue.',
    },
  },
  fromYear: {
    label: 'Applies from',
    start: 'The start',
    startHint: 'Every year is recalculated. Use this to correct a mistake.',
    yearHint: 'Years before {{year}} stay as they are.',
  },
  business: {
    partitaIva: 'Partita IVA',
    partitaIvaPlaceholder: '11 digits',
    startDate: 'Start date',
    startDateHint: '“Data inizio attività” on your partita IVA certificate.',
    changedRegime: 'I changed regime this year',
  },
  regime: {
    label: 'Tax regime',
    hint: 'Not sure? Forfettario invoices say so in a note.',
    forfettario: {
      name: 'Regime forfettario',
      description: 'One flat rate on a fixed share of your income. You charge no VAT.',
      priorYear: 'In {{year}} I was in regime forfettario.',
    },
    ordinario: {
      name: 'Ordinario semplificato',
      description: 'Progressive tax on income minus expenses. You charge VAT.',
      priorYear: 'In {{year}} I was in regime ordinario.',
    },
  },
  activity: {
    label: 'Occupation or ATECO code',
    search: 'Search or type a code',
    code: 'ATECO {{code}}',
    useCode: 'Use code {{code}}',
    showAll: 'Show all {{total}}',
    unlisted: 'Another activity',
    unlistedHint: 'Choose the details yourself',
    change: 'Change',
    noMatchTitle: 'Not in our list',
    noMatch:
      'Type the ATECO code on your partita IVA certificate, such as 62.10.00. Lawyers, doctors, architects and others with a cassa professionale are not covered.',
  },
  coefficient: {
    label: 'Coefficiente di redditività',
    hint: 'The share of your income that is taxed, set by law.',
    ambiguousHint:
      'The share of your income that is taxed. This code has more than one: choose the one on your last tax return, or the closest to your work.',
    groups: {
      trade: 'Shops, wholesale, food, restaurants, accommodation',
      streetTrade: 'Market stalls that don’t sell food',
      agents: 'Sales agents and trade intermediaries',
      other: 'Software, crafts, arts and all other activities',
      professional: 'Professional, technical, health, teaching and financial services',
      construction: 'Construction and real estate',
    },
  },
  split: {
    label: 'How are your acconti split?',
    hint: 'You prepay each year’s tax in two parts. The total is the same either way.',
    standard: {label: '40% in June, 60% in November', description: 'The standard split.'},
    isa: {
      label: '50% in June, 50% in November',
      description: 'For activities that have an ISA, as most common ones do.',
    },
  },
  startupRate: {
    conditions: {
      noRecentActivity: 'You were not self-employed in the three years before you started.',
      noContinuation:
        'You are not simply continuing your previous job or business. A compulsory traineeship is fine.',
      noLargeTakeover: 'You did not take over a business earning more than {{limit}} a year.',
    },
    label: 'Are all three true?',
    hint: 'If you did the same work abroad before moving to Italy, ask a commercialista before you answer yes.',
    yes: 'Yes, all three',
    no: 'No, or I’m not sure',
    eligible: '{{startupRate}} to the end of {{year}}, then {{standardRate}}',
    ineligible: 'The standard {{standardRate}}',
  },
  addizionali: {
    regional: 'Addizionale regionale',
    regionalHint: 'Usually between 1.23% and 3.33%.',
    municipal: 'Addizionale comunale',
    municipalHint: 'Up to 0.8% in most towns.',
    notice:
      'Not sure? Keep these rates for now. Your commercialista or your town’s website has the exact ones.',
  },
  pension: {
    label: 'Which INPS fund are you in?',
    hint: 'Your online INPS account shows where you are enrolled.',
    funds: {
      separata: {
        label: 'Gestione separata',
        description: 'Freelancers and consultants. You pay only on what you earn.',
      },
      artigiano: {
        label: 'Artigiani',
        description: 'Crafts and manual trades. A fixed sum each quarter, more on higher income.',
      },
      commerciante: {
        label: 'Commercianti',
        description:
          'Shops, online sales and agents. A fixed sum each quarter, more on higher income.',
      },
    },
    otherCover: 'I am also employed or retired',
    otherCoverHint:
      'With other compulsory pension cover you pay {{reducedRate}} instead of {{rate}}.',
    reduction: 'Reduced contributions',
    reductionHint: 'Choose one only if you applied to INPS for it.',
    reductions: {
      none: {label: 'No reduction', description: 'You pay the full contributions.'},
      forfettario35: {label: '35% reduction', description: 'For regime forfettario, on request.'},
      firstEnrolment50: {
        label: '50% for new members',
        description: 'For 36 months, if you first enrolled in 2025.',
      },
      pensioner50: {
        label: '50% for pensioners',
        description: 'If you are over 65 and draw an INPS pension.',
      },
    },
  },
  coverage: {
    title: 'What Daparte doesn’t cover',
    message:
      'Professional casse (lawyers, doctors, architects and others), other income such as a salary or rent, and the impatriati relief. If one applies to you, your real amounts will differ.',
  },
  figures: {
    revenue: 'Income collected in {{year}}',
    revenueHint: {
      forfettario: 'Everything clients paid you, before any expenses. Unpaid invoices don’t count.',
      ordinario: 'What clients paid you, without VAT and before any ritenuta or expenses.',
    },
    expenses: 'Deductible expenses',
    expensesHint: 'Business costs without VAT. Leave out tax and INPS.',
    withholding: 'Ritenute d’acconto',
    withholdingHint: 'Tax that clients kept back from your invoices.',
    vat: 'VAT still to pay',
    vatHint: 'VAT on sales minus VAT on purchases since 1\u00a0{{date}}; 0 if you are in credit.',
    lastQuarterVat: 'VAT for October to December',
    lastQuarterVatHint: {
      beforeCredit:
        'VAT on sales minus VAT on purchases, before the acconto; 0 if you were in credit. It sets the acconto IVA of December {{nextYear}}.',
      afterCredit:
        'VAT on sales minus VAT on purchases and any earlier credit, before the acconto; 0 if you were in credit. It sets the acconto IVA of December {{nextYear}}.',
    },
    vatCredit: 'VAT credit',
    vatCreditHint: {
      withCarried:
        'Unused credit from earlier quarters. If you are in credit since 1\u00a0{{date}}, add that too.',
      withoutCarried:
        'Only if you are in credit since 1\u00a0{{date}}. Leave out last year’s credit.',
      lastQuarter:
        'Unused credit from before October. If October to December was in credit, add that too, without the acconto.',
    },
    vatAcconto: 'Acconto IVA paid',
    vatAccontoHint: 'Code 6035 on your F24 of December {{year}}.',
    tax: 'Tax for {{year}}',
    taxPlaceholder: 'Only if you know it',
    taxHint: {
      forfettario:
        'The imposta sostitutiva on the return filed in {{nextYear}}, before acconti and without INPS. If blank, we work it out from your income.',
      ordinario:
        'The IRPEF on the return filed in {{nextYear}}, after ritenute and before acconti, without addizionali or INPS. If blank, we work it out.',
    },
    balance: 'Already set aside',
    balanceHint: 'Money you have saved for tax and INPS, and not yet paid.',
    itemisedNotice:
      'Nothing counts twice. If you later add or import transactions from this period, we use their sum or your total, whichever is larger.',
  },
  payments: {
    taxAccontiPaidCents: {
      label: 'Tax acconti for {{year}}',
      hint: 'June’s and November’s together, from your F24 forms.',
    },
    inpsAccontiPaidCents: {
      label: 'INPS acconti for {{year}}',
      hint: 'On the same forms. Leave out any fixed quarterly sums.',
    },
    inpsPaidCents: {
      label: 'All INPS paid in {{year}}',
      hint: 'Those acconti, plus any saldo and fixed quarterly sums.',
    },
    assumed: '{{amount}} (assumed)',
    notice:
      'For a blank field we assume that you earned the same in {{earlierYear}} as in {{year}}.',
    confirm: 'Confirm the assumed amounts',
  },
  pastDeadlines: {
    paid: '{{date}} · Paid',
    unpaid: '{{date}} · Overdue',
    notice:
      'These amounts come from your figures. If your F24 was different, untick it and record the real amounts in the Calendar.',
  },
  result: {
    setup: {
      title: 'Here is your target',
      subtitle: 'An estimate that grows with your income.',
      save: 'Go to Home',
    },
    edit: {
      title: 'Check and save',
      subtitle: 'This is your estimate with these answers.',
      save: 'Save changes',
    },
    target: 'Still to set aside',
    monthlySaving: '{{amount}} a month meets every deadline.',
    covered: 'What you have saved covers everything so far.',
    nothingDue: 'Nothing to set aside yet.',
    oldTarget: 'It was {{amount}} before this change.',
    unchanged: 'The same as before.',
    missingRevenue:
      'Your income for {{years}} would complete this estimate. You can add it later in your tax profile.',
    yearSeparator: ' and ',
    missingVat:
      'You left a VAT figure blank, so a VAT payment may be missing. You can add it later in your tax profile.',
    nextYearAcconti: 'Next year’s acconti add {{amount}} on 1\u00a0January.',
    example: 'Of the next {{amount}} you earn',
    nextPayment: 'Next payment',
    import: 'Import statements or invoices',
  },
  summary: {
    partitaIva: 'Partita IVA {{number}}',
    startDate: 'Started on {{date}}',
    rulesSection: 'How you are taxed',
    activity: 'Activity',
    split: {standard: 'acconti\u00a040/60', isa: 'acconti\u00a050/50'},
    rate: 'Tax rate',
    addizionali: 'Region {{regional}} · town {{municipal}}',
    pension: 'Pension fund',
    otherCover: 'other pension cover',
    fromYear: 'From {{year}}',
    openingFigures: 'Opening figures',
    openingStatus: {
      complete: 'Your totals from before you joined',
      missingRevenue: 'Add your income from before you joined',
      missingVat: 'Add your VAT from before you joined',
      assumedPayments: 'Check the deadlines that we counted as paid',
      unpaidBeforeSetup: 'A deadline from before you joined is unpaid',
      assumptions: 'Confirm the amounts that we assumed',
    },
  },
};
