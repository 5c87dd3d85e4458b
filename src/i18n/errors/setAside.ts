import type {SetAsideErrorCode} from '../../../domain/setAside/errorCodes';
import type {ErrorTable} from './ErrorTable';

export const setAsideErrors: ErrorTable<SetAsideErrorCode> = {
  withdrawalExceedsBalance: {
    message: 'Non puoi prelevare più di quanto hai da parte.',
    gloss: 'You cannot take out more than you have set aside.',
  },
};
