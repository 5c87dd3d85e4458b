import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {filterInvoiceItems} from '../../../domain/invoices/invoiceList';
import type {TransactionDraft} from '../../../domain/transactions/transactionDraft';
import {buildBlankValues, toFormValues} from '../../../domain/transactions/transactionFormValues';
import {showToast} from '../../components/feedback/toasts';
import {useReportGuideAction} from '../../contexts/GuideContext';
import {useSession} from '../../contexts/SessionContext';
import {useToday} from '../../contexts/TodayContext';
import {useFormatters} from '../../hooks/useFormatters';
import {useRecord, useRecordsStore} from '../../hooks/useRecords';
import {useTaxPosition} from '../../hooks/useTaxPosition';
import {useUndoableDelete} from '../../hooks/useUndoableDelete';
import type {RootScreenProps} from '../../navigation/types';
import {TransactionFormScreen} from '../../screens/transactions/TransactionFormScreen';
import {saveTransaction} from '../../services/media/attachments';
import {createId} from '../../utils/createId';
import {useInvoiceItems} from '../invoices/useInvoiceItems';
import {useAttachment} from '../receipts/useAttachment';
import {useRevealInList} from './useRevealInList';

export function TransactionFormContainer({navigation, route}: RootScreenProps<'TransactionForm'>) {
  const {transactionId, type = 'income', attachmentKey} = route.params ?? {};
  const {t} = useTranslation();
  const formatters = useFormatters();
  const today = useToday();
  const session = useSession();
  const position = useTaxPosition();
  const [id] = useState(() => transactionId ?? createId());
  // Includes a transaction that another device deletes meanwhile: saving restores it whole.
  const savedTransaction = useRecordsStore(state => state.tables.transactions.get(id) ?? null);
  const invoice = useRecord('invoices', savedTransaction?.invoiceId);
  const unpaidItems = filterInvoiceItems(useInvoiceItems(), 'unpaid');
  const deleteWithUndo = useUndoableDelete('transactions', t('transactions.deleted'));
  const revealInList = useRevealInList();
  const attachment = useAttachment(
    attachmentKey === undefined ? (savedTransaction?.attachmentKey ?? null) : attachmentKey,
    mediaKey => navigation.setParams({attachmentKey: mediaKey}),
  );

  const isNew = transactionId === undefined;
  const reportGuideAction = useReportGuideAction();
  useEffect(() => {
    if (isNew) {
      reportGuideAction('openForm');
    }
  }, [isNew, reportGuideAction]);

  async function saveDraft(draft: TransactionDraft) {
    await saveTransaction(session, {...savedTransaction, ...draft, id, deletedAt: null});
    revealInList(draft);
    navigation.goBack();
    showToast(t('transactions.saved'));
    if (draft.type === 'income') {
      reportGuideAction('saveIncome');
    }
  }

  async function deleteTransaction() {
    navigation.goBack();
    if (savedTransaction) {
      await deleteWithUndo(savedTransaction);
    }
  }

  return (
    <TransactionFormScreen
      isNew={isNew}
      context={{position, savedTransaction}}
      defaultValues={
        savedTransaction
          ? toFormValues(savedTransaction, formatters)
          : buildBlankValues({type, date: today})
      }
      attachment={attachment}
      paidInvoice={
        invoice && {
          number: invoice.number ?? '',
          onOpen: () => navigation.navigate('Invoice', {invoiceId: invoice.id}),
        }
      }
      unpaidItems={unpaidItems}
      onRecordPayment={match =>
        navigation.replace('InvoicePayment', {invoiceId: match.invoice.id, payment: match.payment})
      }
      onSubmit={saveDraft}
      onDelete={deleteTransaction}
      onBack={navigation.goBack}
    />
  );
}
