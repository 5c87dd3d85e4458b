export const intro = {
  position: 'Slide {{position}} of {{total}}',
  overview: {
    title: 'See what is really yours',
    message:
      'Income, expenses and what is left after tax, with no spreadsheet for your partita IVA.',
    income: 'Income',
    expenses: 'Expenses',
  },
  setAside: {
    title: 'Know what to set aside',
    message: 'Tax and INPS worked out from your real figures, long before the F24 is due.',
    setAside: 'Set aside',
    yours: 'Yours',
  },
  invoicing: {
    title: 'Invoice from your phone',
    message: 'Send e-invoices to SdI, photograph receipts and give your accountant one link.',
    invoice: 'Invoice',
    delivered: 'Delivered',
    receipt: 'Receipt',
    filed: 'Filed',
  },
};
