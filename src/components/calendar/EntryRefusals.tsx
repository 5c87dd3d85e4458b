import {listEntryRecords, type CalendarEntry} from '../../../domain/calendar/calendarEntry';
import type {RecordSyncState} from '../../../domain/records/RecordSyncState';
import type {RefusalActions} from '../../hooks/useRefusalActions';
import {RefusalMessage} from '../feedback/SyncStatus';

export interface DeadlineSync {
  states: ReadonlyMap<string, RecordSyncState>;
  actions: RefusalActions;
}

export function isEntryWaiting(entry: CalendarEntry, {states}: DeadlineSync): boolean {
  return listEntryRecords(entry).some(({id}) => states.get(id)?.status === 'waiting');
}

/** One message for each record of `entry` that the server refused. */
export function EntryRefusals({entry, sync}: {entry: CalendarEntry; sync: DeadlineSync}) {
  return listEntryRecords(entry).map(({id}) => (
    <RefusalMessage key={id} recordId={id} syncState={sync.states.get(id)} actions={sync.actions} />
  ));
}
