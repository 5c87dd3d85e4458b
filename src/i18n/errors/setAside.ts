import type {SetAsideErrorCode} from '../../../domain/setAside/errorCodes';
import type {ErrorTable} from './ErrorTable';

export const setAsideErrors: ErrorTable<SetAsideErrorCode> = {
  withdrawalExceedsBalance: {
    message: 'Non puoi prelevare più di quanto hai da parte.',
    gloss: 'You cannot take out more than you have set aside.',
  },
  transferAlreadySpent: {
    message: 'Hai già usato questa somma. Annulla prima il pagamento o il prelievo.',
    gloss: 'You have already used this money. Undo the payment or withdrawal first.',
  },
};
