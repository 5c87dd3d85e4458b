import {useTranslation} from 'react-i18next';
import type {TaxPosition} from '../../../domain/tax/computeTaxPosition';
import {getOpeningStatus} from '../../../domain/taxProfile/openingStatus';
import {AppText} from '../common/AppText';
import {ListRow} from '../common/ListRow';

export function OpeningFiguresRow({
  position,
  onPress,
}: {
  position: TaxPosition;
  onPress: () => void;
}) {
  const {t} = useTranslation();
  const status = getOpeningStatus(position);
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
