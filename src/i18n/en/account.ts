export const account = {
  export: {
    title: 'Export your data',
    idleTitle: 'A copy of everything',
    idleMessage: 'Yours to keep, on every plan. Save it to your files or send it anywhere.',
    start: 'Create export',
    runningTitle: 'Creating your export',
    runningMessage: 'Keep this screen open. With many receipts it takes a few minutes.',
    preparing: 'Gathering your data',
    downloading: 'Downloading file {{partNumber}} of {{partCount}}',
    readyTitle: 'Your export is ready',
    savedTitle: 'Export complete',
    summary_one: '{{count}} ZIP file, about {{size}} once opened.',
    summary_other: '{{count}} ZIP files, about {{size}} once opened.',
    share: 'Save or share',
    shareAgain: 'Share again',
    lastExport: 'Last export: {{date}}',
    unsent_one: '{{count}} change is only on this phone and may be left out.',
    unsent_other: '{{count}} changes are only on this phone and may be left out.',
    missingFiles_one: '{{count}} attachment has not been uploaded, so it is left out.',
    missingFiles_other: '{{count}} attachments have not been uploaded, so they are left out.',
    contents: {
      records: {title: 'Every record', message: 'As CSV for Excel, and as JSON'},
      invoices: {title: 'Your invoices', message: 'The XML sent to SdI, and a PDF copy'},
      attachments: {title: 'Receipts', message: 'Every photo and attachment'},
    },
  },
  deletion: {
    title: 'Delete account',
    heading: 'Before you go',
    introduction:
      'Your account is deleted {{dayCount}} days after you ask. Until then, you can sign in and cancel.',
    effects: {
      now: {
        title: 'Right away',
        message: 'Your records leave this phone, and your shared links stop opening.',
      },
      removed: {
        title: 'What is deleted',
        message: 'Your transactions, receipts, clients, drafts, tax profile and sign-in.',
      },
      kept: {
        title: 'What the law keeps',
        message: 'Issued invoices, for ten years. Nobody can open them from the app, you included.',
      },
    },
    exportTitle: 'Export your data first',
    exportMessage_one: 'You have sent {{count}} invoice, and you must keep your own copy.',
    exportMessage_other: 'You have sent {{count}} invoices, and you must keep your own copy.',
    exportOptional: 'Keep a copy of everything',
    subscriptionTitle: 'Cancel Premium in the store',
    subscriptionMessage: 'Deleting your account does not stop the store from charging you.',
    subscriptionAction: 'Manage subscription',
    action: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmMessage: 'You will be signed out. From {{date}}, nothing can be recovered.',
    unsent_one: '{{count}} change that is only on this phone is lost now.',
    unsent_other: '{{count}} changes that are only on this phone are lost now.',
    requested: 'Your account will be deleted on {{date}}',
  },
  pending: {
    title: 'Your account will be deleted\non {{date}}',
    message: 'You asked us to delete {{email}}. Until that day, everything is still here.',
    cancel: 'Keep my account',
    cancelled: 'Deletion cancelled',
  },
  privacy: {
    title: 'Privacy',
    heading: 'Your books are yours',
    introduction: 'Daparte has no advertising and no usage tracking.',
    version: 'Version {{version}}',
    sections: {
      stored: 'What is stored',
      sent: 'What is sent, and to whom',
      choices: 'Your choices',
    },
    facts: {
      server: {
        title: 'On our servers',
        message:
          'Your e-mail address, tax profile, records, clients, IBANs, invoices and receipts, in Google Firebase. They travel encrypted, and no other user can read them. Server logs record your IP address.',
      },
      retention: {
        title: 'For how long',
        message:
          'Until you delete your account. A record that you delete stays until then, hidden. Issued invoices stay for ten years, as the law requires.',
      },
      phone: {
        title: 'On this phone',
        message:
          'A copy of your records and photos, so the app works offline. Signing out removes it.',
      },
      documents: {
        title: 'Receipts and imports',
        message:
          'Our own server reads them, with no outside service. We keep what you import and the file’s name, not the bank statement itself.',
      },
      sdi: {
        title: 'Agenzia delle Entrate',
        message:
          'Each invoice that you send goes to SdI through our PEC mailbox, which keeps the proof of delivery.',
      },
      accountant: {
        title: 'Your accountant',
        message:
          'The documents that you select, a tax summary, and your name, e-mail address and partita IVA. Anyone with the link can open it for {{dayCount}} days.',
      },
      mail: {
        title: 'Our e-mail provider',
        message: 'Sign-in codes and the e-mails to your accountant, with the recipient’s address.',
      },
      store: {
        title: 'Apple or Google',
        message: 'Your purchase reference, to check your subscription. We never see your card.',
      },
      crashes: {
        title: 'Bugsnag',
        message:
          'If the app fails: the error, the app version and your account’s random id. After a crash, also technical details of the phone, such as its system version.',
      },
    },
  },
};
