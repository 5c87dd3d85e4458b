import type {ChangeEvent, CSSProperties} from 'react';
import type {DatePickerProps} from '../../../src/services/device/DatePicker';

// These bounds make a partly typed year, such as 0020, invalid.
const DEFAULT_MIN_DATE = '1900-01-01';
const DEFAULT_MAX_DATE = '2999-12-31';

export function PreviewDatePicker({
  value,
  minDate,
  maxDate,
  locale,
  isDark,
  onChange,
}: DatePickerProps) {
  function handleChange({target}: ChangeEvent<HTMLInputElement>) {
    if (target.validity.valid) {
      onChange(target.value);
    }
  }

  return (
    <input
      type="date"
      aria-label="Date picker"
      required
      lang={locale}
      defaultValue={value}
      min={minDate ?? DEFAULT_MIN_DATE}
      max={maxDate ?? DEFAULT_MAX_DATE}
      onChange={handleChange}
      style={getInputStyle(isDark)}
    />
  );
}

function getInputStyle(isDark: boolean): CSSProperties {
  return {
    boxSizing: 'border-box',
    width: '100%',
    height: 56,
    padding: '0 16px',
    border: '2px solid #6366F1',
    borderRadius: 12,
    outlineColor: '#6366F1',
    background: 'transparent',
    color: isDark ? '#F3F4F6' : '#1F2937',
    colorScheme: isDark ? 'dark' : 'light',
    font: '18px Roboto, system-ui, sans-serif',
  };
}
