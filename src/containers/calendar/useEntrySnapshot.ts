import {useState} from 'react';
import {findEntry} from '../../../domain/calendar/calendarEntry';
import {useTaxPosition} from '../../hooks/useTaxPosition';

/** Returns the entry as it was when a form opened, so that its fields never change under the user. */
export function useEntrySnapshot(entryId: string) {
  const [position] = useState(useTaxPosition());
  return {position, entry: findEntry(position.calendar, entryId)};
}
