import type {BillingErrorCode} from '../../../domain/billing/errorCodes';
import type {ErrorTable} from './ErrorTable';

export const billingErrors: ErrorTable<BillingErrorCode> = {
  purchaseInvalid: {
    message: 'Lo store non ha confermato l’acquisto. Se hai pagato, ripristina gli acquisti.',
    gloss: 'The store did not confirm this purchase. If you paid, restore your purchases.',
  },
  purchasePending: {
    message: 'Il pagamento è in attesa. Premium si attiva quando lo store lo conferma.',
    gloss: 'The payment is pending. Premium starts when the store confirms it.',
  },
  purchaseAlreadyBound: {
    message: 'Questo abbonamento è collegato a un altro account Daparte. Accedi con quello.',
    gloss: 'This subscription belongs to another Daparte account. Sign in with that account.',
  },
  billingDisabled: {
    message: 'I pagamenti sono disattivati. Attivali nella scheda Abbonamento.',
    gloss: 'Billing is off. Turn it on in the Subscription tab.',
  },
  ibanOutsideSepa: {
    message: 'Usa un conto dell’area SEPA.',
    gloss: 'Use an account in the SEPA area, which covers the EU, the UK and Switzerland.',
  },
  savingsAccountRequired: {
    message: 'Indica prima l’IBAN del tuo conto di risparmio.',
    gloss: 'Enter the IBAN of your savings account first.',
  },
  transferAboveTarget: {
    message: 'L’importo supera quanto resta da accantonare, contando i bonifici in attesa.',
    gloss: 'The amount is more than what is left to set aside, counting pending transfers.',
  },
  transferAmountChanged: {
    message: 'L’importo è cambiato insieme all’incasso. Controllalo prima di confermare.',
    gloss: 'The amount changed when its income did. Check it before you confirm.',
  },
  transferDeclined: {
    message: 'Il bonifico è stato rifiutato. Controlla l’IBAN e riprova.',
    gloss: 'The transfer was declined, and no money moved. Check the IBAN and try again.',
  },
  transferStatusChanged: {
    message: 'Lo stato del bonifico è cambiato. Aggiorna e controlla.',
    gloss: 'The status of this transfer has changed. Refresh and check it.',
  },
};
