import type {YearSettings} from '../taxProfile/taxProfile';

/** Each `rate` applies to the whole fee. `paymentCode` is the XML's `CausalePagamento`. */
export const WITHHOLDING_TYPES = [
  {id: 'professionalFee', rate: 0.2, paymentCode: 'A'},
  {id: 'condominiumContract', rate: 0.04, paymentCode: 'W'},
  // 23% of half the commission, or of a fifth for an agent who has staff.
  {id: 'commission', rate: 0.115, paymentCode: 'R'},
  {id: 'reducedCommission', rate: 0.046, paymentCode: 'R'},
] as const;

export const DEFAULT_WITHHOLDING_TYPE = WITHHOLDING_TYPES[0];

export function findWithholdingType(rate: number | null) {
  return WITHHOLDING_TYPES.find(type => type.rate === rate) ?? null;
}

/** A professional's fees are subject to ritenuta. An artigiano's or a trader's mostly are not. */
export function getDefaultWithholdingRate({
  regime,
  inpsFund,
}: Pick<YearSettings, 'regime' | 'inpsFund'>): number | null {
  return regime === 'ordinario' && inpsFund === 'separata' ? DEFAULT_WITHHOLDING_TYPE.rate : null;
}
