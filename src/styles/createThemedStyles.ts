import {useTheme} from '../contexts/ThemeContext';
import {DARK_THEME, LIGHT_THEME, type Theme} from './theme';

/** Builds a style sheet once per theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles>(buildStyles: (theme: Theme) => Styles): () => Styles {
  const lightStyles = buildStyles(LIGHT_THEME);
  const darkStyles = buildStyles(DARK_THEME);
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
