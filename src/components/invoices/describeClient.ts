import type {ClientDetails} from '../../../domain/invoices/client';
import {getClientName} from '../../../domain/invoices/clients';
import {joinCaption} from '../../utils/joinCaption';

const APPEARANCES = {
  business: {icon: 'briefcase', tone: 'accent'},
  person: {icon: 'user', tone: 'pink'},
  foreign: {icon: 'globe', tone: 'blue'},
} as const;

/** Returns the props of a ListRow that shows `client`. */
export function describeClient(client: ClientDetails) {
  return {
    ...APPEARANCES[client.country === 'IT' ? client.type : 'foreign'],
    title: getClientName(client),
    subtitle: joinCaption([client.city, client.vatOrCf || client.codiceFiscale]),
  };
}
