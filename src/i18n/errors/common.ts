import type {CommonErrorCode} from '../../../domain/errors/commonErrorCodes';
import type {ErrorTable} from './ErrorTable';

export const commonErrors: ErrorTable<CommonErrorCode> = {
  unknown: {
    message: 'Qualcosa è andato storto. Riprova.',
    gloss: 'Something went wrong. Try again.',
  },
  networkUnavailable: {
    message: 'Connessione assente. Controlla la rete e riprova.',
    gloss: 'There is no connection. Check your network and try again.',
  },
  storageFailed: {
    message: 'Salvataggio non riuscito. Libera spazio sul telefono e riprova.',
    gloss: 'This could not be saved. Free some space on your phone and try again.',
  },
  storageUnreadable: {
    message: 'Impossibile leggere i dati sul telefono. Riprova.',
    gloss: 'The data on your phone could not be read. Try again.',
  },
  unauthenticated: {
    message: 'La sessione è scaduta. Accedi di nuovo.',
    gloss: 'Your session has expired. Sign in again.',
  },
  permissionDenied: {
    message: 'La modifica non è stata accettata.',
    gloss:
      'This change was not accepted, so it exists only on this phone. Edit it, try again or discard it.',
  },
  premiumRequired: {
    message: 'Questa funzione richiede il piano Premium.',
    gloss: 'This feature needs the Premium plan.',
  },
  invalidInput: {
    message: 'Controlla i dati inseriti.',
    gloss: 'Something you entered is not valid. Check it and try again.',
  },
  notFound: {
    message: 'Elemento non trovato. Potrebbe essere stato eliminato.',
    gloss: 'The item was not found. It may have been deleted.',
  },
  rateLimited: {
    message: 'Troppi tentativi. Riprova più tardi.',
    gloss: 'Too many attempts. Try again later.',
  },
  required: {message: 'Compila questo campo.', gloss: 'Fill in this field.'},
  textTooLong: {message: 'Il testo è troppo lungo.', gloss: 'The text is too long. Shorten it.'},
  amountRequired: {message: 'Inserisci un importo.', gloss: 'Enter an amount.'},
  amountInvalid: {
    message: 'Inserisci un importo valido, con al massimo due decimali.',
    gloss: 'Enter a valid amount in euro with at most two decimals, such as 1,234.56.',
  },
  amountNegative: {
    message: 'Inserisci l’importo senza il segno meno.',
    gloss: 'Enter the amount without a minus sign.',
  },
  amountZero: {
    message: 'L’importo deve essere maggiore di zero.',
    gloss: 'The amount must be more than zero.',
  },
  amountTooLarge: {
    message: 'L’importo massimo è 99.999.999,99 €.',
    gloss: 'The largest possible amount is €99,999,999.99.',
  },
  percentInvalid: {
    message: 'Inserisci una percentuale tra 0 e 100.',
    gloss: 'Enter a percentage between 0 and 100.',
  },
  dateInvalid: {message: 'Scegli una data valida.', gloss: 'Choose a valid date.'},
  dateInFuture: {
    message: 'La data non può essere nel futuro.',
    gloss: 'The date cannot be in the future.',
  },
  emailInvalid: {
    message: 'Inserisci un indirizzo e-mail valido.',
    gloss: 'Enter a valid e-mail address.',
  },
  ibanInvalid: {
    message: 'L’IBAN non è valido. Controlla ogni carattere.',
    gloss: 'The IBAN is not valid. Check each character.',
  },
  partitaIvaLength: {
    message: 'La partita IVA deve avere 11 cifre.',
    gloss: 'A partita IVA must have 11 digits.',
  },
  partitaIvaCheckDigit: {
    message: 'La partita IVA non è valida. Controlla le cifre.',
    gloss: 'This partita IVA is not valid. One of its digits is probably mistyped.',
  },
};
