import {useTranslation} from 'react-i18next';
import {buildPayment} from '../../../domain/calendar/payments';
import {showToast} from '../../components/feedback/toasts';
import {useTaxPosition} from '../../hooks/useTaxPosition';
import type {RootScreenProps} from '../../navigation/types';
import {MissingDeadlineScreen} from '../../screens/calendar/MissingDeadlineScreen';
import {PaymentFormScreen} from '../../screens/calendar/PaymentFormScreen';
import {useEntrySnapshot} from './useEntrySnapshot';
import {useSavePayment} from './useSavePayment';

export function PaymentFormContainer({navigation, route}: RootScreenProps<'DeadlinePayment'>) {
  const {t} = useTranslation();
  const {entry} = useEntrySnapshot(route.params.entryId);
  const position = useTaxPosition();
  const savePayment = useSavePayment();
  if (!entry) {
    return <MissingDeadlineScreen onBack={navigation.goBack} />;
  }
  return (
    <PaymentFormScreen
      position={position}
      entry={entry}
      onBack={navigation.goBack}
      onSubmit={async details => {
        await savePayment(buildPayment(position, entry, details));
        showToast(t('calendar.payment.saved'));
        navigation.goBack();
      }}
    />
  );
}
