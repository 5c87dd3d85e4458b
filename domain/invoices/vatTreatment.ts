import type {Regime} from '../taxProfile/taxProfile';
import type {ClientDetails} from './client';
import {normalizeCode} from './clients';
import {isEuCountry} from './countries';
import type {VatTreatment} from './invoice';

export const NATURA = {
  disbursement: 'N1',
  suppliedAbroad: 'N2.1',
  forfettario: 'N2.2',
  exempt: 'N4',
} as const;

/** An EU business that gives no VAT number is treated as a consumer. */
export function isSuppliedAbroad(client: ClientDetails): boolean {
  const isForeignBusiness = client.type === 'business' && client.country !== 'IT';
  const hasVatNumber = normalizeCode(client.vatOrCf) !== '';
  return isForeignBusiness && (hasVatNumber || !isEuCountry(client.country));
}

export function isReverseCharge(natura: string | null, client: ClientDetails): boolean {
  return natura === NATURA.suppliedAbroad && isEuCountry(client.country);
}

/** Applies the place-of-supply rules for services. */
export function getVatTreatment(
  regime: Regime,
  client: ClientDetails,
  requestedRate: number,
): VatTreatment {
  if (isSuppliedAbroad(client)) {
    return {vatRate: 0, natura: NATURA.suppliedAbroad};
  }
  if (regime === 'forfettario') {
    return {vatRate: 0, natura: NATURA.forfettario};
  }
  if (requestedRate > 0) {
    return {vatRate: requestedRate, natura: null};
  }
  // Consulting and similar services to a consumer outside the EU are supplied abroad.
  return {vatRate: 0, natura: isEuCountry(client.country) ? NATURA.exempt : NATURA.suppliedAbroad};
}

/** A recharged bollo is part of the fee under regime forfettario, and a disbursement otherwise. */
export function getBolloTreatment(regime: Regime): VatTreatment {
  return {vatRate: 0, natura: regime === 'forfettario' ? NATURA.forfettario : NATURA.disbursement};
}
