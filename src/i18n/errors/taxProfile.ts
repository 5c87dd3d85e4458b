import type {TaxProfileErrorCode} from '../../../domain/taxProfile/errorCodes';
import type {ErrorTable} from './ErrorTable';

export const taxProfileErrors: ErrorTable<TaxProfileErrorCode> = {
  atecoCodeInvalid: {
    message: 'Inserisci un codice ATECO valido, ad esempio 62.10.00.',
    gloss: 'Enter a valid ATECO code, such as 62.10.00. It is on your partita IVA certificate.',
  },
  activityRequired: {
    message: 'Scegli una delle voci qui sotto.',
    gloss:
      'Tap one of the rows below: your occupation, the code that you typed, or “Another activity”.',
  },
  answerRequired: {
    message: 'Scegli una risposta per continuare.',
    gloss: 'Choose an answer to continue.',
  },
  addizionaleRateTooHigh: {
    message: 'L’aliquota è troppo alta per un’addizionale. Controlla la virgola.',
    gloss:
      'This rate is too high for an addizionale, which is a few percent at most. Check the decimal point.',
  },
};
