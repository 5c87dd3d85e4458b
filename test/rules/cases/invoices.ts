import type {ClientDetails} from '../../../domain/invoices/client';
import type {RuleCase} from '../RuleCase';

const partyFields = {
  firstName: 'Mario',
  lastName: 'Rossi',
  codiceFiscale: 'RSSMRA80A01H501U',
  street: 'Via Roma 1',
  postalCode: '20121',
  city: 'Milano',
  province: 'MI',
};

const clientDetails: ClientDetails = {
  ...partyFields,
  type: 'business',
  name: 'Esempio S.r.l.',
  vatOrCf: '12345678903',
  sdiCode: 'ABC1234',
  pec: 'fatture@pec.example.com',
  country: 'IT',
};

export const clientCase: RuleCase = {
  collection: 'clients',
  isSingleton: false,
  clientValues: clientDetails,
};

export const issuerCase: RuleCase = {
  collection: 'issuer',
  isSingleton: true,
  clientValues: {
    ...partyFields,
    iban: 'IT60X0542811101000000123456',
    lastUsedNumber: 14,
    lastUsedNumberYear: 2026,
    isHealthProvider: false,
  },
};

export const invoiceCase: RuleCase = {
  collection: 'invoices',
  isSingleton: false,
  clientValues: {
    type: 'creditNote',
    creditedInvoiceId: 'invoice-0',
    date: '2026-10-15',
    dueDate: '2026-11-14',
    clientId: 'client-1',
    client: clientDetails,
    lines: [{description: 'Consulenza', qty: 1.5, unitCents: 40_000, vatRate: 0.22}],
    isBolloRecharged: true,
    hasRivalsa: true,
    withholdingRate: 0.2,
    isHealthService: false,
    note: 'Storno parziale',
    version: 'version-1',
    createdAt: '2026-10-15T09:00:00.000Z',
  },
};
