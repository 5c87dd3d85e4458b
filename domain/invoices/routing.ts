import type {ClientDetails} from './client';

const SDI_MAIL_DOMAIN = 'pec.fatturapa.it';
/** SdI delivers to the PEC if there is one, and otherwise to the client's online tax account. */
export const DEFAULT_SDI_CODE = '0000000';
export const FOREIGN_SDI_CODE = 'XXXXXXX';
const SAN_MARINO_SDI_CODE = '2R4GTO8';

export function isSdiAddress(address: string): boolean {
  return address.toLowerCase().endsWith(`@${SDI_MAIL_DOMAIN}`);
}

/** Returns the `CodiceDestinatario` and `PECDestinatario` of a validated client. */
export function getRouting(client: ClientDetails): {sdiCode: string; pec: string | null} {
  if (client.country === 'SM' && client.type === 'business') {
    return {sdiCode: SAN_MARINO_SDI_CODE, pec: null};
  }
  if (client.country !== 'IT') {
    return {sdiCode: FOREIGN_SDI_CODE, pec: null};
  }
  const sdiCode = client.sdiCode || DEFAULT_SDI_CODE;
  return {sdiCode, pec: sdiCode === DEFAULT_SDI_CODE && client.pec ? client.pec : null};
}

/** SdI records an invoice to a foreign client, but does not deliver it, whatever its notice says. */
export function isDeliverable(client: ClientDetails): boolean {
  return getRouting(client).sdiCode !== FOREIGN_SDI_CODE;
}
