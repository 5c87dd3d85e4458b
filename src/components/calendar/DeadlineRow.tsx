import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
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
import {NARROW_WIDTH} from '../../styles/metrics';
import type {ColorName, Tone} from '../../styles/theme';
import {capitalize} from '../../utils/capitalize';
import {joinCaption} from '../../utils/joinCaption';
import {AppText} from '../common/AppText';
import {ListRow} from '../common/ListRow';
import {Column, Row} from '../common/Stack';
import {WaitingLabel} from '../feedback/SyncStatus';
import {DateBadge} from './DateBadge';

const STATE_STYLES: Record<EntryState, {badge: Tone; label: ColorName}> = {
  overdue: {badge: 'error', label: 'error'},
  covered: {badge: 'accent', label: 'success'},
  partlyCovered: {badge: 'accent', label: 'warning'},
  notCovered: {badge: 'accent', label: 'secondary'},
  paid: {badge: 'success', label: 'success'},
  noAmount: {badge: 'neutral', label: 'secondary'},
};

interface Props {
  entry: CalendarEntry;
  /** True while a change to the entry waits for a connection. */
  isWaiting?: boolean;
  onPress?: () => void;
}

function useCaption(entry: CalendarEntry): string {
  const {t} = useTranslation();
  const {describeDistance, listOtherTopics} = useDeadlineNames();
  const today = useToday();
  const {date, state, isEstimate} = entry;
  const otherTopics = listOtherTopics(entry);
  const parts = [
    hasCountdown(entry, today) ? capitalize(describeDistance(today, date)) : String(getYear(date)),
    isEstimate && t('calendar.states.estimate'),
    state === 'noAmount' && t('calendar.states.noAmount'),
    otherTopics.length > 0 && t('calendar.otherTopics', {topics: otherTopics.join(', ')}),
  ];
  return joinCaption(parts);
}

/** A deadline in a ListCard. On a narrow screen its amount goes below its title. */
export function DeadlineRow({entry, isWaiting, onPress}: Props) {
  const {formatAmount} = useFormatters();
  const {getEntryTitle, getStateLabel} = useDeadlineNames();
  const {width, fontScale} = useWindowDimensions();
  const caption = useCaption(entry);
  const isNarrow = width / fontScale < NARROW_WIDTH;
  const {state} = entry;
  const figures = state !== 'noAmount' && (
    <>
      <AppText variant="bodyStrong">{formatAmount(getEntryAmount(entry).amountCents)}</AppText>
      <AppText variant="caption" color={STATE_STYLES[state].label}>
        {getStateLabel(entry)}
      </AppText>
    </>
  );
  return (
    <ListRow
      title={getEntryTitle(entry)}
      subtitle={
        <>
          <AppText variant="caption" color="secondary">
            {caption}
          </AppText>
          {figures && isNarrow && (
            <Row gap={0} justify="space-between" wrap>
              {figures}
            </Row>
          )}
          {isWaiting && <WaitingLabel />}
        </>
      }
      leading={<DateBadge date={entry.date} tone={STATE_STYLES[state].badge} />}
      trailing={figures && !isNarrow ? <Column align="flex-end">{figures}</Column> : null}
      onPress={onPress}
    />
  );
}
