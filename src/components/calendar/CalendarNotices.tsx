import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {listOverdueEntries} from '../../../domain/calendar/entryGroups';
import type {TaxPosition} from '../../../domain/tax/computeTaxPosition';
import {findPrevisionaleWarning} from '../../../domain/tax/previsionale';
import {useFormatters} from '../../hooks/useFormatters';
import {Notice} from '../feedback/Notice';

interface Props {
  position: TaxPosition;
  onOpenEntry: (entryId: string) => void;
  onAddIncome: () => void;
}

export function CalendarNotices({position, onOpenEntry, onAddIncome}: Props) {
  const {t} = useTranslation();
  const {formatWholeEuros} = useFormatters();
  const warning = useMemo(() => findPrevisionaleWarning(position), [position]);
  const overdueEntries = listOverdueEntries(position.calendar);
  const [oldestEntry] = overdueEntries;
  const count = overdueEntries.length;

  return (
    <>
      {oldestEntry && (
        <Notice
          tone="error"
          title={t('calendar.overdue.title', {count})}
          message={t('calendar.overdue.message')}
          action={{
            label: t('calendar.overdue.action', {count}),
            onPress: () => onOpenEntry(oldestEntry.id),
          }}
        />
      )}
      {warning && (
        <Notice
          icon="trending-down"
          message={t('calendar.previsionale.summary', {
            amount: formatWholeEuros(warning.reducibleCents),
          })}
          action={{
            label: t('calendar.previsionale.open'),
            onPress: () => onOpenEntry(warning.dueDate),
          }}
        />
      )}
      {position.calendar.every(entry => entry.state === 'noAmount') && (
        <Notice
          title={t('calendar.empty.title')}
          message={t('calendar.empty.message')}
          action={{label: t('calendar.empty.action'), onPress: onAddIncome}}
        />
      )}
    </>
  );
}
