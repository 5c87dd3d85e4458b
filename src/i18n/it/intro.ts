import type {intro as english} from '../en/intro';

export const intro: typeof english = {
  position: 'Pagina {{position}} di {{total}}',
  overview: {
    title: 'Scopri quanto è tuo',
    message:
      'Incassi, spese e quello che resta dopo le tasse, senza fogli di calcolo per la tua partita IVA.',
    income: 'Incassi',
    expenses: 'Spese',
  },
  setAside: {
    title: 'Metti da parte il giusto',
    message: 'Imposte e INPS calcolati sui tuoi numeri reali, molto prima della scadenza dell’F24.',
    setAside: 'Da parte',
    yours: 'Tuoi',
  },
  invoicing: {
    title: 'Fattura dal telefono',
    message:
      'Invia le fatture allo SdI, fotografa gli scontrini e dai al commercialista un solo link.',
    invoice: 'Fattura',
    delivered: 'Consegnata',
    receipt: 'Scontrino',
    filed: 'Archiviato',
  },
};
