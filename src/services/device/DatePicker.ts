import type {IsoDate} from '../../../domain/dates/isoDate';
import type {Locale} from '../../../domain/locale';

/** A `dialog` is open while mounted. An `inline` picker is a view that needs a container. */
export type DatePickerPresentation = 'dialog' | 'inline';

export interface DatePickerProps {
  value: IsoDate;
  minDate?: IsoDate;
  maxDate?: IsoDate;
  locale: Locale;
  isDark: boolean;
  /** An inline picker also calls this when the user changes the month or year wheel. */
  onChange(date: IsoDate): void;
  /** Called when a dialog closes without a selection. */
  onDismiss(): void;
}
