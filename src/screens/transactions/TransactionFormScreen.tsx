import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import type {InvoiceListItem} from '../../../domain/invoices/invoiceList';
import {findInvoiceForIncome, type PaymentMatch} from '../../../domain/invoices/paymentMatches';
import type {
  TransactionDraft,
  TransactionFormContext,
} from '../../../domain/transactions/transactionDraft';
import type {TransactionFormValues} from '../../../domain/transactions/transactionFormValues';
import {ListCard} from '../../components/common/Card';
import {IconButton} from '../../components/common/IconButton';
import {ListRow} from '../../components/common/ListRow';
import {SegmentedControl} from '../../components/common/SegmentedControl';
import {Column} from '../../components/common/Stack';
import {SubmitButton} from '../../components/form/SubmitButton';
import {GuideTarget} from '../../components/guide/GuideTarget';
import {StackScreen} from '../../components/layout/StackScreen';
import type {Attachment} from '../../components/receipts/Attachment';
import {InvoiceMatchNotice} from '../../components/transactions/InvoiceMatchNotice';
import {TransactionFields} from '../../components/transactions/TransactionFields';
import {useTransactionForm} from '../../components/transactions/useTransactionForm';

const TYPES = ['income', 'expense'] as const;

interface Props {
  isNew: boolean;
  context: TransactionFormContext;
  defaultValues: TransactionFormValues;
  attachment: Attachment;
  /** The issued invoice that this income pays. */
  paidInvoice: {number: string; onOpen: () => void} | null;
  unpaidItems: readonly InvoiceListItem[];
  onRecordPayment: (match: PaymentMatch) => void;
  onSubmit: (draft: TransactionDraft) => Promise<void>;
  onDelete: () => Promise<void>;
  onBack: () => void;
}

export function TransactionFormScreen({
  isNew,
  attachment,
  paidInvoice,
  unpaidItems,
  onRecordPayment,
  onDelete,
  onBack,
  ...formOptions
}: Props) {
  const {t} = useTranslation();
  const form = useTransactionForm(formOptions);
  const {setValue} = form;
  const hasIncomeAmount = isNew && form.values.type === 'income' && form.values.amount !== '';
  const match = isNew ? findInvoiceForIncome(form.draft, unpaidItems) : null;
  const matchNotice = match && (
    <InvoiceMatchNotice form={form} match={match} onRecordPayment={onRecordPayment} />
  );

  useEffect(() => {
    setValue('attachmentKey', attachment.mediaKey, {shouldDirty: true});
  }, [attachment.mediaKey, setValue]);

  return (
    <StackScreen
      layout="form"
      backIcon="x"
      title={t(isNew ? 'transactions.form.newTitle' : 'transactions.form.editTitle')}
      submitCount={form.formState.submitCount}
      onBack={onBack}
      actions={
        !isNew && (
          <IconButton
            icon="trash-2"
            label={t('transactions.form.delete')}
            onPress={() => form.runUnguarded(onDelete)}
          />
        )
      }
      footer={
        <GuideTarget id={hasIncomeAmount && 'incomeSaveButton'}>
          <Column gap={8}>
            <SubmitButton form={form} label={t('common.save')} />
          </Column>
        </GuideTarget>
      }>
      {paidInvoice ? (
        <ListCard>
          <ListRow
            icon="file-text"
            title={t('transactions.invoiceNumber', {number: paidInvoice.number})}
            subtitle={t('transactions.form.paysInvoice')}
            onPress={paidInvoice.onOpen}
          />
        </ListCard>
      ) : (
        <SegmentedControl
          options={TYPES.map(type => ({
            value: type,
            label: t(`transactions.types.${type}`),
            guideTargetId: isNew && type === 'income' && 'incomeType',
          }))}
          value={form.values.type}
          onChange={type => setValue('type', type, {shouldDirty: !isNew})}
        />
      )}
      <TransactionFields
        form={form}
        attachment={attachment}
        autoFocus={isNew}
        notices={match?.isFull ? {amount: matchNotice} : {counterparty: matchNotice}}
      />
    </StackScreen>
  );
}
