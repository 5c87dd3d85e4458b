import {useTranslation} from 'react-i18next';
import {
  buildPaymentTransaction,
  getSettlementKind,
  type Payment,
} from '../../../domain/invoices/payments';
import {showToast} from '../../components/feedback/toasts';
import {useRepository} from '../../contexts/SessionContext';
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
  const item = useInvoiceItem(route.params.invoiceId);

  if (!item?.balance) {
    return <MissingInvoiceScreen onBack={navigation.goBack} />;
  }
  const {invoice, balance} = item;

  async function savePayment(payment: Payment) {
    const transaction = buildPaymentTransaction(invoice, balance, payment);
    await repository.saveRecord('transactions', {...transaction, id: createId()});
    showToast(t(`invoices.${getSettlementKind(balance)}.saved`));
    navigation.goBack();
  }

  return (
    <InvoicePaymentScreen
      invoice={invoice}
      balance={balance}
      position={position}
      onSave={savePayment}
      onBack={navigation.goBack}
    />
  );
}
