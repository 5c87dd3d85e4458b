import type {CalendarErrorCode} from '../../../domain/calendar/errorCodes';
import type {ErrorTable} from './ErrorTable';

export const calendarErrors: ErrorTable<CalendarErrorCode> = {};
