import {useTranslation} from 'react-i18next';
import {listNextEntries, type CalendarEntry} from '../../../domain/calendar/calendarEntry';
import {useToday} from '../../contexts/TodayContext';
import {DeadlineRow} from '../calendar/DeadlineRow';
import {ListCard} from '../common/Card';
import {SectionHeader} from '../common/SectionHeader';

const MAX_ROW_COUNT = 3;

interface Props {
  calendar: readonly CalendarEntry[];
  onOpenCalendar: () => void;
  onOpenDeadline: (entryId: string) => void;
}

export function NextDeadlines({calendar, onOpenCalendar, onOpenDeadline}: Props) {
  const {t} = useTranslation();
  const entries = listNextEntries(calendar, useToday(), MAX_ROW_COUNT);
  return (
    entries.length > 0 && (
      <>
        <SectionHeader
          title={t('home.deadlines')}
          action={{label: t('common.sections.calendar'), onPress: onOpenCalendar}}
        />
        <ListCard>
          {entries.map(entry => (
            <DeadlineRow key={entry.id} entry={entry} onPress={() => onOpenDeadline(entry.id)} />
          ))}
        </ListCard>
      </>
    )
  );
}
