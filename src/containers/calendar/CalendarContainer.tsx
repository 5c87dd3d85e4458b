import {useNavigation} from '@react-navigation/native';
import {useReminderPermission} from '../../hooks/useReminderPermission';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {useTaxPosition} from '../../hooks/useTaxPosition';
import type {SectionProps} from '../../navigation/types';
import {CalendarScreen} from '../../screens/calendar/CalendarScreen';
import {useDeadlineSync} from './useDeadlineSync';

export function CalendarContainer({sectionTabs}: SectionProps) {
  const navigation = useNavigation();
  const position = useTaxPosition();
  const sync = useDeadlineSync();
  const refresh = usePullToRefresh();
  const reminderPermission = useReminderPermission();
  return (
    <CalendarScreen
      sectionTabs={sectionTabs}
      position={position}
      sync={sync}
      refresh={refresh}
      reminderPermission={reminderPermission}
      onOpenEntry={entryId => navigation.navigate('Deadline', {entryId})}
      onAddDeadline={date => navigation.navigate('CustomDeadline', {date})}
      onAddIncome={() => navigation.navigate('TransactionForm', {type: 'income'})}
    />
  );
}
