import type {TransactionErrorCode} from '../../../domain/transactions/errorCodes';
import type {ErrorTable} from './ErrorTable';

export const transactionErrors: ErrorTable<TransactionErrorCode> = {
  vatExceedsAmount: {
    message: 'L’IVA non può superare l’importo totale.',
    gloss: 'The VAT cannot be more than the total amount, which includes it.',
  },
  withholdingExceedsAmount: {
    message: 'La ritenuta non può superare l’importo senza IVA.',
    gloss: 'The ritenuta d’acconto cannot be more than the amount without VAT.',
  },
};
