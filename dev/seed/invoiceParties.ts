import {toClientDetails} from '../../domain/invoices/clients';

export const SAMPLE_ISSUER = {
  firstName: 'Mario',
  lastName: 'Rossi',
  codiceFiscale: 'RSSMRA80A01H501U',
  street: 'Via dei Tigli 8',
  postalCode: '00184',
  city: 'Roma',
  province: 'RM',
  iban: 'IT60X0542811101000000123456',
};

const MILANO = {postalCode: '20121', city: 'Milano', province: 'MI'};
const BOLOGNA = {postalCode: '40121', city: 'Bologna', province: 'BO'};

/** The clients that the Premium businesses name in their fees, by record id. */
export const SAMPLE_CLIENTS = {
  officina: toClientDetails({
    name: 'Officina Blu S.r.l.',
    vatOrCf: '76543210017',
    sdiCode: 'ABC1234',
    street: 'Via delle Officine 12',
    ...MILANO,
  }),
  aurora: toClientDetails({
    name: 'Studio Aurora S.r.l.',
    vatOrCf: '87654320016',
    sdiCode: 'DEF5678',
    street: 'Corso Aurora 41',
    ...MILANO,
  }),
  faro: toClientDetails({
    name: 'Editrice Faro S.p.A.',
    vatOrCf: '23456780016',
    pec: 'faro@pec.example.com',
    street: 'Via dei Librai 3',
    ...BOLOGNA,
  }),
  adriatica: toClientDetails({
    name: 'Logistica Adriatica S.p.A.',
    vatOrCf: '34567890016',
    sdiCode: 'GHI9012',
    street: 'Via del Porto 90',
    ...BOLOGNA,
  }),
  cantine: toClientDetails({
    name: 'Cantine del Sole S.r.l.',
    vatOrCf: '98765430016',
    sdiCode: 'JKL3456',
    street: 'Strada delle Vigne 7',
    ...BOLOGNA,
  }),
  nordlicht: toClientDetails({
    name: 'Nordlicht GmbH',
    vatOrCf: 'DE123456788',
    street: 'Musterstraße 5',
    postalCode: '10115',
    city: 'Berlin',
    country: 'DE',
  }),
};
