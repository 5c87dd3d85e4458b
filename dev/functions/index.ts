// The emulator's entry point: fake gateways and the mail sink, with real storage and recognition.
import {FUNCTIONS_REGION} from '../../domain/callableContract';
import {PRODUCTION_SIGN_IN_LIMITS} from '../../functions/src/auth/AuthDependencies';
import {createFunctions} from '../../functions/src/createFunctions';
import {createSmtpMailer} from '../../functions/src/mail/smtpMailer';
import {createPaddleTextRecognizer} from '../../functions/src/receipts/recognition/paddleTextRecognizer';
import {getLocalUrl, LOOPBACK_HOST, PORTS, PROJECT_ID} from '../config';
import {createFakeBillingGateway} from './fakeBillingGateway';
import {createFakeInvoiceGateway} from './fakeInvoiceGateway';
import {createFakeTransferGateway} from './fakeTransferGateway';

const FUNCTIONS_URL = `${getLocalUrl('functions')}/${PROJECT_ID}/${FUNCTIONS_REGION}`;

export = createFunctions({
  createMailer: () =>
    createSmtpMailer(
      {host: LOOPBACK_HOST, port: PORTS.smtp, requireTLS: false},
      'Daparte <daparte@example.com>',
    ),
  createBillingGateway: createFakeBillingGateway,
  createInvoiceGateway: createFakeInvoiceGateway,
  createTransferGateway: createFakeTransferGateway,
  createTextRecognizer: createPaddleTextRecognizer,
  getExportBaseUrl: () => `${FUNCTIONS_URL}/serveExport`,
  getMediaUrlSettings: () => ({baseUrl: `${FUNCTIONS_URL}/serveMedia`, signingKey: 'development'}),
  getShareBaseUrl: () => `${FUNCTIONS_URL}/serveShare`,
  getSignInSettings: () => ({
    signInSecret: 'development',
    // Every local request comes from the same address.
    signInLimits: {
      ...PRODUCTION_SIGN_IN_LIMITS,
      codesPerCaller: Infinity,
      attemptsPerCaller: Infinity,
    },
  }),
});
