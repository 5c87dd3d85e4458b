import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CalendarEntry} from '../../../domain/calendar/calendarEntry';
import {isWorkingDay} from '../../../domain/calendar/workingDays';
import type {IsoDate} from '../../../domain/dates/isoDate';
import {useToday} from '../../contexts/TodayContext';
import {useDeadlineNames} from '../../hooks/useDeadlineNames';
import {useFormatters} from '../../hooks/useFormatters';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS, SIZE} from '../../styles/metrics';
import type {ColorName} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Touchable} from '../common/Touchable';

const TEXT_COLORS = {
  overdue: 'onAction',
  due: 'onAction',
  paid: 'success',
  noAmount: 'onTint',
  workingDay: 'text',
  holiday: 'secondary',
} satisfies Record<string, ColorName>;

interface Props {
  date: IsoDate;
  entries: readonly CalendarEntry[];
  isSelected: boolean;
  onPress: () => void;
}

function getDayKind(date: IsoDate, entries: readonly CalendarEntry[]): keyof typeof TEXT_COLORS {
  if (entries.length === 0) {
    return isWorkingDay(date) ? 'workingDay' : 'holiday';
  }
  const unpaidEntry = entries.find(entry => entry.rows.length > 0);
  if (unpaidEntry) {
    return unpaidEntry.state === 'overdue' ? 'overdue' : 'due';
  }
  return entries.some(entry => entry.state === 'paid') ? 'paid' : 'noAmount';
}

export function DayCell({date, entries, isSelected, onPress}: Props) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {getEntryTitle, getStateLabel} = useDeadlineNames();
  const isToday = date === useToday();
  const kind = getDayKind(date, entries);
  const dateText = formatDate(date, 'weekdayDayMonth');
  const labels = [
    isToday ? t('common.todayWithDate', {date: dateText}) : dateText,
    ...entries.flatMap(entry => [getEntryTitle(entry), getStateLabel(entry)]),
  ];
  return (
    <Touchable
      aria-label={labels.join(', ')}
      aria-selected={isSelected}
      style={styles.cell}
      onPress={onPress}>
      <View style={[styles.ring, isToday && styles.today, isSelected && styles.selected]}>
        <View style={[styles.circle, styles[kind]]}>
          <AppText
            variant={entries.length > 0 || isToday ? 'bodyStrong' : 'body'}
            color={TEXT_COLORS[kind]}
            maxFontSizeMultiplier={1.3}>
            {formatDate(date, 'day')}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors, tones}) =>
  StyleSheet.create({
    cell: {height: SIZE.touchTarget, alignItems: 'center', justifyContent: 'center'},
    ring: {
      width: 40,
      height: 40,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
    },
    today: {borderWidth: 1, borderColor: colors.controlBorder},
    selected: {borderWidth: 2, borderColor: colors.progress},
    circle: {
      width: 33,
      height: 33,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.card,
    },
    overdue: {backgroundColor: colors.destructive},
    due: {backgroundColor: colors.action},
    paid: {backgroundColor: tones.success.background},
    noAmount: {backgroundColor: colors.tint},
    workingDay: {},
    holiday: {},
  }),
);
