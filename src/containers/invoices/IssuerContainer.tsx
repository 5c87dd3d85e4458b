import {useTranslation} from 'react-i18next';
import {getIssuerFormValues, type IssuerDetails} from '../../../domain/invoices/validIssuer';
import {SINGLETON_ID} from '../../../domain/records/defineRecord';
import {showToast} from '../../components/feedback/toasts';
import {useRepository} from '../../contexts/SessionContext';
import {useToday} from '../../contexts/TodayContext';
import {useRecord} from '../../hooks/useRecords';
import type {RootScreenProps} from '../../navigation/types';
import {IssuerScreen} from '../../screens/invoices/IssuerScreen';
import {useInvoiceContext} from './useInvoiceContext';

export function IssuerContainer({navigation, route}: RootScreenProps<'Issuer'>) {
  const {t} = useTranslation();
  const repository = useRepository();
  const context = useInvoiceContext();
  const today = useToday();
  const invoice = useRecord('invoices', route.params?.invoiceId);

  async function saveIssuer(details: IssuerDetails) {
    await repository.saveRecord('issuer', {...details, id: SINGLETON_ID});
    if (invoice) {
      // Without a preview below this screen, popTo replaces this screen with one.
      navigation.popTo('InvoicePreview', {invoiceId: invoice.id});
    } else {
      showToast(t('invoices.issuer.saved'));
      navigation.goBack();
    }
  }

  return (
    <IssuerScreen
      defaultValues={getIssuerFormValues(context, invoice?.date ?? today)}
      isBeforeSend={invoice !== null}
      onSave={saveIssuer}
      onBack={navigation.goBack}
    />
  );
}
