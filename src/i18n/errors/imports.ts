import type {ImportErrorCode} from '../../../domain/imports/errorCodes';
import type {ErrorTable} from './ErrorTable';

export const importErrors: ErrorTable<ImportErrorCode> = {
  importTooLarge: {
    message: 'I file superano il limite di {{limit}} MB. Importali in più volte.',
    gloss: 'The files exceed the limit of {{limit}} MB. Import them in smaller batches.',
  },
  importTooManyRows: {
    message: 'Puoi importare fino a 20.000 righe alla volta. Scegli un periodo più breve.',
    gloss: 'You can import up to 20,000 rows at a time. Choose a shorter period.',
  },
  importTooManyFiles: {
    message: 'Puoi importare fino a 2.000 file alla volta. Importali in più volte.',
    gloss: 'You can import up to 2,000 files at a time. Import them in smaller batches.',
  },
  importUnpackedTooLarge: {
    message: 'Una volta estratti, i file superano {{limit}} MB. Importali in più volte.',
    gloss: 'Once unpacked, the files exceed {{limit}} MB. Import them in smaller batches.',
  },
  importFormatUnsupported: {
    message: 'Formato non supportato. Scegli file CSV, XLSX, XML o P7M, anche in un unico ZIP.',
    gloss: 'This format is not supported. Choose CSV, XLSX, XML or P7M files, or one ZIP of them.',
  },
  importLegacySpreadsheet: {
    message: 'Il file è un vecchio XLS o ha una password. Salvalo come XLSX senza password.',
    gloss: 'This is an old XLS file or it has a password. Save it as XLSX without a password.',
  },
  importFileCorrupt: {
    message: 'Il file è danneggiato, incompleto o protetto da password. Scaricalo di nuovo.',
    gloss: 'The file is damaged, incomplete or protected by a password. Download it again.',
  },
  importFileEmpty: {
    message: 'Il file non contiene movimenti né fatture. Controlla il periodo esportato.',
    gloss: 'The file has no transactions or invoices. Check the period that you exported.',
  },
  importQuoteUnbalanced: {
    message: 'Alla riga {{rowNumber}} le virgolette non sono chiuse. Correggila e riprova.',
    gloss: 'Row {{rowNumber}} has an unclosed quotation mark. Correct it and try again.',
  },
  importNotInvoice: {
    message: 'Questo file XML non è una fattura elettronica.',
    gloss: 'This XML file is not an e-invoice.',
  },
  importSimplifiedInvoice: {
    message: 'Le fatture semplificate non si possono importare. Aggiungi il movimento a mano.',
    gloss: 'A fattura semplificata cannot be imported. Add the transaction by hand.',
  },
  importInvoiceFieldInvalid: {
    message: 'Nella fattura il campo {{field}} manca o non è valido. Scaricala di nuovo.',
    gloss: 'The invoice’s {{field}} field is missing or invalid. Download it again.',
  },
  importColumnRequired: {message: 'Scegli una colonna.', gloss: 'Choose a column.'},
  importColumnRepeated: {
    message: 'Hai già usato questa colonna. Scegline un’altra.',
    gloss: 'You have already used this column. Choose another.',
  },
  importRatesRequired: {
    message: 'Indica IVA e ritenuta d’acconto degli incassi senza fattura, oppure escludili.',
    gloss: 'Set the VAT and ritenuta d’acconto of the credits without an invoice, or exclude them.',
  },
  importInvoiceNumberTaken: {
    message: 'Hai già una fattura numero {{number}} del {{year}}. Escludila e riprova.',
    gloss: 'You already have an invoice numbered {{number}} in {{year}}. Exclude it and try again.',
  },
  importReverted: {
    message: 'Questa importazione è stata annullata. Scegli di nuovo i file.',
    gloss: 'This import was undone. Choose the files again.',
  },
  importRevertLeavesGap: {
    message:
      'Non puoi annullare l’importazione: resterebbe un salto nella numerazione del {{year}}.',
    gloss: 'This import cannot be undone: it would leave a gap in the invoice numbers of {{year}}.',
  },
  importRevertHasDependents: {
    message: 'Non puoi annullare l’importazione: la fattura {{number}} ha una nota di credito.',
    gloss: 'This import cannot be undone: invoice {{number}} has a credit note.',
  },
};
