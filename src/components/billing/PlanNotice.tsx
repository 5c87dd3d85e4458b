import {useTranslation} from 'react-i18next';
import type {PlanStatus} from '../../../domain/billing/planStatus';
import {Notice} from '../feedback/Notice';

/** Explains a subscription that is ending, unpaid or expired. */
export function PlanNotice({status, onManage}: {status: PlanStatus; onManage: () => void}) {
  const {t} = useTranslation();
  if (status === 'free' || status === 'active') {
    return null;
  }
  return (
    <Notice
      tone={status === 'gracePeriod' || status === 'onHold' ? 'warning' : 'accent'}
      title={t(`billing.plan.notices.${status}.title`)}
      message={t(`billing.plan.notices.${status}.message`)}
      action={
        status === 'expired'
          ? undefined
          : {label: t(`billing.plan.notices.${status}.action`), onPress: onManage}
      }
    />
  );
}
