import DateTimePicker from '@react-native-community/datetimepicker';
import {useCallback, useEffect, useRef} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {buildDate, type IsoDate, toDayjs} from '../../../../domain/dates/isoDate';
import type {Locale} from '../../../../domain/locale';
import type {DatePickerProps} from '../DatePicker';

const MONDAY = 1;

/** Both start the week on Monday. Android's dialog follows the system language instead. */
const IOS_LOCALES: Record<Locale, string> = {en: 'en-GB', it: 'it-IT'};

/** The native picker works in the device's time zone, in which no DST change skips noon. */
function toLocalNoon(date: IsoDate): Date {
  const utcDate = toDayjs(date);
  return new Date(utcDate.year(), utcDate.month(), utcDate.date(), 12);
}

export function PhoneDatePicker({
  value,
  minDate,
  maxDate,
  locale,
  isDark,
  onChange,
  onDismiss,
}: DatePickerProps) {
  // Android's dialog discards the user's selection whenever a callback changes identity.
  const callbacks = useRef({onChange, onDismiss});
  useEffect(() => {
    callbacks.current = {onChange, onDismiss};
  });
  const handleValueChange = useCallback((_event: unknown, date: Date) => {
    callbacks.current.onChange(buildDate(date.getFullYear(), date.getMonth() + 1, date.getDate()));
  }, []);
  const handleDismiss = useCallback(() => callbacks.current.onDismiss(), []);

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={toLocalNoon(value)}
      minimumDate={minDate ? toLocalNoon(minDate) : undefined}
      maximumDate={maxDate ? toLocalNoon(maxDate) : undefined}
      locale={IOS_LOCALES[locale]}
      firstDayOfWeek={MONDAY}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: {alignSelf: 'center'},
});
