import type {YearRules} from '../tax/estimate/yearRules';
import type {PaymentKind} from './deadline';
import {isSplittable, type RowKey} from './rowKey';

/** A field of the form that the app cannot know. INPS issues the first two. */
export type ExternalField = 'inpsOfficeCode' | 'inpsCode' | 'regionCode' | 'municipalityCode';

export interface F24Fields {
  section: 'erario' | 'inps' | 'regioni' | 'tributiLocali';
  /** The codice tributo, or the causale in the INPS section. */
  code: string;
  year: number;
  /** The rateazione field: "0206" is the second of six instalments. Null leaves it blank. */
  instalmentCode: string | null;
  /** The periodo di riferimento of an INPS row, as MM/YYYY. */
  period: {from: string; to: string} | null;
  externalFields: ExternalField[];
}

interface TaxCodes extends Pick<F24Fields, 'section' | 'externalFields'> {
  codes: Partial<Record<PaymentKind | 'interest', string>>;
}

function defineErarioCodes(codes: TaxCodes['codes']): TaxCodes {
  return {section: 'erario', externalFields: [], codes};
}

const TAX_CODES = {
  forfettario: defineErarioCodes({
    saldo: '1792',
    acconto1: '1790',
    acconto2: '1791',
    interest: '1668',
  }),
  ordinario: defineErarioCodes({
    saldo: '4001',
    acconto1: '4033',
    acconto2: '4034',
    interest: '1668',
  }),
  vat: defineErarioCodes({q1: '6031', q2: '6032', q3: '6033', q4: '6099', acconto1: '6035'}),
  bollo: defineErarioCodes({q1: '2521', q2: '2522', q3: '2523', q4: '2524'}),
  regionalTax: {
    section: 'regioni',
    externalFields: ['regionCode'],
    codes: {saldo: '3801', interest: '3805'},
  },
  municipalTax: {
    section: 'tributiLocali',
    externalFields: ['municipalityCode'],
    codes: {saldo: '3844', acconto1: '3843', interest: '3857'},
  },
} satisfies Record<string, TaxCodes>;

function getInstalmentCode(key: RowKey, instalmentCount: number): string | null {
  const isAnnualVat = key.levy === 'vat' && key.paymentKind === 'q4';
  if (key.isInterest || !(isSplittable(key) || isAnnualVat)) {
    return null;
  }
  return key.instalmentNumber === null ? '0101' : `0${key.instalmentNumber}0${instalmentCount}`;
}

function getTaxFields(taxCodes: TaxCodes, key: RowKey, instalmentCount: number): F24Fields | null {
  const {section, externalFields, codes} = taxCodes;
  const code = codes[key.isInterest ? 'interest' : key.paymentKind];
  if (!code) {
    return null;
  }
  const instalmentCode = getInstalmentCode(key, instalmentCount);
  return {section, code, year: key.taxYear, instalmentCode, period: null, externalFields};
}

function getInpsCausale(key: RowKey, {settings}: YearRules): string {
  const instalmentSuffix = key.instalmentNumber === null ? '' : 'R';
  if (settings.inpsFund === 'separata') {
    const causale = settings.hasOtherPensionCover ? 'P10' : 'PXX';
    return key.isInterest ? 'DPPI' : causale + instalmentSuffix;
  }
  const causali =
    settings.artcomCategory === 'artigiano'
      ? {fixed: 'AF', variable: 'AP', interest: 'API'}
      : {fixed: 'CF', variable: 'CP', interest: 'CPI'};
  if (key.levy === 'inpsFixed') {
    return causali.fixed;
  }
  return key.isInterest ? causali.interest : causali.variable + instalmentSuffix;
}

function getInpsFields(key: RowKey, rules: YearRules): F24Fields {
  return {
    section: 'inps',
    code: getInpsCausale(key, rules),
    year: key.taxYear,
    instalmentCode: null,
    period: {from: `01/${key.taxYear}`, to: `12/${key.taxYear}`},
    externalFields:
      rules.settings.inpsFund === 'separata' ? ['inpsOfficeCode'] : ['inpsOfficeCode', 'inpsCode'],
  };
}

/** Null for a user-added deadline, and for reverse-charge VAT, which an accountant must file. */
export function getF24Fields(
  key: RowKey,
  rules: YearRules,
  instalmentCount: number,
): F24Fields | null {
  switch (key.levy) {
    case 'custom':
    case 'reverseChargeVat':
      return null;
    case 'inps':
    case 'inpsFixed':
      return getInpsFields(key, rules);
    case 'incomeTax':
      return getTaxFields(TAX_CODES[rules.regime], key, instalmentCount);
    default:
      return getTaxFields(TAX_CODES[key.levy], key, instalmentCount);
  }
}
