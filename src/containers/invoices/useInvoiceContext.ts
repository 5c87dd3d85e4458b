import {useMemo} from 'react';
import type {InvoiceContext} from '../../../domain/invoices/invoiceTerms';
import {useRecords, useSingleton} from '../../hooks/useRecords';

export function useInvoiceContext(): InvoiceContext {
  const taxProfile = useSingleton('taxProfile');
  const issuer = useSingleton('issuer');
  const invoices = useRecords('invoices');
  return useMemo(() => {
    if (!taxProfile) {
      throw new Error('invoice routes require a taxProfile record');
    }
    return {taxProfile, issuer, invoices};
  }, [taxProfile, issuer, invoices]);
}
