import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  getEntryAmount,
  type CalendarEntry,
  type EntryState,
} from '../../../domain/calendar/calendarEntry';
import {hasCountdown} from '../../../domain/calendar/entryGroups';
import {getYear} from '../../../domain/dates/isoDate';
import {useToday} from '../../contexts/TodayContext';
import {useDeadlineNames} from '../../hooks/useDeadlineNames';
import {useFormatters} from '../../hooks/useFormatters';
import type {Tone} from '../../styles/theme';
import type {ShowBreakdown} from '../breakdown/FigureButton';
import {AmountText} from '../common/AmountText';
import {AppText} from '../common/AppText';
import {Chip} from '../common/Chip';
import {Column, Row} from '../common/Stack';
import {Touchable} from '../common/Touchable';
import {Illustration} from '../feedback/Illustration';
import {WaitingLabel} from '../feedback/SyncStatus';

const STATE_TONES: Record<EntryState, Tone> = {
  overdue: 'error',
  covered: 'success',
  partlyCovered: 'warning',
  notCovered: 'neutral',
  paid: 'success',
  noAmount: 'neutral',
};

interface Props {
  entry: CalendarEntry;
  isWaiting: boolean;
  onShowBreakdown: ShowBreakdown;
}

function useDueText(entry: CalendarEntry): string {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {describeDistance} = useDeadlineNames();
  const today = useToday();
  const {date} = entry;
  const format = getYear(date) === getYear(today) ? 'weekdayDayMonth' : 'weekdayLong';
  const text = t(`calendar.detail.${date < today ? 'wasDue' : 'due'}`, {
    date: formatDate(date, format),
  });
  return hasCountdown(entry, today) ? `${text}, ${describeDistance(today, date)}` : text;
}

/** The amount, date and state at the top of a deadline's screen. */
export function DeadlineSummary({entry, isWaiting, onShowBreakdown}: Props) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  const {state} = entry;
  const amount = getEntryAmount(entry);
  return (
    <Column gap={4} align="center" style={styles.summary}>
      {state === 'noAmount' ? (
        <Illustration icon={entry.custom ? 'calendar' : 'file-text'} />
      ) : (
        <Touchable
          accessibilityHint={t('common.showCalculation')}
          onPress={() => onShowBreakdown(amount)}>
          <AmountText amountCents={amount.amountCents} align="center" />
        </Touchable>
      )}
      <AppText variant="detail" color="secondary" align="center">
        {useDueText(entry)}
      </AppText>
      <Row gap={6} justify="center" wrap style={styles.chips}>
        <Chip
          tone={STATE_TONES[state]}
          label={t(`calendar.detail.states.${state}`, {amount: formatAmount(entry.coveredCents)})}
        />
        {entry.isEstimate && <Chip tone="accent" label={t('calendar.detail.estimate')} />}
        {entry.override && <Chip tone="accent" label={t('calendar.override.title')} />}
      </Row>
      {isWaiting && <WaitingLabel />}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: {paddingTop: 8, paddingBottom: 4},
  chips: {marginVertical: 4},
});
