import {useTranslation} from 'react-i18next';
import {findLatestActiveMonth, type YearSummary} from '../../../domain/tax/yearSummary';
import type {ShowBreakdown} from '../breakdown/FigureButton';
import {Button} from '../common/Button';
import {SectionHeader} from '../common/SectionHeader';
import {EmptyState} from '../feedback/EmptyState';
import {MonthlyChartCard} from './MonthlyChartCard';

interface Props {
  summary: YearSummary;
  /** Whether any year has a transaction or an invoice. */
  hasRecords: boolean;
  onShowBreakdown: ShowBreakdown;
  onAdd: () => void;
  onImport: () => void;
}

/** The year's monthly chart, or the ways to add a record while it has none. */
export function YearActivity({summary, hasRecords, onShowBreakdown, onAdd, onImport}: Props) {
  const {t} = useTranslation();
  const hasOpeningRevenue = summary.revenue.steps.some(step => step.label === 'openingRemainder');
  const openingNote = hasOpeningRevenue ? t('home.chart.openingFigures') : null;
  if (findLatestActiveMonth(summary)) {
    return (
      <>
        <SectionHeader title={t('home.chart.title')} />
        <MonthlyChartCard
          key={summary.year}
          summary={summary}
          note={openingNote}
          onShowBreakdown={onShowBreakdown}
        />
      </>
    );
  }
  return (
    <EmptyState
      icon="file-plus"
      title={hasRecords ? t('home.empty.yearTitle', {year: summary.year}) : t('home.empty.title')}
      message={hasRecords && openingNote ? openingNote : t('home.empty.message')}
      action={{label: t('home.empty.add'), icon: 'plus', onPress: onAdd}}>
      <Button variant="link" icon="download" label={t('home.empty.import')} onPress={onImport} />
    </EmptyState>
  );
}
