import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  explainMonth,
  findLatestActiveMonth,
  type YearSummary,
} from '../../../domain/tax/yearSummary';
import {useFormatters} from '../../hooks/useFormatters';
import {capitalize} from '../../utils/capitalize';
import type {ShowBreakdown} from '../breakdown/FigureButton';
import {BarChart} from '../charts/BarChart';
import {AppText} from '../common/AppText';
import {Card, Divider} from '../common/Card';
import {IconButton} from '../common/IconButton';
import {Column, Row} from '../common/Stack';
import {LegendFigure} from './LegendFigure';

const BAR_WIDTH = 8;

interface Props {
  summary: YearSummary;
  note: string | null;
  onShowBreakdown: ShowBreakdown;
}

export function MonthlyChartCard({summary, note, onShowBreakdown}: Props) {
  const {t} = useTranslation();
  const {formatAmount, formatDate} = useFormatters();
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  const {months} = summary;
  const selectedMonth = chosenIndex === null ? findLatestActiveMonth(summary) : months[chosenIndex];
  if (!selectedMonth) {
    return null;
  }
  const selectedIndex = months.indexOf(selectedMonth);
  const monthName = capitalize(formatDate(selectedMonth.month, 'monthYear'));
  const figures = explainMonth(selectedMonth);
  return (
    <Card>
      <Row gap={24}>
        <Column flex={1}>
          <AppText aria-live="polite" variant="bodyStrong">
            {monthName}
          </AppText>
        </Column>
        <IconButton
          variant="accent"
          icon="chevron-left"
          label={t('home.chart.previousMonth')}
          disabled={selectedIndex === 0}
          onPress={() => setChosenIndex(selectedIndex - 1)}
        />
        <IconButton
          variant="accent"
          icon="chevron-right"
          label={t('home.chart.nextMonth')}
          disabled={selectedIndex === months.length - 1}
          onPress={() => setChosenIndex(selectedIndex + 1)}
        />
      </Row>
      <BarChart
        barWidth={BAR_WIDTH}
        columns={months.map(({month, revenueCents, expenseCents}, index) => ({
          key: month,
          bars: [
            {value: revenueCents, color: 'progress'},
            {value: expenseCents, color: 'expenses'},
          ],
          axisLabel: formatDate(month, 'shortMonth').charAt(0).toUpperCase(),
          accessibilityLabel: t('home.chart.column', {
            month: formatDate(month, 'month'),
            revenue: formatAmount(revenueCents),
            expenses: formatAmount(expenseCents),
          }),
          isSelected: index === selectedIndex,
          onPress: () => setChosenIndex(index),
        }))}
      />
      <Divider />
      <Row gap={0} justify="space-between" wrap>
        {(['revenue', 'expenses'] as const).map(figure => (
          <LegendFigure
            key={figure}
            surface="card"
            label={t(`home.summary.${figure}`)}
            accessibilityLabel={`${t(`home.summary.${figure}`)}, ${monthName}`}
            dotColor={figure === 'revenue' ? 'progress' : 'expenses'}
            calculation={figures[figure]}
            onShowBreakdown={onShowBreakdown}
          />
        ))}
      </Row>
      {note !== null && (
        <AppText variant="caption" color="secondary">
          {note}
        </AppText>
      )}
    </Card>
  );
}
