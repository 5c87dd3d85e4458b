import type {TaxPosition} from '../tax/computeTaxPosition';
import {findPrevisionaleWarning, type PrevisionaleWarning} from '../tax/previsionale';
import {computeRavvedimento, type Ravvedimento} from '../tax/ravvedimento';
import {findEntry, type CalendarEntry} from './calendarEntry';
import {getSecondAccontoDueDate} from './dueDates';
import {buildF24Form, type F24Form} from './f24Form';
import {listInstalmentCounts} from './instalmentPlans';
import {listOverridableRows} from './overrides';

/** What the screen of one deadline shows and allows. */
export interface DeadlineDetails {
  entry: CalendarEntry;
  form: F24Form;
  ravvedimento: Ravvedimento | null;
  previsionale: PrevisionaleWarning | null;
  canOverride: boolean;
  /** The June entry that `entry` belongs to, while its number of instalments can still change. */
  splittableEntry: CalendarEntry | null;
}

function findSplittableEntry(position: TaxPosition, entry: CalendarEntry): CalendarEntry | null {
  const firstEntry = findEntry(position.calendar, entry.instalmentPlan?.date ?? entry.id);
  return firstEntry && listInstalmentCounts(position, firstEntry).length > 0 ? firstEntry : null;
}

export function getDeadlineDetails(position: TaxPosition, entry: CalendarEntry): DeadlineDetails {
  const ravvedimento = computeRavvedimento(position, entry);
  const isSecondAcconto = entry.id === getSecondAccontoDueDate(position.context.currentYear);
  return {
    entry,
    form: buildF24Form(entry, ravvedimento),
    ravvedimento,
    previsionale: isSecondAcconto ? findPrevisionaleWarning(position) : null,
    canOverride: entry.state !== 'paid' && listOverridableRows(position, entry).length > 0,
    splittableEntry: findSplittableEntry(position, entry),
  };
}
