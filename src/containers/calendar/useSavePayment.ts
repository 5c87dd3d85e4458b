import type {PaymentRecords} from '../../../domain/calendar/payments';
import {useRepository} from '../../contexts/SessionContext';
import {buildWrite} from '../../services/sync/outboxRequests';

/** Returns a function that stores a payment and its withdrawal atomically. */
export function useSavePayment() {
  const repository = useRepository();
  return ({payment, withdrawal}: PaymentRecords) =>
    repository.commitRequests([
      buildWrite('deadlines', payment),
      ...(withdrawal ? [buildWrite('setAsides', withdrawal)] : []),
    ]);
}
