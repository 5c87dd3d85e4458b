import type {YearSettings} from '../../domain/taxProfile/taxProfile';
import type {ExpenseCategory} from '../../domain/transactions/categories';

export interface SampleBusiness {
  partitaIva: string;
  /** The number of whole years before the current one. */
  finishedYearCount: number;
  settings: Partial<YearSettings> & Pick<YearSettings, 'regime' | 'inpsFund'>;
  vatRate: number;
  withholdingRate: number;
  /** One is collected each month, in rotation. */
  fees: {client: string; netCents: number}[];
  /** Two are paid each month, in rotation, and all of them in the last two months. */
  expenses: {supplier: string; category: ExpenseCategory; netCents: number}[];
}

export const NEW_FORFETTARIO: SampleBusiness = {
  partitaIva: '12345678903',
  finishedYearCount: 0,
  settings: {
    regime: 'forfettario',
    coefficient: 0.78,
    atecoCode: '74.12.09',
    occupationId: 'graphicDesigner',
    hasIsa: true,
    inpsFund: 'separata',
  },
  vatRate: 0,
  withholdingRate: 0,
  fees: [],
  expenses: [],
};

export const FORFETTARIO: SampleBusiness = {
  ...NEW_FORFETTARIO,
  finishedYearCount: 2,
  fees: [
    {client: 'Studio Aurora S.r.l.', netCents: 420_000},
    {client: 'Nordlicht GmbH', netCents: 280_000},
    {client: 'Officina Blu S.r.l.', netCents: 260_200},
    {client: 'Editrice Faro S.p.A.', netCents: 345_000},
    {client: 'Nordlicht GmbH', netCents: 150_000},
  ],
  expenses: [
    {supplier: 'Coworking Navigli', category: 'workspace', netCents: 25_000},
    {supplier: 'Rete Mobile', category: 'phone', netCents: 3000},
    {supplier: 'Ferrovie Padane', category: 'travel', netCents: 6380},
    {supplier: 'Trattoria del Ponte', category: 'meals', netCents: 4250},
    {supplier: 'Pixel Software', category: 'software', netCents: 3659},
  ],
};

export const ORDINARIO: SampleBusiness = {
  partitaIva: '11111111115',
  finishedYearCount: 2,
  settings: {
    regime: 'ordinario',
    atecoCode: '70.20.09',
    occupationId: 'businessConsultant',
    hasIsa: true,
    inpsFund: 'separata',
  },
  vatRate: 0.22,
  withholdingRate: 0.2,
  fees: [
    {client: 'Logistica Adriatica S.p.A.', netCents: 720_000},
    {client: 'Officina Blu S.r.l.', netCents: 480_000},
    {client: 'Cantine del Sole S.r.l.', netCents: 610_000},
  ],
  expenses: [
    {supplier: 'Uffici Porta Nuova', category: 'workspace', netCents: 65_000},
    {supplier: 'Rete Mobile', category: 'phone', netCents: 4500},
    {supplier: 'Carburanti Est', category: 'vehicle', netCents: 9000},
    {supplier: 'Albergo Centrale', category: 'meals', netCents: 14_000},
    {supplier: 'Scuola di Impresa', category: 'training', netCents: 29_000},
  ],
};

export const ARTIGIANO: SampleBusiness = {
  partitaIva: '22222222220',
  finishedYearCount: 1,
  settings: {
    regime: 'forfettario',
    coefficient: 0.86,
    atecoCode: '43.21.01',
    occupationId: 'electrician',
    hasIsa: true,
    inpsFund: 'artcom',
  },
  vatRate: 0,
  withholdingRate: 0,
  fees: [
    {client: 'Condominio Le Querce', netCents: 310_000},
    {client: 'Panificio Al Mulino', netCents: 185_000},
    {client: 'Residence Belvedere', netCents: 264_000},
  ],
  expenses: [
    {supplier: 'Elettroforniture Nord', category: 'materials', netCents: 38_420},
    {supplier: 'Carburanti Est', category: 'vehicle', netCents: 7500},
    {supplier: 'Ferramenta Centrale', category: 'equipment', netCents: 11_990},
  ],
};
