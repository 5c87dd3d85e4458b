import type {AuthErrorCode} from '../../../domain/auth/errorCodes';
import type {ErrorTable} from './ErrorTable';

export const authErrors: ErrorTable<AuthErrorCode> = {
  credentialsInvalid: {
    message: 'E-mail o password non corretta.',
    gloss: 'The e-mail address or the password is wrong.',
  },
  emailInUse: {
    message: 'Esiste già un account con questa e-mail. Accedi con la password o con un codice.',
    gloss: 'An account with this e-mail already exists. Sign in with your password or a code.',
  },
  passwordTooShort: {
    message: 'La password deve avere almeno 8 caratteri.',
    gloss: 'The password must have at least 8 characters.',
  },
  accountDisabled: {
    message: 'Questo account è stato disattivato o è in corso di eliminazione.',
    gloss: 'This account has been disabled or is being deleted.',
  },
  signInCodeFormat: {
    message: 'Inserisci le 6 cifre del codice.',
    gloss: 'Enter the 6 digits of the code.',
  },
  signInCodeIncorrect: {
    message: 'Il codice non è corretto. Usa quello dell’e-mail più recente.',
    gloss: 'The code is wrong. Use the one in the most recent e-mail.',
  },
  signInCodeExpired: {
    message: 'Il codice è scaduto o è già stato usato. Richiedine uno nuovo.',
    gloss: 'The code has expired or was already used. Ask for a new one.',
  },
  signInCodeLocked: {
    message: 'Troppi tentativi errati. Richiedi un nuovo codice.',
    gloss: 'Too many wrong attempts. Ask for a new code.',
  },
  signInCodeNotSent: {
    message: 'Invio del codice non riuscito. Controlla l’indirizzo e riprova.',
    gloss: 'The code could not be sent. Check the address and try again.',
  },
};
