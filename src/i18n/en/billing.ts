export const billing = {
  plan: {
    name: 'Daparte Premium',
    current: 'Your plan',
    withoutSubscription: {free: 'You are on the Free plan', premium: 'Every feature is unlocked'},
    summaries: {
      active: 'Renews on {{date}}',
      ending: 'Yours until {{date}}',
      gracePeriod: 'Payment needed by {{date}}',
      onHold: 'On hold since {{date}}',
      expired: 'Ended on {{date}}',
    },
    notices: {
      ending: {
        title: 'Renewal is off',
        message: 'You will move to the Free plan and keep all your records.',
        action: 'Turn renewal back on',
      },
      gracePeriod: {
        title: 'Your renewal is unpaid',
        message: 'Premium stays on while the store tries the payment again.',
        action: 'Update payment method',
      },
      onHold: {
        title: 'Premium is on hold',
        message:
          'Check your payment method in the store, then restore your purchases. Your records are all here.',
        action: 'Open the store',
      },
      expired: {
        title: 'You are back on the Free plan',
        message: 'You can still read and export everything, invoices included.',
      },
    },
    periods: {yearly: 'Yearly', monthly: 'Monthly'},
    stores: {appStore: 'App Store', googlePlay: 'Google Play'},
    manage: 'Manage subscription',
  },
  features: {
    invoicing: {title: 'E-invoicing', description: 'Send to SdI and follow every status'},
    automaticSetAside: {title: 'Automatic set-aside', description: 'The tax share of each payment'},
    accountantSharing: {
      title: 'Accountant sharing',
      description: 'One link with everything they asked for',
    },
  },
  checkout: {
    offers: 'Billing period',
    loadingPrices: 'Loading prices',
    priceUnits: {yearly: 'a year', monthly: 'a month'},
    upgrade: 'Upgrade to Premium',
    resubscribe: 'Get Premium again',
    purchasing: 'Waiting for the store',
    verifying: 'Activating Premium',
    restore: 'Restore purchases',
    switchAccount: 'Use another account',
    welcome: 'Welcome to Premium',
    offline: {title: 'You are offline', message: 'Connect to subscribe or restore a purchase.'},
    results: {
      activated: {title: 'Premium is active', message: 'Every feature is ready to use.'},
      cancelled: {title: 'Purchase cancelled', message: 'You were not charged.'},
      pending: {
        title: 'Waiting for your payment',
        message:
          'Premium starts by itself when the store confirms it. There is no need to buy again.',
      },
      unverified: {
        title: 'Your purchase is safe',
        message:
          'We keep trying to confirm it, even if you reopen the app later. You will not pay twice.',
      },
      nothingToRestore: {
        title: 'Nothing to restore',
        message: 'The store account on this phone has no active Daparte subscription.',
      },
    },
  },
  terms: {
    renewal:
      'Premium is charged to your store account and renews automatically for the same period, unless you cancel in the store at least 24 hours before it ends.',
    termsOfUse: 'Terms of use',
    privacy: 'Privacy',
  },
  billingSwitch: {
    label: 'Billing',
    hint: 'Allows automatic transfers',
    offlineHint: 'Connect to change this',
  },
  automatic: {
    title: 'Automatic set-aside',
    billingOff: {
      title: 'Billing is off',
      message:
        'Turn it on so that Daparte can prepare transfers to your savings. It costs nothing extra.',
      action: 'Turn on billing',
    },
    setup: {
      title: 'Tax money, out of the way',
      action: 'Add savings account',
      steps: {
        income: {title: 'You record an income', description: 'Daparte works out its tax share'},
        transfer: {
          title: 'A transfer is ready',
          description: 'Copy its details into your banking app',
        },
        confirm: {title: 'You confirm it', description: 'Only then does it count as set aside'},
      },
    },
    limit: 'Left to transfer',
    limitCaptions: {
      open: 'to reach your estimated target',
      pending: 'after {{amount}} that you have yet to confirm',
      covered: 'Nothing to set aside for now',
    },
    rule: 'Set aside from each income',
    ruleHint: 'Prepares a transfer of its tax share, never above your target.',
    ruleExample: 'Of your next {{income}} before VAT, about {{share}} is for tax and INPS.',
    openTransfers: 'Waiting for you',
    recentTransfers: 'Latest transfers',
    transferNow: 'Transfer now',
  },
  savingsAccount: {
    title: 'Savings account',
    iban: 'IBAN',
    ibanHint: 'An account of your own, in the SEPA area.',
    holder: 'Account holder',
    holderHint: 'Exactly as your bank writes it.',
    notice:
      'Daparte has no access to your bank. It uses these details only to prepare your transfers.',
  },
  start: {
    amount: 'Amount',
    limit: '{{amount}} left to reach your target',
    suggestions: {
      label: 'Suggested amounts',
      month: 'This month’s share',
      limit: 'All that is left',
    },
    notice: 'Next you get the details to copy into your banking app.',
    offline: 'Connect to prepare a transfer.',
    action: 'Prepare transfer',
  },
  transfer: {
    title: 'Transfer to savings',
    statuses: {pending: 'To confirm', done: 'Set aside', failed: 'Not sent'},
    dates: {
      pending: 'Prepared on {{date}}',
      done: 'Completed on {{date}}',
      failed: 'Attempted on {{date}}',
    },
    toasts: {
      pending: '{{amount}} for tax is ready to transfer',
      done: '{{amount}} set aside for tax',
      failed: 'A transfer of {{amount}} needs your attention',
    },
    view: 'View',
    pending: {
      title: 'Send it from your banking app',
      message: 'Daparte has not moved this money. Copy the details, send it, then confirm here.',
    },
    done: 'This amount counts towards your target.',
    failed: 'No money moved, and your set-aside is unchanged.',
    warnings: {
      previousAccount: {
        title: 'This goes to your previous account',
        message: 'If you have not sent it yet, cancel it and start a new transfer.',
      },
      aboveTarget: {
        title: 'This is more than you still need',
        message: 'If you already logged it by hand, cancel it so that it is not counted twice.',
      },
    },
    offline: 'Connect to update this transfer.',
    recipient: 'Recipient',
    reference: 'Payment reference',
    income: 'From {{amount}} of income',
    confirm: {
      action: 'I have sent it',
      title: 'Did you send {{amount}}?',
      message: 'Confirm once your bank shows the transfer. It then counts as set aside.',
      accept: 'Yes, it is sent',
      dismiss: 'Not yet',
    },
    cancel: {
      action: 'Cancel transfer',
      title: 'Cancel this transfer?',
      message: 'This removes it from Daparte. It does not stop a transfer made at your bank.',
      dismiss: 'Keep it',
    },
    cancelled: {title: 'Transfer cancelled', message: 'It does not count towards your target.'},
  },
};
