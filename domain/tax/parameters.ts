import type {IsoDate} from '../dates/isoDate';

// Amounts are cents, written as euro_cents: 85_000_00 is €85,000.00.

/** Earlier years have no parameters, so they get no estimate and no deadlines. */
export const FIRST_TAX_YEAR = 2024;

const PARAMETERS_2024 = {
  /** True when the year reuses values that were published for an earlier one. */
  isProvisional: false,
  /** L. 190/2014, art. 1, c. 54, 64, 65 and 71. */
  forfettario: {
    standardRate: 0.15,
    startupRate: 0.05,
    startupYearCount: 5,
    revenueLimitCents: 85_000_00,
    exitLimitCents: 100_000_00,
  },
  /** TUIR, art. 11. */
  irpefBrackets: [
    {fromCents: 0, toCents: 28_000_00, rate: 0.23},
    {fromCents: 28_000_00, toCents: 50_000_00, rate: 0.35},
    {fromCents: 50_000_00, toCents: Infinity, rate: 0.43},
  ],
  /** TUIR, art. 13, c. 5 and 5-ter. The variable part falls to zero across its band. */
  detrazione: {
    bands: [
      {fromCents: 0, toCents: 5_500_00, fixedCents: 1_265_00, variableCents: 0},
      {fromCents: 5_500_00, toCents: 28_000_00, fixedCents: 500_00, variableCents: 765_00},
      {fromCents: 28_000_00, toCents: 50_000_00, fixedCents: 0, variableCents: 500_00},
    ],
    supplement: {fromCents: 11_000_00, toCents: 17_000_00, amountCents: 50_00},
  },
  /** Istruzioni Redditi PF, fascicolo 1, quadro RV. */
  addizionali: {maxExemptIrpefCents: 10_33, municipalAccontoShare: 0.3},
  /** The yearly INPS circulars for gestione separata and for artigiani and commercianti. */
  inps: {
    minimaleCents: 18_415_00,
    upperBandCents: 55_008_00,
    massimaleCents: 119_650_00,
    separataRate: 0.2607,
    separataOtherCoverRate: 0.24,
    artcomRate: 0.24,
    commercianteExtraRate: 0.0048,
    upperBandExtraRate: 0.01,
    maternityCents: 7_44,
    accontoShares: {separata: 0.4, artcom: 0.5},
  },
  /** L. 190/2014, art. 1, c. 77; L. 207/2024, art. 1, c. 186; L. 449/1997, art. 59, c. 15. */
  inpsReductions: {
    rates: {forfettario35: 0.35, firstEnrolment50: 0.5, pensioner50: 0.5},
    firstEnrolmentYear: 2025,
    firstEnrolmentMonthCount: 36,
  },
  /** D.Lgs. 33/2025, art. 72; D.P.R. 435/2001, art. 17. */
  taxAcconti: {
    maxExemptCents: 51_65,
    firstShare: 0.4,
    firstShareWithIsa: 0.5,
    maxDeferredFirstCents: 103_00,
  },
  /** Istruzioni Redditi PF, fascicolo 1. */
  f24: {maxDroppedSaldoCents: 12_00, maxCreditOffsetCents: 5_000_00, minRowCents: 1_03},
  /** D.Lgs. 241/1997, art. 20. The instructions round a month's interest to 0.33%. */
  instalments: {yearlyRate: 0.04, monthlyRate: 0.0033},
  /** D.P.R. 633/1972, art. 16; D.P.R. 542/1999, art. 7; L. 405/1990, art. 6. */
  vat: {
    standardRate: 0.22,
    quarterlyInterestRate: 0.01,
    maxCarriedDebitCents: 100_00,
    maxDroppedBalanceCents: 10_00,
    accontoShare: 0.88,
    maxExemptAccontoCents: 103_28,
  },
  /** D.P.R. 600/1973, art. 25. */
  withholdingRate: 0.2,
  /** The Agenzia delle Entrate's guide to bollo on electronic invoices. */
  bollo: {amountCents: 2_00, maxDeferredCents: 5_000_00},
  /** TUIR, art. 54-quinquies: an asset up to this cost is deducted at once. */
  maxExpensedAssetCents: 516_40,
  /** D.Lgs. 471/1997, art. 13; D.Lgs. 472/1997, art. 13. For violations from 1 September 2024. */
  ravvedimento: {
    fullPenaltyRate: 0.25,
    daily: {maxDayCount: 14, rate: 0.125 / 10 / 15},
    tiers: [
      {maxDayCount: 30, rate: 0.125 / 10},
      {maxDayCount: 90, rate: 0.125 / 9},
    ],
    rateUntilFiling: 0.25 / 8,
    rateAfterFiling: 0.25 / 7,
  },
  /** The yearly decree under Codice civile, art. 1284. */
  legalInterestRate: 0.025,
  /** This calendar year's saldo date for forfettari and ISA activities. D.Lgs. 13/2024, art. 37. */
  extendedSaldoDate: '2024-07-31' as IsoDate | null,
};

export type TaxParameters = typeof PARAMETERS_2024;

const PARAMETERS_2025: TaxParameters = {
  ...PARAMETERS_2024,
  /** INPS circulars 27/2025 and 38/2025. */
  inps: {
    ...PARAMETERS_2024.inps,
    minimaleCents: 18_555_00,
    upperBandCents: 55_448_00,
    massimaleCents: 120_607_00,
  },
  legalInterestRate: 0.02,
  /** D.L. 84/2025, art. 13. */
  extendedSaldoDate: '2025-07-21',
};

const PARAMETERS_2026: TaxParameters = {
  ...PARAMETERS_2025,
  /** L. 199/2025. */
  irpefBrackets: [
    {fromCents: 0, toCents: 28_000_00, rate: 0.23},
    {fromCents: 28_000_00, toCents: 50_000_00, rate: 0.33},
    {fromCents: 50_000_00, toCents: Infinity, rate: 0.43},
  ],
  /** INPS circulars 8/2026 and 14/2026. */
  inps: {
    ...PARAMETERS_2025.inps,
    minimaleCents: 18_808_00,
    upperBandCents: 56_224_00,
    massimaleCents: 122_295_00,
  },
  legalInterestRate: 0.016,
  /** D.L. 89/2026, art. 6. */
  extendedSaldoDate: '2026-07-20',
};

const PROVISIONAL_PARAMETERS: TaxParameters = {
  ...PARAMETERS_2026,
  isProvisional: true,
  /** D.M. 14 December 2026, for 2027. */
  legalInterestRate: 0.034,
  extendedSaldoDate: null,
};

const PARAMETERS_BY_YEAR: Record<number, TaxParameters> = {
  2024: PARAMETERS_2024,
  2025: PARAMETERS_2025,
  2026: PARAMETERS_2026,
};

export function getTaxParameters(year: number): TaxParameters {
  return PARAMETERS_BY_YEAR[Math.max(year, FIRST_TAX_YEAR)] ?? PROVISIONAL_PARAMETERS;
}
