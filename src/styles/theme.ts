const LIGHT_COLORS = {
  page: '#F8FAFC',
  card: '#FFFFFF',
  border: '#E5E7EB',
  fieldBorder: '#C9CED6',
  controlBorder: '#8A919E',
  track: '#E8EBF2',
  selectedSegment: '#FFFFFF',
  shadow: 'rgba(15, 23, 42, 0.08)',
  backdrop: '#0F0D2E',

  text: '#1F2937',
  secondary: '#5F6673',
  /** Links, icons and selected borders. `action` is the fill behind `onAction` text. */
  accent: '#4F46E5',
  success: '#15803D',
  warning: '#92400E',
  error: '#B91C1C',

  action: '#4F46E5',
  destructive: '#DC2626',
  onAction: '#FFFFFF',
  progress: '#6366F1',
  tint: '#E0E7FF',
  softTint: '#EEF2FF',
  onTint: '#4338CA',

  headerStart: '#4338CA',
  headerEnd: '#5B3FD6',
  headerPanel: 'rgba(255, 255, 255, 0.1)',
  headerBorder: 'rgba(255, 255, 255, 0.2)',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#EEF2FF',

  toast: '#1F2937',
  accentOnDark: '#C7D2FE',

  // The split bar's colours mean the same on every screen.
  yours: '#6EE7B7',
  tax: '#FCD34D',
  expenses: '#F9A8D4',
  vat: '#93C5FD',
};

export type Colors = typeof LIGHT_COLORS;

export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  page: '#0E1120',
  card: '#1A1E32',
  border: '#2B3049',
  fieldBorder: '#434A68',
  controlBorder: '#7D86A3',
  track: '#272C44',
  selectedSegment: '#3B4162',
  shadow: 'rgba(0, 0, 0, 0.3)',
  backdrop: '#000000',

  text: '#F1F3F9',
  secondary: '#A6AEC4',
  accent: '#A5B4FC',
  success: '#6EE7B7',
  warning: '#FCD34D',
  error: '#FCA5A5',

  action: '#5B54EC',
  progress: '#818CF8',
  tint: '#2F3170',
  softTint: '#23264D',
  onTint: '#C7D2FE',

  headerStart: '#2B2582',
  headerEnd: '#3D2A96',

  toast: '#363C5A',
};

export type Tone = 'accent' | 'neutral' | 'success' | 'warning' | 'error' | 'pink' | 'blue';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  /** Text and background pairs for chips, notices and icon circles. */
  tones: Record<Tone, {foreground: string; background: string}>;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  tones: {
    accent: {foreground: '#4338CA', background: '#E8EDFF'},
    neutral: {foreground: '#4B5563', background: '#EEF0F4'},
    success: {foreground: '#166534', background: '#DCFCE7'},
    warning: {foreground: '#92400E', background: '#FEF3C7'},
    error: {foreground: '#B91C1C', background: '#FEE2E2'},
    pink: {foreground: '#BE185D', background: '#FCE7F3'},
    blue: {foreground: '#1D4ED8', background: '#DBEAFE'},
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  tones: {
    accent: {foreground: '#C7D2FE', background: '#292C5E'},
    neutral: {foreground: '#C3C9DA', background: '#272C44'},
    success: {foreground: '#86EFAC', background: '#14382B'},
    warning: {foreground: '#FCD34D', background: '#3D3014'},
    error: {foreground: '#FCA5A5', background: '#451C24'},
    pink: {foreground: '#F9A8D4', background: '#44203A'},
    blue: {foreground: '#93C5FD', background: '#1B3056'},
  },
};
