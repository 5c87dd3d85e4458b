import {getInvoiceFileContract} from '../../../domain/invoices/contracts';
import type {Locale} from '../../../domain/locale';
import {useServices} from '../../contexts/ServicesContext';
import {useSession} from '../../contexts/SessionContext';

/** Returns a function that downloads a file of the invoice and opens the share sheet. */
export function useShareInvoiceFile(invoiceId: string) {
  const {files, sharing} = useServices();
  const {userId, repository} = useSession();
  return async (format: 'pdf' | 'xml', locale: Locale) => {
    const {fileName, mimeType, base64} = await repository.callFunction(getInvoiceFileContract, {
      invoiceId,
      format,
      locale,
    });
    const path = `${userId}/invoices/${fileName.replace(/[^\w.-]/g, '_')}`;
    await files.write(path, base64, 'base64');
    await sharing.shareFiles([{path, mimeType}]);
  };
}
