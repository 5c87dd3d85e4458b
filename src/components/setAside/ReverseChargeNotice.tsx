import {useTranslation} from 'react-i18next';
import type {Calculation} from '../../../domain/tax/calculation/calculation';
import {useFormatters} from '../../hooks/useFormatters';
import {Notice} from '../feedback/Notice';

/** Renders only while `target` includes reverse-charge VAT. */
export function ReverseChargeNotice({target}: {target: Calculation}) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  const step = target.steps.find(({label}) => label === 'unpaidReverseChargeVat');
  return (
    step?.kind === 'add' && (
      <Notice
        icon="globe"
        message={t('setAside.reverseCharge', {amount: formatAmount(step.amountCents)})}
      />
    )
  );
}
