import {useTranslation} from 'react-i18next';
import type {ErrorDetails} from '../../../domain/errors/AppError';
import {getClientLocale} from '../../../domain/invoices/clients';
import {findCreditedInvoice} from '../../../domain/invoices/creditableAmounts';
import {getDisplayStatus, getTransmissionStatus} from '../../../domain/invoices/displayStatus';
import {
  findPrimaryAction,
  listMenuActions,
  type MenuAction,
  type PrimaryAction,
} from '../../../domain/invoices/invoiceActions';
import type {InvoiceListItem} from '../../../domain/invoices/invoiceList';
import type {InvoiceContext} from '../../../domain/invoices/invoiceTerms';
import {resolveInvoice} from '../../../domain/invoices/resolveInvoice';
import type {RecordSyncState} from '../../../domain/records/RecordSyncState';
import {Button} from '../../components/common/Button';
import {ButtonRow} from '../../components/common/ButtonRow';
import {ListCard} from '../../components/common/Card';
import {ErrorMessage} from '../../components/feedback/ErrorMessage';
import {Notice} from '../../components/feedback/Notice';
import {RefusalMessage} from '../../components/feedback/SyncStatus';
import {InvoiceAmountsCard} from '../../components/invoices/detail/InvoiceAmountsCard';
import {InvoiceHeadline} from '../../components/invoices/detail/InvoiceHeadline';
import {InvoiceMenu} from '../../components/invoices/detail/InvoiceMenu';
import {InvoiceNotices} from '../../components/invoices/detail/InvoiceNotices';
import {InvoiceTimeline} from '../../components/invoices/detail/InvoiceTimeline';
import {LinkedRecordRow} from '../../components/invoices/detail/LinkedRecordRow';
import {PaymentSection} from '../../components/invoices/detail/PaymentSection';
import {getInvoiceName} from '../../components/invoices/getInvoiceName';
import {StackScreen} from '../../components/layout/StackScreen';
import type {PullToRefresh} from '../../hooks/usePullToRefresh';
import type {RefusalActions} from '../../hooks/useRefusalActions';

export type InvoiceAction = PrimaryAction | MenuAction | 'preview' | 'cancelSend';

const PRIMARY_ACTION_LABELS = {
  edit: 'invoices.detail.editDraft',
  retry: 'common.retry',
  payment: 'invoices.payment.title',
  refund: 'invoices.refund.title',
  sharePdf: 'invoices.detail.sharePdf',
} as const;

interface Props {
  item: InvoiceListItem;
  context: InvoiceContext;
  syncState: RecordSyncState | undefined;
  refusalActions: RefusalActions;
  fileShare: {isRunning: boolean; error: ErrorDetails | null};
  refresh: PullToRefresh;
  actions: Record<InvoiceAction, () => void>;
  onOpenInvoice: (invoiceId: string) => void;
  onOpenPayment: (transactionId: string) => void;
  onBack: () => void;
}

export function InvoiceScreen({
  item,
  context,
  syncState,
  refusalActions,
  fileShare,
  refresh,
  actions,
  onOpenInvoice,
  onOpenPayment,
  onBack,
}: Props) {
  const {t} = useTranslation();
  const {invoice, balance} = item;
  const title = getInvoiceName(t, invoice);
  const status = getTransmissionStatus(invoice, syncState);
  const primaryAction = findPrimaryAction(item, status);
  const creditedInvoice = findCreditedInvoice(invoice, context.invoices);
  const menu = (
    <InvoiceMenu
      title={title}
      actions={listMenuActions(invoice, status, context.invoices)}
      pdfLocale={getClientLocale(invoice.client)}
      onSelect={action => actions[action]()}
    />
  );
  const footer = (
    <>
      {fileShare.isRunning && <Notice icon="share" message={t('invoices.detail.preparingFile')} />}
      <ErrorMessage error={fileShare.error} />
      <ButtonRow>
        <Button variant="secondary" label={t('invoices.preview.title')} onPress={actions.preview} />
        {primaryAction && (
          <Button
            label={t(PRIMARY_ACTION_LABELS[primaryAction])}
            onPress={actions[primaryAction]}
          />
        )}
      </ButtonRow>
    </>
  );
  return (
    <StackScreen title={title} onBack={onBack} actions={menu} footer={footer} refresh={refresh}>
      <InvoiceHeadline item={item} status={getDisplayStatus(item, syncState)} />
      {status === 'waiting' && (
        <Button
          variant="link"
          icon="x"
          label={t('common.cancelSend')}
          onPress={actions.cancelSend}
        />
      )}
      <RefusalMessage recordId={invoice.id} syncState={syncState} actions={refusalActions} />
      <InvoiceNotices item={item} status={status} onSharePdf={actions.sharePdf} />
      {balance && (
        <PaymentSection
          balance={balance}
          dueDate={invoice.dueDate}
          isOverdue={item.isOverdue}
          onOpenInvoice={onOpenInvoice}
          onOpenPayment={onOpenPayment}
        />
      )}
      {creditedInvoice && (
        <ListCard>
          <LinkedRecordRow
            title={t('invoices.detail.creditedInvoice', {number: creditedInvoice.number})}
            date={creditedInvoice.date}
            amountCents={creditedInvoice.totals.payableCents}
            onPress={() => onOpenInvoice(creditedInvoice.id)}
          />
        </ListCard>
      )}
      {invoice.importId === null && <InvoiceTimeline invoice={invoice} status={status} />}
      <InvoiceAmountsCard invoice={resolveInvoice(invoice, context)} />
    </StackScreen>
  );
}
