import type {receipts as english} from '../en/receipts';

export const receipts: typeof english = {
  title: 'Scontrino',
  filed: 'Scontrino registrato',
  pendingTitle: 'Scontrini da registrare',
  progress: {
    uploading: 'Invio in corso…',
    parsing: 'Lettura in corso…',
    review: 'Da controllare',
    failed: 'Inserisci i dati',
    refused: 'Non inviato',
  },
  capture: {
    action: 'Fotografa scontrino',
    attachmentTitle: 'Scatta una foto',
    hint: 'Stendilo bene e inquadralo per intero.',
    checkHint: 'Totale e data si leggono bene?',
    takePhoto: 'Scatta foto',
    retake: 'Rifai',
    usePhoto: 'Usa la foto',
    torchOn: 'Accendi la torcia',
    torchOff: 'Spegni la torcia',
    gallery: 'Scegli dalla galleria',
    openSettings: 'Apri le impostazioni',
    denied: {
      title: 'L’accesso alla fotocamera è disattivato',
      message:
        'Daparte usa la fotocamera solo per gli scontrini. Consentila nelle impostazioni, o scegli una foto che hai già.',
    },
    missing: {
      title: 'Nessuna fotocamera su questo dispositivo',
      message: 'Puoi comunque scegliere una foto dalla galleria.',
    },
  },
  review: {
    title: 'Controlla scontrino',
    confirm: 'Registra spesa',
    checkFields: 'Dati letti dalla foto. Controllali e registra.',
    missingTotal: 'Il totale non era chiaro. Copialo dalla foto.',
    missingDate: 'La data non era chiara. Sceglila qui sotto.',
    canLeave: 'Compilalo ora, o ritrovalo più tardi in Movimenti.',
  },
  duplicate: {
    title: 'Già registrato?',
    message: 'Hai una spesa di {{amount}} in data {{date}} ({{name}}).',
    attach: 'Allega la foto a quella',
  },
  discard: {
    action: 'Scarta scontrino',
    title: 'Scartare lo scontrino?',
    message: 'La foto verrà eliminata per sempre.',
    confirm: 'Scarta',
    done: 'Scontrino scartato',
  },
  attachment: {
    title: 'Allegato',
    attach: 'Allega',
    replace: 'Sostituisci',
    remove: 'Rimuovi',
    choosePdf: 'Scegli un PDF',
    photo: 'Foto',
    pdf: 'Documento PDF',
    pdfHint: 'Si apre in un’altra app',
    enlarge: 'Ingrandisci la foto',
    zoomIn: 'Ingrandisci',
    zoomOut: 'Riduci',
  },
};
