import {useToday} from '../contexts/TodayContext';
import {selectTax} from '../stores/taxSelectors';
import {useRecordsStore} from './useRecords';

/** For containers that render only after the tax profile exists. */
export function useTaxPosition() {
  const today = useToday();
  return useRecordsStore(state => selectTax(state, today).position);
}

/** The records behind the tax position, for previewing a change. */
export function useTaxInput() {
  const today = useToday();
  return useRecordsStore(state => selectTax(state, today).input);
}
