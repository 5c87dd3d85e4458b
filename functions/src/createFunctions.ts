import {createAccountFunctions} from './account/accountFunctions';
import {createAccountantFunctions} from './accountant/accountantFunctions';
import type {AuthDependencies} from './auth/AuthDependencies';
import {createAuthFunctions} from './auth/authFunctions';
import {createBillingFunctions} from './billing/billingFunctions';
import type {BillingGateway} from './billing/BillingGateway';
import type {CoreDependencies} from './core/dependencies';
import {getCoreDependencies} from './core/getCoreDependencies';
import {memoize} from './core/memoize';
import {createImportFunctions} from './imports/importFunctions';
import {createInvoiceFunctions} from './invoices/invoiceFunctions';
import type {InvoiceGateway} from './invoices/InvoiceGateway';
import type {Mailer} from './mail/Mailer';
import {createMediaDependencies} from './media/mediaDependencies';
import {createMediaFunctions} from './media/mediaFunctions';
import type {MediaUrlSettings} from './media/mediaUrlSigner';
import {createReceiptFunctions} from './receipts/receiptFunctions';
import type {TextRecognizer} from './receipts/TextRecognizer';
import {createTransferFunctions} from './transfers/transferFunctions';
import type {TransferGateway} from './transfers/TransferGateway';

/**
 * What an entry point chooses. Each factory runs on the first request that needs it, so a missing
 * setting fails only the functions that use it.
 */
export interface DependencyFactories {
  createMailer: () => Mailer;
  createBillingGateway: () => BillingGateway;
  createInvoiceGateway: (core: CoreDependencies) => InvoiceGateway;
  createTransferGateway: () => TransferGateway;
  createTextRecognizer: () => TextRecognizer;
  getExportBaseUrl: () => string;
  getMediaUrlSettings: () => MediaUrlSettings;
  getShareBaseUrl: () => string;
  getSignInSettings: () => Pick<AuthDependencies, 'signInSecret' | 'signInLimits'>;
}

function extendCore<Extension>(createExtension: (core: CoreDependencies) => Extension) {
  return memoize(() => {
    const core = getCoreDependencies();
    return {...core, ...createExtension(core)};
  });
}

export function createFunctions(factories: DependencyFactories) {
  const getMediaDependencies = extendCore(core =>
    createMediaDependencies(core, factories.getMediaUrlSettings()),
  );
  return {
    ...createAccountFunctions(
      extendCore(() => ({...getMediaDependencies(), exportBaseUrl: factories.getExportBaseUrl()})),
    ),
    ...createAccountantFunctions(
      extendCore(() => ({
        ...getMediaDependencies(),
        mailer: factories.createMailer(),
        shareBaseUrl: factories.getShareBaseUrl(),
      })),
    ),
    ...createAuthFunctions(
      extendCore(() => ({...factories.getSignInSettings(), mailer: factories.createMailer()})),
    ),
    ...createBillingFunctions(
      extendCore(() => ({billingGateway: factories.createBillingGateway()})),
    ),
    ...createImportFunctions(getCoreDependencies),
    ...createInvoiceFunctions(
      extendCore(core => ({invoiceGateway: factories.createInvoiceGateway(core)})),
    ),
    ...createMediaFunctions(getMediaDependencies),
    ...createReceiptFunctions(
      extendCore(() => ({
        ...getMediaDependencies(),
        textRecognizer: factories.createTextRecognizer(),
      })),
    ),
    ...createTransferFunctions(
      extendCore(() => ({transferGateway: factories.createTransferGateway()})),
    ),
  };
}
