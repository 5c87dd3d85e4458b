import {useTranslation} from 'react-i18next';
import type {ErrorDetails} from '../../../domain/errors/AppError';
import {ListCard} from '../common/Card';
import {ErrorMessage} from '../feedback/ErrorMessage';
import {SwitchRow} from '../form/SwitchRow';

export interface BillingSwitch {
  /** While `isSaving`, the requested value. */
  value: boolean;
  isSaving: boolean;
  error: ErrorDetails | null;
  onChange: (billingEnabled: boolean) => void;
}

export function BillingSwitchCard({
  billing,
  isOnline,
}: {
  billing: BillingSwitch;
  isOnline: boolean;
}) {
  const {t} = useTranslation();
  return (
    <>
      <ListCard>
        <SwitchRow
          label={t('billing.billingSwitch.label')}
          hint={t(isOnline ? 'billing.billingSwitch.hint' : 'billing.billingSwitch.offlineHint')}
          value={billing.value}
          disabled={!isOnline || billing.isSaving}
          onChange={billing.onChange}
        />
      </ListCard>
      <ErrorMessage error={billing.error} />
    </>
  );
}
