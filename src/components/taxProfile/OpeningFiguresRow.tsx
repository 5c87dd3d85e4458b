import {useTranslation} from 'react-i18next';
import type {TaxPosition} from '../../../domain/tax/computeTaxPosition';
import type {Notices} from '../../../domain/tax/notices';
import {AppText} from '../common/AppText';
import {ListRow} from '../common/ListRow';

function getStatus({
  missingRevenueYears,
  assumptions,
  hasAssumedPayments,
  hasUnpaidDeadlinesBeforeSetup,
}: Notices) {
  if (missingRevenueYears.length > 0) {
    return 'missingRevenue';
  }
  if (hasUnpaidDeadlinesBeforeSetup) {
    return 'unpaidDeadlines';
  }
  return assumptions.length > 0 || hasAssumedPayments ? 'assumptions' : 'complete';
}

export function OpeningFiguresRow({
  position,
  onPress,
}: {
  position: TaxPosition;
  onPress: () => void;
}) {
  const {t} = useTranslation();
  const status = getStatus(position.notices);
  return (
    <ListRow
      icon="flag"
      title={t('taxProfile.summary.openingFigures')}
      subtitle={
        <AppText variant="caption" color={status === 'complete' ? 'secondary' : 'warning'}>
          {t(`taxProfile.summary.openingStatus.${status}`)}
        </AppText>
      }
      onPress={onPress}
    />
  );
}
