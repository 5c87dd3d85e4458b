import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {isPlanEmpty} from '../../../domain/setAside/setAsidePlan';
import type {TaxPosition} from '../../../domain/tax/computeTaxPosition';
import type {ShowBreakdown} from '../../components/breakdown/FigureButton';
import {IconButton} from '../../components/common/IconButton';
import {Row} from '../../components/common/Stack';
import {GuideButton, type GuideEntry} from '../../components/guide/GuideButton';
import {GuideTarget} from '../../components/guide/GuideTarget';
import {AddRecordSheet, type AddChoice} from '../../components/home/AddRecordSheet';
import {EstimateNotices} from '../../components/home/EstimateNotices';
import {NextDeadlines} from '../../components/home/NextDeadlines';
import {ProvisionalRatesNote} from '../../components/home/ProvisionalRatesNote';
import {SetAsideSummaryCard} from '../../components/home/SetAsideSummaryCard';
import {YearActivity} from '../../components/home/YearActivity';
import {YearSummaryCard} from '../../components/home/YearSummaryCard';
import {HeaderTitleButton} from '../../components/layout/HeaderTitleButton';
import {TabScreen} from '../../components/layout/TabScreen';
import {RegimeNotice} from '../../components/setAside/RegimeNotice';
import {OptionSheet} from '../../components/sheets/OptionSheet';
import type {PullToRefresh} from '../../hooks/usePullToRefresh';

interface Props {
  position: TaxPosition;
  hasRecords: boolean;
  refresh: PullToRefresh;
  guide: GuideEntry;
  onShowBreakdown: ShowBreakdown;
  onAdd: (choice: AddChoice) => void;
  onImport: () => void;
  onOpenTaxes: (section: 'setAside' | 'calendar') => void;
  onOpenDeadline: (entryId: string) => void;
  onOpenOpeningFigures: () => void;
  onOpenPastDeadlines: () => void;
  onConfirmRegime: () => void;
  onConfirmAssumptions: () => void;
}

export function HomeScreen({
  position,
  hasRecords,
  refresh,
  guide,
  onShowBreakdown,
  ...actions
}: Props) {
  const {t} = useTranslation();
  const [chosenYear, setChosenYear] = useState<number | null>(null);
  const [openSheet, setOpenSheet] = useState<'year' | 'add' | null>(null);
  const {years, currentYear, setAside, calendar, notices} = position;
  const summary = years.find(({year}) => year === chosenYear) ?? currentYear;
  const isCurrentYear = summary === currentYear;
  const hasPlan = !isPlanEmpty(setAside);
  const closeSheet = () => setOpenSheet(null);

  const header = (
    <>
      <Row justify="flex-end" wrap>
        <GuideTarget id="yearButton" style={styles.year}>
          <HeaderTitleButton
            title={String(summary.year)}
            label={t('home.chooseYear')}
            onPress={() => setOpenSheet('year')}
          />
        </GuideTarget>
        <GuideButton {...guide} />
        <GuideTarget id="addButton">
          <IconButton
            variant="headerPrimary"
            icon="plus"
            label={t('home.add.action')}
            onPress={() => setOpenSheet('add')}
          />
        </GuideTarget>
      </Row>
      <YearSummaryCard
        summary={summary}
        isCurrentYear={isCurrentYear}
        isRevenueMissing={notices.missingRevenueYears.includes(summary.year)}
        onShowBreakdown={onShowBreakdown}
      />
    </>
  );

  return (
    <TabScreen header={header} refresh={refresh}>
      {isCurrentYear && hasPlan && (
        <SetAsideSummaryCard
          plan={setAside}
          onShowBreakdown={onShowBreakdown}
          onOpenSetAside={() => actions.onOpenTaxes('setAside')}
        />
      )}
      <RegimeNotice
        summary={summary}
        onConfirmRegime={isCurrentYear ? actions.onConfirmRegime : undefined}
      />
      <EstimateNotices
        position={position}
        onConfirmAssumptions={actions.onConfirmAssumptions}
        onOpenOpeningFigures={actions.onOpenOpeningFigures}
        onOpenPastDeadlines={actions.onOpenPastDeadlines}
      />
      {isCurrentYear && (hasPlan || hasRecords) && (
        <NextDeadlines
          calendar={calendar}
          onOpenCalendar={() => actions.onOpenTaxes('calendar')}
          onOpenDeadline={actions.onOpenDeadline}
        />
      )}
      <YearActivity
        summary={summary}
        hasRecords={hasRecords}
        onShowBreakdown={onShowBreakdown}
        onAdd={() => setOpenSheet('add')}
        onImport={actions.onImport}
      />
      {hasPlan && <ProvisionalRatesNote summary={summary} />}
      <OptionSheet
        isOpen={openSheet === 'year'}
        title={t('home.chooseYear')}
        options={years.map(({year}) => ({value: year, label: String(year)}))}
        selectedValue={summary.year}
        // Null follows the current year across 1 January.
        onSelect={year => setChosenYear(year === currentYear.year ? null : year)}
        onClose={closeSheet}
      />
      <AddRecordSheet isOpen={openSheet === 'add'} onSelect={actions.onAdd} onClose={closeSheet} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  year: {marginRight: 'auto'},
});
