import {AppError} from '../errors/AppError';
import type {Locale} from '../locale';
import {clientDetailsSchema, type Client, type ClientDetails} from './client';
import {isEuCountry} from './countries';
import type {Invoice} from './invoice';
import {filterByQuery, sortByName} from './search';

/** Removes the spacing and punctuation of a typed code, and converts it to upper case. */
export function normalizeCode(text: string): string {
  return text.replace(/[\s./-]/g, '').toUpperCase();
}

export function getClientName(client: ClientDetails): string {
  return client.type === 'person' ? `${client.firstName} ${client.lastName}`.trim() : client.name;
}

/** The default language of the PDF copy. */
export function getClientLocale(client: ClientDetails): Locale {
  return client.country === 'IT' || client.country === 'SM' ? 'it' : 'en';
}

export function isItalianBusiness(client: ClientDetails): boolean {
  return client.type === 'business' && client.country === 'IT';
}

/** Returns the client's main tax number, without the country prefix of a VAT number. */
export function getTaxNumber(client: ClientDetails): string {
  const code = normalizeCode(client.vatOrCf || client.codiceFiscale);
  const prefix = client.country === 'GR' ? 'EL' : client.country;
  const canHavePrefix =
    client.type === 'business' && (isEuCountry(client.country) || client.country === 'SM');
  return canHavePrefix && code.startsWith(prefix) ? code.slice(prefix.length) : code;
}

/** The country with the tax number, or with the name where there is no tax number. */
export function getClientKey(client: ClientDetails): string {
  return `${client.country}|${getTaxNumber(client) || getClientName(client).toLowerCase()}`;
}

export function isSameClient(left: ClientDetails, right: ClientDetails): boolean {
  return getClientKey(left) === getClientKey(right);
}

/** Returns the fields that an invoice copies from a saved client, or blank fields. */
export function toClientDetails(client: Partial<ClientDetails> = {}): ClientDetails {
  return clientDetailsSchema.parse(client);
}

/** Matches name, tax numbers and city. Sorted by name. */
export function searchClients(clients: readonly Client[], query: string): Client[] {
  const matches = filterByQuery(
    clients,
    client => `${getClientName(client)} ${client.vatOrCf} ${client.codiceFiscale} ${client.city}`,
    query,
  );
  return sortByName(matches, getClientName, query);
}

export function assertClientDeletable(clientId: string, invoices: readonly Invoice[]): void {
  const invoiceCount = invoices.filter(
    invoice => invoice.clientId === clientId && invoice.deletedAt === null,
  ).length;
  if (invoiceCount > 0) {
    throw new AppError(
      'clientHasInvoices',
      `${invoiceCount} invoices refer to client ${clientId}`,
      {
        invoiceCount,
      },
    );
  }
}
