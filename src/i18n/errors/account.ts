import type {AccountErrorCode} from '../../../domain/account/errorCodes';
import type {ErrorTable} from './ErrorTable';

export const accountErrors: ErrorTable<AccountErrorCode> = {
  exportRequired: {
    message: 'Prima di eliminare l’account, esporta le fatture emesse.',
    gloss: 'Export your issued invoices before you delete the account.',
  },
  exportExpired: {
    message: 'Questa esportazione è scaduta. Creane una nuova.',
    gloss: 'This export has expired. Create a new one.',
  },
  deletionStarted: {
    message: 'L’eliminazione è già iniziata e non si può più annullare.',
    gloss: 'The deletion has already started and can no longer be cancelled.',
  },
};
