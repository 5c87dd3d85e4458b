import {useTranslation} from 'react-i18next';
import type {RevenueLimits} from '../../../domain/tax/estimate/revenueLimits';
import {useFormatters} from '../../hooks/useFormatters';
import {TermText} from '../common/TermText';
import {Notice} from '../feedback/Notice';
import {Sheet} from '../sheets/Sheet';

interface Props {
  isOpen: boolean;
  year: number;
  limits: RevenueLimits;
  onClose: () => void;
}

export function RevenueLimitsSheet({isOpen, year, limits, onClose}: Props) {
  const {t} = useTranslation();
  const {formatWholeEuros} = useFormatters();
  const getTitle = (limitCents: number) =>
    t('setAside.limits.above', {amount: formatWholeEuros(limitCents)});
  return (
    <Sheet isOpen={isOpen} title={t('setAside.limits.sheetTitle')} onClose={onClose}>
      <Notice
        icon="calendar"
        title={getTitle(limits.limitCents)}
        message={t('setAside.limits.limit', {year})}
      />
      <Notice
        tone="warning"
        title={getTitle(limits.exitLimitCents)}
        message={t('setAside.limits.exitLimit')}
      />
      <TermText variant="detail" color="secondary">
        {t('setAside.limits.basis')}
      </TermText>
    </Sheet>
  );
}
