import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {EntryGroup} from '../../../domain/calendar/entryGroups';
import type {IsoDate} from '../../../domain/dates/isoDate';
import {useFormatters} from '../../hooks/useFormatters';
import {capitalize} from '../../utils/capitalize';
import {Button, type ButtonAction} from '../common/Button';
import {ListCard} from '../common/Card';
import {ListRow} from '../common/ListRow';
import {SectionHeader} from '../common/SectionHeader';
import {Column} from '../common/Stack';
import {GuideTarget} from '../guide/GuideTarget';
import {DeadlineRow} from './DeadlineRow';
import {EntryRefusals, isEntryWaiting, type DeadlineSync} from './EntryRefusals';

interface Props {
  group: EntryGroup;
  sync: DeadlineSync;
  action?: ButtonAction;
  /** The entry that the guide points at. */
  guideEntryId?: string;
  onOpenEntry: (entryId: string) => void;
  onAddDeadline: (date: IsoDate) => void;
}

function useGroupTitle({kind, period}: EntryGroup): string {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  return kind === 'day' || kind === 'month'
    ? capitalize(formatDate(period, kind === 'day' ? 'weekdayDayMonth' : 'month'))
    : t(`calendar.groups.${kind}`, {year: period});
}

export function EntryGroupCard({
  group,
  sync,
  action,
  guideEntryId,
  onOpenEntry,
  onAddDeadline,
}: Props) {
  const {t} = useTranslation();
  const {kind, period, entries} = group;
  return (
    <Column gap={10} style={styles.group}>
      <SectionHeader title={useGroupTitle(group)} action={action} />
      <ListCard>
        {entries.map(entry => (
          <GuideTarget key={entry.id} id={entry.id === guideEntryId && 'deadlineRow'}>
            <DeadlineRow
              entry={entry}
              isWaiting={isEntryWaiting(entry, sync)}
              onPress={() => onOpenEntry(entry.id)}
            />
            <EntryRefusals entry={entry} sync={sync} />
          </GuideTarget>
        ))}
        {entries.length === 0 && (
          <ListRow
            icon="sun"
            tone="neutral"
            title={t('calendar.nothingDue')}
            trailing={
              kind === 'day' && (
                <Button
                  variant="link"
                  icon="plus"
                  label={t('calendar.add')}
                  onPress={() => onAddDeadline(period)}
                />
              )
            }
          />
        )}
      </ListCard>
    </Column>
  );
}

const styles = StyleSheet.create({
  group: {paddingTop: 2},
});
