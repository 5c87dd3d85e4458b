import type {ReceiptErrorCode} from '../../../domain/receipts/errorCodes';
import {MAX_IMAGE_MEGAPIXELS, MAX_MEDIA_MEGABYTES} from '../../../domain/receipts/media';
import type {ErrorTable} from './ErrorTable';

export const receiptErrors: ErrorTable<ReceiptErrorCode> = {
  mediaTooLarge: {
    message: `Il file supera ${MAX_MEDIA_MEGABYTES} MB. Scegline uno più piccolo.`,
    gloss: `The file is larger than ${MAX_MEDIA_MEGABYTES} MB. Choose a smaller one.`,
  },
  mediaResolutionTooHigh: {
    message: `L’immagine supera ${MAX_IMAGE_MEGAPIXELS} megapixel. Scegline una più piccola.`,
    gloss: `The image is larger than ${MAX_IMAGE_MEGAPIXELS} megapixels. Choose a smaller one.`,
  },
  mediaTypeUnsupported: {
    message: 'Formato non supportato. Scegli un file JPEG, PNG o PDF.',
    gloss: 'This format is not supported. Choose a JPEG, PNG or PDF file.',
  },
  mediaTypeMismatch: {
    message: 'Il contenuto del file non corrisponde al suo formato. Scegli un altro file.',
    gloss: 'The file’s content does not match its format. Choose another file.',
  },
  mediaCorrupt: {
    message: 'Il file è vuoto o danneggiato. Scegline un altro.',
    gloss: 'The file is empty or damaged. Choose another one.',
  },
  mediaNotFound: {
    message: 'Allegato non disponibile. Se è stato aggiunto da poco, riprova tra un momento.',
    gloss: 'The attachment is not available. If it was added just now, try again in a moment.',
  },
  receiptUnreadable: {
    message: 'Non siamo riusciti a leggere lo scontrino. Inserisci i dati: la foto resta allegata.',
    gloss: 'We could not read the receipt. Enter the details: the photo stays attached.',
  },
};
