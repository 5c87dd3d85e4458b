import type {Client, ClientDetails} from './client';
import {getClientName, isSameClient, toClientDetails} from './clients';
import type {InvoiceContent} from './invoice';
import {validClientSchema} from './validClient';

interface LinkOptions {
  clients: readonly Client[];
  /** The client as it was when the editor opened. */
  initialClient: ClientDetails;
  newClientId: string;
}

interface ClientLink {
  clientId: string | null;
  /** The client record to create or update, if any. */
  changedClient: (ClientDetails & {id: string}) | null;
}

function hasSameDetails(left: ClientDetails, right: ClientDetails): boolean {
  return JSON.stringify(toClientDetails(left)) === JSON.stringify(toClientDetails(right));
}

/** A picked client still matches after a correction of either its name or its tax number. */
function findSavedClient({client, clientId}: InvoiceContent, clients: readonly Client[]) {
  const picked = clients.find(({id}) => id === clientId);
  const isStillPicked =
    picked && (isSameClient(picked, client) || getClientName(picked) === getClientName(client));
  return isStillPicked ? picked : clients.find(saved => isSameClient(saved, client));
}

/**
 * Relates the client typed in an invoice to the saved clients. Only valid details are saved, and
 * only edited ones replace a saved client, so that an old draft cannot restore an old address.
 */
export function linkClient(
  content: InvoiceContent,
  {clients, initialClient, newClientId}: LinkOptions,
): ClientLink {
  const saved = findSavedClient(content, clients);
  const details = validClientSchema.safeParse(content.client).data;
  const isUnchanged =
    saved && [initialClient, saved].some(other => hasSameDetails(content.client, other));
  if (!details || isUnchanged) {
    return {clientId: saved?.id ?? null, changedClient: null};
  }
  const id = saved?.id ?? newClientId;
  return {clientId: id, changedClient: {...details, id}};
}
