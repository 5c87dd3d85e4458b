import {useTranslation} from 'react-i18next';
import type {TaxPosition} from '../../../domain/tax/computeTaxPosition';
import type {ProfilePart} from '../../../domain/taxProfile/questionnaire';
import {getLastStartupYear} from '../../../domain/taxProfile/settingsOptions';
import {listPeriods} from '../../../domain/taxProfile/yearSettings';
import {ListCard} from '../../components/common/Card';
import {SectionHeader} from '../../components/common/SectionHeader';
import {ListRow} from '../../components/common/ListRow';
import {
  RefusalMessage,
  WaitingLabel,
  type RefusalProps,
} from '../../components/feedback/SyncStatus';
import {StackScreen} from '../../components/layout/StackScreen';
import {RegimeNotice} from '../../components/setAside/RegimeNotice';
import {CoverageNotice} from '../../components/taxProfile/CoverageNotice';
import {OpeningFiguresRow} from '../../components/taxProfile/OpeningFiguresRow';
import {PeriodList} from '../../components/taxProfile/PeriodList';
import {useForfettarioFigures} from '../../components/taxProfile/useForfettarioFigures';
import {useSettingsText} from '../../components/taxProfile/useSettingsText';
import {useFormatters} from '../../hooks/useFormatters';

interface Props {
  position: TaxPosition;
  showsStartupRate: boolean;
  showsAddizionali: boolean;
  refusal: RefusalProps;
  onEdit: (part: ProfilePart) => void;
  onBack: () => void;
}

export function TaxProfileScreen({
  position,
  showsStartupRate,
  showsAddizionali,
  refusal,
  onEdit,
  onBack,
}: Props) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {startupRate, standardRate} = useForfettarioFigures(position);
  const text = useSettingsText();
  const {profile} = position.context;
  const eligibility = profile.isStartupRateEligible ? 'eligible' : 'ineligible';
  return (
    <StackScreen title={t('taxProfile.title')} onBack={onBack}>
      {refusal.syncState?.status === 'waiting' && <WaitingLabel />}
      <RefusalMessage {...refusal} />
      <ListCard>
        <ListRow
          icon="hash"
          title={t('taxProfile.summary.partitaIva', {number: profile.partitaIva})}
          subtitle={t('taxProfile.summary.startDate', {date: formatDate(profile.startDate)})}
          onPress={() => onEdit('business')}
        />
        <OpeningFiguresRow position={position} onPress={() => onEdit('openingFigures')} />
      </ListCard>
      <SectionHeader title={t('taxProfile.summary.rulesSection')} />
      <RegimeNotice summary={position.currentYear} onConfirmRegime={() => onEdit('regime')} />
      <ListCard>
        <ListRow
          icon="layers"
          tone="warning"
          title={t('taxProfile.regime.label')}
          subtitle={<PeriodList periods={listPeriods(profile, text.describeRegime)} />}
          onPress={() => onEdit('regime')}
        />
        <ListRow
          icon="briefcase"
          tone="warning"
          title={t('taxProfile.summary.activity')}
          subtitle={<PeriodList periods={listPeriods(profile, text.describeActivity)} />}
          onPress={() => onEdit('activity')}
        />
        {showsStartupRate && (
          <ListRow
            icon="percent"
            tone="warning"
            title={t('taxProfile.summary.rate')}
            subtitle={t(`taxProfile.startupRate.${eligibility}`, {
              startupRate,
              standardRate,
              year: getLastStartupYear(profile.startDate),
            })}
            onPress={() => onEdit('startupRate')}
          />
        )}
        {showsAddizionali && (
          <ListRow
            icon="map-pin"
            tone="warning"
            title={t('taxProfile.steps.addizionali.title')}
            subtitle={<PeriodList periods={listPeriods(profile, text.describeAddizionali)} />}
            onPress={() => onEdit('addizionali')}
          />
        )}
        <ListRow
          icon="umbrella"
          tone="warning"
          title={t('taxProfile.summary.pension')}
          subtitle={<PeriodList periods={listPeriods(profile, text.describePension)} />}
          onPress={() => onEdit('pension')}
        />
      </ListCard>
      <CoverageNotice />
    </StackScreen>
  );
}
