import {createContext, useContext, type PropsWithChildren} from 'react';
import {useColorScheme} from 'react-native';
import {DARK_THEME, LIGHT_THEME, type Theme} from '../styles/theme';

const ThemeContext = createContext(LIGHT_THEME);

export function ThemeProvider({children}: PropsWithChildren) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
