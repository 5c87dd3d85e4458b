import type {InvoiceErrorCode} from '../../../domain/invoices/errorCodes';
import type {ErrorTable} from './ErrorTable';

export const invoiceErrors: ErrorTable<InvoiceErrorCode> = {
  codiceFiscaleInvalid: {
    message: 'Il codice fiscale non è valido. Controlla ogni carattere.',
    gloss:
      'This codice fiscale is not valid. A person’s has 16 letters and digits; check each one.',
  },
  foreignTaxNumberInvalid: {
    message: 'Inserisci un codice di massimo 28 lettere e cifre, oppure lascia vuoto.',
    gloss:
      'A foreign tax number has up to 28 letters and digits. Leave it empty if they have none.',
  },
  postalCodeInvalid: {
    message: 'Il CAP deve avere 5 cifre.',
    gloss: 'An Italian postcode (CAP) has 5 digits.',
  },
  provinceInvalid: {
    message: 'Usa la sigla di 2 lettere, ad esempio MI.',
    gloss: 'Use the two-letter code of the province, such as MI for Milan.',
  },
  countryInvalid: {
    message: 'Scegli un Paese dall’elenco.',
    gloss: 'Choose a country from the list.',
  },
  latinTextRequired: {
    message: 'Scrivi questo testo in caratteri latini.',
    gloss: 'E-invoices accept only the Latin alphabet. Enter a Latin spelling of this text.',
  },
  sdiCodeInvalid: {
    message: 'Inserisci un codice destinatario valido, di 7 lettere o cifre.',
    gloss: 'A codice destinatario has 7 letters or digits. Ask your client for theirs.',
  },
  sdiCodeRequired: {
    message: 'Inserisci il codice destinatario oppure la PEC.',
    gloss:
      'An Italian business receives invoices at a 7-character codice destinatario or at a PEC (certified e-mail) address. Ask your client for either.',
  },
  pecRequired: {
    message: 'Con il codice 0000000 serve la PEC del cliente.',
    gloss: 'The code 0000000 needs the client’s PEC (certified e-mail) address.',
  },
  pecBelongsToSdi: {
    message: 'Questa è la PEC dello SdI. Inserisci quella del cliente.',
    gloss: 'This address belongs to SdI. Enter your client’s own PEC address.',
  },
  publicAdministrationUnsupported: {
    message:
      'Servono 7 caratteri. I codici di 6 sono della pubblica amministrazione, che richiede una firma digitale non disponibile in Daparte.',
    gloss:
      'A business has a 7-character code. A 6-character code belongs to a public body, whose invoices need a digital signature that Daparte cannot apply. Issue those in the Agenzia delle Entrate’s Fatture e Corrispettivi portal.',
  },
  healthServiceForbidden: {
    message:
      'Per legge le prestazioni sanitarie a privati non passano dallo SdI. Emetti una fattura cartacea o in PDF.',
    gloss:
      'To protect patients’ privacy, the law forbids e-invoices for health services to private persons. Issue a paper or PDF invoice outside the app, and record the income here.',
  },
  clientIsIssuer: {
    message: 'Questo codice è il tuo. Inserisci quello del cliente.',
    gloss: 'This is your own tax number. Enter your client’s.',
  },
  clientHasInvoices: {
    message: 'Non puoi eliminare questo cliente perché ha fatture collegate ({{invoiceCount}}).',
    gloss: 'This client cannot be deleted while invoices refer to them ({{invoiceCount}}).',
  },
  issuerIncomplete: {
    message: 'Completa i tuoi dati di fatturazione prima di inviare.',
    gloss: 'Complete your own invoicing details before you send.',
  },
  lastUsedNumberInvalid: {
    message: 'Inserisci solo il numero, ad esempio 14, oppure 0.',
    gloss: 'Enter the number alone, such as 14, or 0 if you have issued no invoice this year.',
  },
  invoiceLinesRequired: {message: 'Aggiungi almeno una voce.', gloss: 'Add at least one item.'},
  invoiceQuantityInvalid: {
    message: 'Inserisci una quantità tra 0,0001 e 100000. «1.250» è ambiguo: scrivi 1250 o 1,2500.',
    gloss:
      'Enter a quantity between 0.0001 and 100000. “1.250” is ambiguous: write 1250 or 1.2500. For a discount, make the price negative.',
  },
  invoicePriceInvalid: {
    message: 'Serve un prezzo valido.',
    gloss: 'Enter a price with at most two decimals.',
  },
  invoiceVatRateInvalid: {
    message: 'Scegli un’aliquota IVA tra 22%, 10%, 5%, 4% ed esente.',
    gloss: 'Choose a VAT rate of 22%, 10%, 5% or 4%, or exempt.',
  },
  invoiceWithholdingRateInvalid: {
    message: 'Scegli il tipo di ritenuta.',
    gloss: 'Choose which ritenuta d’acconto applies to this invoice.',
  },
  invoiceTotalNotPositive: {
    message: 'Il totale deve essere maggiore di zero.',
    gloss: 'The total must be more than zero. To reduce an issued invoice, create a credit note.',
  },
  invoiceDueDateTooEarly: {
    message: 'La scadenza non può precedere la data della fattura.',
    gloss: 'The due date cannot be before the invoice date.',
  },
  invoiceYearChanged: {
    message: 'La fattura ha già un numero: la data deve restare nello stesso anno.',
    gloss: 'This invoice already has a number, so its date must stay in the same year.',
  },
  invoiceVersionMismatch: {
    message: 'La bozza è cambiata dopo l’anteprima. Controllala e inviala di nuovo.',
    gloss: 'The draft changed after you previewed it, so it was not sent. Check it and send again.',
  },
  invoiceLocked: {
    message: 'Questa fattura è già stata inviata.',
    gloss: 'This invoice has already been sent, and can no longer be changed.',
  },
  invoiceTransmissionFailed: {
    message: 'L’invio non è stato confermato.',
    gloss:
      'The send was not confirmed, so SdI may or may not have the invoice. It stays locked until the outcome is known.',
  },
  invoiceRetryAvailable: {
    message: 'Riprova pure: non può essere emessa due volte.',
    gloss: 'Trying again is safe: it sends the same file, which SdI accepts only once.',
  },
  invoiceResendDue: {
    message: 'Correggila e inviala di nuovo entro {{italianDate}}.',
    gloss: 'Correct the invoice and send it again by {{englishDate}}.',
  },
  invoiceResendOverdue: {
    message: 'Andava reinviata entro {{italianDate}}. Correggila e inviala subito.',
    gloss: 'It had to be sent again by {{englishDate}}. Correct it and send it now.',
  },
  invoiceNotIssued: {
    message: 'La fattura non è ancora stata emessa.',
    gloss: 'The invoice has not been issued yet. Wait until SdI has accepted it.',
  },
  invoiceFileMissing: {
    message: 'Il file XML di questa fattura non è disponibile.',
    gloss: 'There is no XML file for this invoice.',
  },
  invoicePaymentTooLarge: {
    message: 'L’importo supera quanto resta da saldare.',
    gloss: 'The amount is more than what remains to be settled on this invoice.',
  },
  creditNoteTooLarge: {
    message: 'La nota di credito supera quanto resta da stornare.',
    gloss: 'A credit note cannot exceed what remains of the invoice at each VAT rate.',
  },
  creditNoteDateTooEarly: {
    message: 'La nota di credito non può precedere la fattura.',
    gloss: 'A credit note cannot be dated before the invoice that it corrects.',
  },
  creditNoteClientChanged: {
    message: 'Il cliente deve essere lo stesso della fattura.',
    gloss: 'A credit note must go to the same client as the invoice that it corrects.',
  },
  sdiFileNameUsed: {
    message: 'Nome del file non accettato ({{code}}). Invia di nuovo.',
    gloss:
      'SdI did not accept the file’s name. Nothing is wrong with the invoice: send it again and it gets a new file name.',
  },
  sdiFormatInvalid: {
    message: 'Formato non conforme ({{code}}): {{description}}',
    gloss:
      'A field has a format that SdI does not accept. Check the names, addresses and descriptions, and send again.',
  },
  sdiIssuerUnknown: {
    message: 'La tua partita IVA o il tuo codice fiscale non risultano validi ({{code}}).',
    gloss:
      'The tax registry does not recognise your own partita IVA and codice fiscale as a pair. Check both. A new partita IVA can take a few days to appear.',
  },
  sdiClientPartitaIvaUnknown: {
    message: 'Partita IVA del cliente non valida ({{code}}).',
    gloss:
      'The client’s partita IVA is not in the tax registry. Confirm it with them and send again.',
  },
  sdiClientCodiceFiscaleUnknown: {
    message: 'Codice fiscale del cliente non valido ({{code}}).',
    gloss:
      'The client’s codice fiscale is not in the tax registry. Confirm it with them and send again.',
  },
  sdiClientIdentifiersMismatch: {
    message: 'Partita IVA e codice fiscale del cliente non sono coerenti ({{code}}).',
    gloss:
      'The client’s partita IVA and codice fiscale do not belong together. Confirm both with them. A member of a VAT group needs the group’s partita IVA and its own codice fiscale.',
  },
  sdiRecipientCodeUnknown: {
    message: 'Codice destinatario non valido ({{code}}).',
    gloss:
      'The client’s codice destinatario does not exist or is no longer active. Ask them for the current code, or for their PEC address.',
  },
  sdiClientIsPublicAdministration: {
    message: 'Il cliente è una pubblica amministrazione ({{code}}).',
    gloss:
      'This client is a public body, whose invoices need a digital signature that Daparte cannot apply. Issue it with the same number in the Fatture e Corrispettivi portal.',
  },
  sdiDateInFuture: {
    message: 'La data della fattura è successiva alla ricezione ({{code}}).',
    gloss:
      'The invoice is dated after the day on which SdI received it. Correct the date and send again.',
  },
  sdiNumberUsed: {
    message: 'Numero di fattura già usato ({{code}}). Aggiorna l’ultimo numero usato.',
    gloss:
      'You already issued an invoice with this number from other software. Update the last number used in your invoicing details and send again: this invoice then takes the next number.',
  },
  sdiRejected: {
    message: '{{description}} ({{code}}).',
    gloss: 'SdI rejected the invoice with control {{code}}, so it counts as not issued.',
  },
};
