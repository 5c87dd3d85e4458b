import {useTranslation} from 'react-i18next';
import {findIncomeForInvoice, linkIncome} from '../../../domain/invoices/paymentMatches';
import {
  buildPaymentTransaction,
  getSettlementKind,
  type Payment,
} from '../../../domain/invoices/payments';
import type {RecordInput} from '../../../domain/records/collections';
import {showToast} from '../../components/feedback/toasts';
import {useRepository} from '../../contexts/SessionContext';
import {useRecords} from '../../hooks/useRecords';
import {useTaxPosition} from '../../hooks/useTaxPosition';
import type {RootScreenProps} from '../../navigation/types';
import {InvoicePaymentScreen} from '../../screens/invoices/InvoicePaymentScreen';
import {MissingInvoiceScreen} from '../../screens/invoices/MissingInvoiceScreen';
import {createId} from '../../utils/createId';
import {useInvoiceItem} from './useInvoiceItem';

export function InvoicePaymentContainer({navigation, route}: RootScreenProps<'InvoicePayment'>) {
  const {t} = useTranslation();
  const repository = useRepository();
  const position = useTaxPosition();
  const transactions = useRecords('transactions');
  const item = useInvoiceItem(route.params.invoiceId);

  if (!item?.balance) {
    return <MissingInvoiceScreen onBack={navigation.goBack} />;
  }
  const {invoice, balance} = item;

  async function saveTransaction(transaction: RecordInput<'transactions'>) {
    await repository.saveRecord('transactions', transaction);
    showToast(t(`invoices.${getSettlementKind(balance)}.saved`));
    navigation.goBack();
  }

  function savePayment(payment: Payment) {
    return saveTransaction({...buildPaymentTransaction(invoice, balance, payment), id: createId()});
  }

  return (
    <InvoicePaymentScreen
      invoice={invoice}
      balance={balance}
      position={position}
      initialPayment={route.params.payment}
      matchingIncome={findIncomeForInvoice(invoice, balance, transactions)}
      onLinkIncome={income => saveTransaction(linkIncome(income, invoice, balance))}
      onSave={savePayment}
      onBack={navigation.goBack}
    />
  );
}
