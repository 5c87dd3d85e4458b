import {useTranslation} from 'react-i18next';
import type {Deadline} from '../../../domain/calendar/deadline';
import type {DeadlineDetails} from '../../../domain/calendar/deadlineDetails';
import {useToday} from '../../contexts/TodayContext';
import type {ReminderPermission} from '../../hooks/useReminderPermission';
import {ListCard} from '../common/Card';
import {ListRow} from '../common/ListRow';
import {ReminderRow} from './ReminderRow';

export interface DeadlineOptionsProps {
  details: DeadlineDetails;
  reminderPermission: ReminderPermission;
  onOverride: () => void;
  onSplit: (entryId: string) => void;
  onEdit: () => void;
  onDelete: (custom: Deadline) => void;
}

export function DeadlineOptions({
  details: {entry, canOverride, splittableEntry},
  reminderPermission,
  onOverride,
  onSplit,
  onEdit,
  onDelete,
}: DeadlineOptionsProps) {
  const {t} = useTranslation();
  const today = useToday();
  const {custom, override, instalmentPlan} = entry;
  const hasReminders = entry.date > today && entry.state !== 'paid';
  if (!hasReminders && !splittableEntry && !canOverride && !custom) {
    return null;
  }
  return (
    <ListCard>
      {hasReminders && <ReminderRow {...reminderPermission} />}
      {splittableEntry && (
        <ListRow
          icon="layers"
          title={t(`calendar.instalments.${instalmentPlan ? 'change' : 'split'}`)}
          subtitle={t('calendar.instalments.hint')}
          onPress={() => onSplit(splittableEntry.id)}
        />
      )}
      {canOverride && (
        <ListRow
          icon="edit-3"
          title={t(`calendar.override.${override ? 'change' : 'use'}`)}
          subtitle={t(`calendar.override.${override ? 'changeHint' : 'useHint'}`)}
          onPress={onOverride}
        />
      )}
      {custom && <ListRow icon="edit-3" title={t('calendar.custom.edit')} onPress={onEdit} />}
      {custom && entry.payments.length === 0 && (
        <ListRow
          icon="trash-2"
          tone="error"
          title={t('calendar.custom.delete')}
          trailing={null}
          onPress={() => onDelete(custom)}
        />
      )}
    </ListCard>
  );
}
