import {useTranslation} from 'react-i18next';
import type {InvoiceBalance} from '../../../domain/invoices/balances';
import type {Invoice} from '../../../domain/invoices/invoice';
import {
  buildPaymentTransaction,
  getSettlementCents,
  getSettlementKind,
  type Payment,
} from '../../../domain/invoices/payments';
import {createPaymentFormSchema} from '../../../domain/invoices/settlementForms';
import type {TaxPosition} from '../../../domain/tax/computeTaxPosition';
import type {Transaction} from '../../../domain/transactions/transaction';
import {ListCard} from '../../components/common/Card';
import {ListRow} from '../../components/common/ListRow';
import {Notice} from '../../components/feedback/Notice';
import {DateField} from '../../components/form/DateField';
import {HeroAmountField} from '../../components/form/HeroAmountField';
import {SubmitButton} from '../../components/form/SubmitButton';
import {describeClient} from '../../components/invoices/describeClient';
import {getInvoiceName} from '../../components/invoices/getInvoiceName';
import {IncomeMatchNotice} from '../../components/invoices/IncomeMatchNotice';
import {StackScreen} from '../../components/layout/StackScreen';
import {IncomeSplitCard} from '../../components/transactions/IncomeSplitCard';
import {useToday} from '../../contexts/TodayContext';
import {useFormatters} from '../../hooks/useFormatters';
import {useSchemaForm} from '../../hooks/useSchemaForm';

interface Props {
  invoice: Invoice;
  balance: InvoiceBalance;
  position: TaxPosition;
  initialPayment?: Payment;
  /** Recorded income that may be this very payment. */
  matchingIncome: Transaction | null;
  onLinkIncome: (income: Transaction) => Promise<void>;
  onSave: (payment: Payment) => Promise<void>;
  onBack: () => void;
}

export function InvoicePaymentScreen({
  invoice,
  balance,
  position,
  initialPayment,
  matchingIncome,
  onLinkIncome,
  onSave,
  onBack,
}: Props) {
  const {t} = useTranslation();
  const {formatAmount, formatAmountInput} = useFormatters();
  const today = useToday();
  const kind = getSettlementKind(balance);
  const settlementCents = getSettlementCents(balance);
  const schema = createPaymentFormSchema(settlementCents, today);
  const {cashCents, date} = initialPayment ?? {cashCents: settlementCents, date: today};
  const form = useSchemaForm({
    schema,
    defaultValues: {cashCents: formatAmountInput(cashCents), date},
    onSubmit: onSave,
  });
  const payment = schema.safeParse(form.watch()).data;
  return (
    <StackScreen
      title={t(`invoices.${kind}.title`)}
      layout="form"
      backIcon="x"
      onBack={onBack}
      footer={<SubmitButton form={form} label={t('common.save')} />}>
      <ListCard>
        <ListRow {...describeClient(invoice.client)} subtitle={getInvoiceName(t, invoice)} />
      </ListCard>
      {matchingIncome && (
        <IncomeMatchNotice
          income={matchingIncome}
          onLink={() => form.runUnguarded(() => onLinkIncome(matchingIncome))}
        />
      )}
      <HeroAmountField
        control={form.control}
        name="cashCents"
        label={t(`invoices.${kind}.amount`)}
        hint={t(`invoices.${kind}.hint`, {amount: formatAmount(settlementCents)})}
      />
      {kind === 'payment' && payment && payment.cashCents < settlementCents && (
        <Notice message={t('invoices.payment.bankFeesHint')} />
      )}
      <DateField
        control={form.control}
        name="date"
        label={t(`invoices.${kind}.date`)}
        hint={t(`invoices.${kind}.dateHint`)}
        maxDate={today}
      />
      {payment && (
        <IncomeSplitCard
          position={position}
          income={buildPaymentTransaction(invoice, balance, payment)}
        />
      )}
      {balance.outstandingWithholdingCents !== 0 && (
        <Notice message={t('invoices.withholdingHint')} />
      )}
    </StackScreen>
  );
}
