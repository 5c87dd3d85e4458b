import {useTranslation} from 'react-i18next';
import type {YearSummary} from '../../../domain/tax/yearSummary';
import {useFormatters} from '../../hooks/useFormatters';
import {Notice} from '../feedback/Notice';

interface Props {
  summary: YearSummary;
  onConfirmRegime?: () => void;
}

/** Says why a forfettario's year is estimated under IRPEF, or why the next one will be. */
export function RegimeNotice({summary: {year, estimate, revenueLimits}, onConfirmRegime}: Props) {
  const {t} = useTranslation();
  const {formatWholeEuros} = useFormatters();
  const reason = estimate?.regimeChangeReason ?? revenueLimits?.state;
  if (!revenueLimits || !reason || reason === 'within') {
    return null;
  }
  const params = {
    year,
    priorYear: year - 1,
    nextYear: year + 1,
    limit: formatWholeEuros(revenueLimits.limitCents),
    exitLimit: formatWholeEuros(revenueLimits.exitLimitCents),
  };
  const canConfirmRegime = reason === 'priorYearAboveLimit' && onConfirmRegime;
  return (
    <Notice
      tone="warning"
      title={t(`setAside.regime.${reason}.title`, params)}
      message={t(`setAside.regime.${reason}.message`, params)}
      action={
        canConfirmRegime
          ? {label: t('setAside.regime.confirm'), onPress: onConfirmRegime}
          : undefined
      }
    />
  );
}
