import {setGlobalOptions} from 'firebase-functions/options';
import {PRODUCTION_SIGN_IN_LIMITS} from './auth/AuthDependencies';
import {createStoreBillingGateway} from './billing/stores/storeBillingGateway';
import {getSetting} from './core/settings';
import {createFunctions} from './createFunctions';
import {createPecGateway} from './invoices/pec/pecGateway';
import {readPecSettings} from './invoices/pec/pecSettings';
import {createSmtpMailer} from './mail/smtpMailer';
import {createPaddleTextRecognizer} from './receipts/recognition/paddleTextRecognizer';
import {createSepaTransferGateway} from './transfers/sepaTransferGateway';

setGlobalOptions({
  secrets: [
    'APP_STORE_PRIVATE_KEY',
    'MEDIA_SIGNING_KEY',
    'PEC_PASSWORD',
    'SIGN_IN_SECRET',
    'SMTP_PASSWORD',
  ],
});

export = createFunctions({
  createMailer: () =>
    createSmtpMailer(
      {
        host: getSetting('SMTP_HOST'),
        port: Number(getSetting('SMTP_PORT')),
        auth: {user: getSetting('SMTP_USER'), pass: getSetting('SMTP_PASSWORD')},
        requireTLS: true,
      },
      getSetting('MAIL_FROM'),
    ),
  createBillingGateway: createStoreBillingGateway,
  createInvoiceGateway: ({firestore}) => createPecGateway(firestore, readPecSettings),
  createTransferGateway: createSepaTransferGateway,
  createTextRecognizer: createPaddleTextRecognizer,
  getExportBaseUrl: () => getSetting('EXPORT_BASE_URL'),
  getMediaUrlSettings: () => ({
    baseUrl: getSetting('MEDIA_BASE_URL'),
    signingKey: getSetting('MEDIA_SIGNING_KEY'),
  }),
  getShareBaseUrl: () => getSetting('SHARE_BASE_URL'),
  getSignInSettings: () => ({
    signInSecret: getSetting('SIGN_IN_SECRET'),
    signInLimits: PRODUCTION_SIGN_IN_LIMITS,
  }),
});
