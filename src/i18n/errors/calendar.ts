import type {CalendarErrorCode} from '../../../domain/calendar/errorCodes';
import type {ErrorTable} from './ErrorTable';

export const calendarErrors: ErrorTable<CalendarErrorCode> = {
  creditExceedsDebits: {
    message: 'I crediti non possono superare gli importi a debito.',
    gloss:
      'The credits cannot be more than the amounts to pay: an F24 never totals less than zero.',
  },
  deadlineAlreadyPaid: {
    message: 'Per questa scadenza non resta nulla da pagare.',
    gloss: 'Nothing is left to pay for this deadline.',
  },
  finalAnswerRequired: {
    message: 'Indica se l’importo è definitivo o se pagherai il resto.',
    gloss: 'Say whether this is the final amount or you will pay the rest later.',
  },
  instalmentsUnavailable: {
    message: 'Non è possibile modificare le rate di questa scadenza.',
    gloss:
      'The instalments of this deadline cannot be changed. Only a saldo and first acconto with no payment yet can be split.',
  },
};
