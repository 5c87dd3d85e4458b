import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import type {CalendarEntry} from '../../../domain/calendar/calendarEntry';
import {getYear} from '../../../domain/dates/isoDate';
import {useDeadlineNames} from '../../hooks/useDeadlineNames';
import {useFormatters} from '../../hooks/useFormatters';
import {toWholePercent} from '../../utils/toWholePercent';
import type {ShowBreakdown} from '../breakdown/FigureButton';
import {BarChart} from '../charts/BarChart';
import {LegendDot} from '../charts/SplitBar';
import {AppText} from '../common/AppText';
import {Row} from '../common/Stack';

const BAR_WIDTH = 54;

/** On common phone widths a column is cut at the card's edge, which shows that the chart scrolls. */
const MIN_COLUMN_WIDTH = 72;

interface Props {
  entries: readonly CalendarEntry[];
  onShowBreakdown: ShowBreakdown;
}

/** The unpaid deadlines, each filled by the part that the balance covers. */
export function DeadlineChart({entries, onShowBreakdown}: Props) {
  const {t} = useTranslation();
  const {formatAmount, formatDate, formatWholeEuros} = useFormatters();
  const {getEntryTitle} = useDeadlineNames();
  return (
    <>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        contentContainerStyle={[styles.chart, {width: entries.length * MIN_COLUMN_WIDTH}]}>
        <BarChart
          barWidth={BAR_WIDTH}
          columns={entries.map(entry => ({
            key: entry.id,
            bars: [
              {value: entry.total.amountCents, color: 'progress', filledShare: entry.coveredShare},
            ],
            valueLabel: formatWholeEuros(entry.total.amountCents),
            axisLabel: `${formatDate(entry.date, 'day')} ${formatDate(entry.date, 'shortMonth')}\n${getYear(entry.date)}`,
            accessibilityLabel: t('setAside.saving.column', {
              title: getEntryTitle(entry),
              date: formatDate(entry.date),
              amount: formatAmount(entry.total.amountCents),
              percent: toWholePercent(entry.coveredShare),
            }),
            onPress: () => onShowBreakdown(entry.total),
          }))}
        />
      </ScrollView>
      <Row aria-hidden gap={16} justify="center">
        {(['legendCovered', 'legendUncovered'] as const).map(legend => (
          <Row key={legend} gap={6}>
            <LegendDot color={legend === 'legendCovered' ? 'progress' : 'tint'} />
            <AppText variant="caption" color="secondary">
              {t(`setAside.saving.${legend}`)}
            </AppText>
          </Row>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  chart: {flexGrow: 1},
});
