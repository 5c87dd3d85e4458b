import type {Locale} from '../../locale';
import type {ClientDetails} from '../client';
import {getClientName} from '../clients';
import {getCountryName} from '../countries';
import type {ResolvedInvoice} from '../resolveInvoice';
import {DEFAULT_SDI_CODE} from '../routing';
import {DOCUMENT_LABELS} from './labels';

export interface TextBlock {
  label: string;
  heading: string;
  lines: string[];
}

type Address = Pick<ClientDetails, 'street' | 'postalCode' | 'city' | 'province'>;

function formatAddress({street, postalCode, city, province}: Address): string[] {
  return [street, [postalCode, city, province && `(${province})`].filter(Boolean).join(' ')];
}

function formatCode(label: string, code: string): string {
  return code && `${label} ${code}`;
}

function listClientDetails(client: ClientDetails, locale: Locale): string[] {
  if (client.country !== 'IT') {
    return [
      getCountryName(client.country, locale),
      formatCode(DOCUMENT_LABELS[locale].taxNumber, client.vatOrCf),
    ];
  }
  return [
    formatCode(client.type === 'person' ? 'Codice fiscale' : 'Partita IVA', client.vatOrCf),
    formatCode('Codice fiscale', client.codiceFiscale),
    client.sdiCode === DEFAULT_SDI_CODE ? '' : formatCode('Codice destinatario', client.sdiCode),
    formatCode('PEC', client.pec),
  ];
}

/** Returns the issuer's block, then the client's. */
export function buildPartyBlocks({issuer, client}: ResolvedInvoice, locale: Locale): TextBlock[] {
  const labels = DOCUMENT_LABELS[locale];
  const issuerLines = [
    ...formatAddress(issuer),
    client.country === 'IT' ? '' : getCountryName('IT', locale),
    formatCode('Partita IVA', issuer.partitaIva),
    formatCode('Codice fiscale', issuer.codiceFiscale),
  ];
  const clientLines = [...formatAddress(client), ...listClientDetails(client, locale)];
  return [
    {
      label: labels.issuer,
      heading: `${issuer.firstName} ${issuer.lastName}`.trim(),
      lines: issuerLines.filter(Boolean),
    },
    {label: labels.client, heading: getClientName(client), lines: clientLines.filter(Boolean)},
  ];
}
