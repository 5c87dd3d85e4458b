import type {DeviceErrorCode} from '../../../domain/errors/deviceErrorCodes';
import type {ErrorTable} from './ErrorTable';

export const deviceErrors: ErrorTable<DeviceErrorCode> = {
  photoCaptureFailed: {
    message: 'Impossibile scattare la foto. Riprova o scegline una dalla galleria.',
    gloss: 'The photo could not be taken. Try again, or choose one from your gallery.',
  },
  fileSelectionFailed: {
    message: 'Impossibile aprire il file. Scaricalo sul telefono e riprova.',
    gloss: 'The file could not be opened. Download it to your phone and try again.',
  },
  downloadFailed: {
    message: 'Download non riuscito. Controlla la rete e lo spazio libero, poi riprova.',
    gloss: 'The download failed. Check your network and free space, then try again.',
  },
  shareSheetFailed: {
    message: 'Condivisione non riuscita. Riprova.',
    gloss: 'Sharing failed. Try again.',
  },
  linkOpenFailed: {
    message: 'Nessuna app sul telefono può aprire questo link.',
    gloss: 'No app on your phone can open this link.',
  },
  storeUnavailable: {
    message: 'Lo store non è disponibile. Controlla di aver effettuato l’accesso e riprova.',
    gloss: 'The app store is not available. Check that you are signed in to it and try again.',
  },
  storePurchaseFailed: {
    message: 'Acquisto non riuscito. Controlla il metodo di pagamento e riprova.',
    gloss: 'The purchase failed. Check your payment method and try again.',
  },
  storeProductAlreadyOwned: {
    message: 'Hai già questo abbonamento. Ripristina gli acquisti per attivarlo.',
    gloss: 'You already have this subscription. Restore your purchases to activate it.',
  },
};
