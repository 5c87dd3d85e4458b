import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {CalendarEntry} from '../../../domain/calendar/calendarEntry';
import type {MonthSelection} from '../../../domain/calendar/entryGroups';
import {listMonthWeeks} from '../../../domain/calendar/monthGrid';
import {addMonths, getIsoMonth} from '../../../domain/dates/isoDate';
import {groupBy} from '../../../domain/lists/groupBy';
import {useFormatters} from '../../hooks/useFormatters';
import {capitalize} from '../../utils/capitalize';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {IconButton} from '../common/IconButton';
import {Column, Row} from '../common/Stack';
import {GuideTarget} from '../guide/GuideTarget';
import {DayCell} from './DayCell';

interface Props {
  calendar: readonly CalendarEntry[];
  selection: MonthSelection;
  onSelect: (selection: MonthSelection) => void;
  onShowList: () => void;
}

export function MonthCard({calendar, selection, onSelect, onShowList}: Props) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {month} = selection;
  const entriesByDate = groupBy(calendar, entry => entry.date);
  const moveMonth = (monthCount: number) =>
    onSelect({month: getIsoMonth(addMonths(month, monthCount)), date: null});
  return (
    <Card>
      <Column style={styles.content}>
        <Row gap={0} style={styles.header}>
          <Row flex={1} justify="space-between" style={styles.title}>
            <AppText role="heading" aria-live="polite" variant="section">
              {capitalize(formatDate(month, 'monthYear'))}
            </AppText>
            <GuideTarget id="deadlineListButton">
              <IconButton
                variant="accent"
                icon="list"
                label={t('calendar.showList')}
                onPress={onShowList}
              />
            </GuideTarget>
          </Row>
          <IconButton
            icon="chevron-left"
            label={t('calendar.previousMonth')}
            onPress={() => moveMonth(-1)}
          />
          <IconButton
            icon="chevron-right"
            label={t('calendar.nextMonth')}
            onPress={() => moveMonth(1)}
          />
        </Row>
        <Row aria-hidden gap={0} style={styles.weekdays}>
          {[...t('calendar.weekdayInitials')].map((initial, index) => (
            <Column key={index} flex={1}>
              <AppText variant="caption" color="secondary" align="center">
                {initial}
              </AppText>
            </Column>
          ))}
        </Row>
        {listMonthWeeks(month).map((week, weekIndex) => (
          <Row key={weekIndex} gap={0}>
            {week.map((date, weekdayIndex) => (
              <Column key={weekdayIndex} flex={1}>
                {date !== null && (
                  <DayCell
                    date={date}
                    entries={entriesByDate.get(date) ?? []}
                    isSelected={date === selection.date}
                    onPress={() => onSelect({month, date: date === selection.date ? null : date})}
                  />
                )}
              </Column>
            ))}
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The days take most of the card's padding, for larger touch targets.
  content: {marginHorizontal: -12, marginTop: -12, marginBottom: -8},
  header: {marginBottom: 2},
  title: {paddingHorizontal: 12},
  weekdays: {marginBottom: 2},
});
