import {useMemo} from 'react';
import type {ReviewSources} from '../../../domain/accountant/reviewRequest';
import {useRecords} from '../../hooks/useRecords';
import {useTaxPosition} from '../../hooks/useTaxPosition';

export function useReviewSources(): ReviewSources {
  const invoices = useRecords('invoices');
  const transactions = useRecords('transactions');
  const deadlines = useRecords('deadlines');
  const receipts = useRecords('receipts');
  const {calendar} = useTaxPosition();
  return useMemo(
    () => ({invoices, transactions, deadlines, receipts, calendar}),
    [invoices, transactions, deadlines, receipts, calendar],
  );
}
