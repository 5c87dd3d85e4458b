import type {AccountantErrorCode} from '../../../domain/accountant/errorCodes';
import type {ErrorTable} from './ErrorTable';

export const accountantErrors: ErrorTable<AccountantErrorCode> = {
  neededKindRequired: {
    message: 'Scegli almeno un tipo di documento.',
    gloss: 'Choose at least one kind of document.',
  },
  periodReversed: {
    message: 'La fine del periodo non può precedere l’inizio.',
    gloss: 'The period cannot end before it starts.',
  },
  shareEmpty: {
    message: 'Non c’è nulla da inviare. Cambia il periodo o seleziona un documento.',
    gloss: 'There is nothing to send. Change the period or select a document.',
  },
  shareTooLarge: {
    message: 'Puoi inviare al massimo {{maxCount}} documenti. Scegli un periodo più breve.',
    gloss: 'You can send at most {{maxCount}} documents. Choose a shorter period.',
  },
  shareDocumentMissing: {
    message: 'Un documento non è più disponibile. Controlla la selezione e invia di nuovo.',
    gloss: 'A document is no longer available. Check the selection and send again.',
  },
  shareReceiptMissing: {
    message: 'La ricevuta del {{date}} non è stata caricata. Allegala di nuovo o escludila.',
    gloss: 'The receipt of {{date}} has not been uploaded. Attach it again or leave it out.',
  },
  shareLimitReached: {
    message: 'Puoi inviare al massimo {{maxCount}} link al giorno. Riprova domani.',
    gloss: 'You can send at most {{maxCount}} links a day. Try again tomorrow.',
  },
  shareMailFailed: {
    message: 'L’e-mail non è partita. Controlla l’indirizzo e riprova.',
    gloss: 'The e-mail was not sent. Check the address and try again.',
  },
  shareInactive: {
    message: 'Il link è scaduto o è stato revocato. Rinnovalo.',
    gloss: 'The link has expired or was revoked. Renew it.',
  },
  shareLinkLimitReached: {
    message: 'Hai copiato questo link troppe volte. Rinnovalo per copiarlo ancora.',
    gloss: 'You have copied this link too many times. Renew it to copy it again.',
  },
};
