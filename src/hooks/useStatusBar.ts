import {useEffect} from 'react';
import {useServices} from '../contexts/ServicesContext';
import {useTheme} from '../contexts/ThemeContext';

/** Makes the status bar legible on the `surface` behind it. */
export function useStatusBar(surface: 'header' | 'page', isEnabled = true): void {
  const {statusBar} = useServices();
  const {isDark} = useTheme();
  useEffect(() => {
    if (isEnabled) {
      statusBar.setStyle(surface === 'header' || isDark ? 'light-content' : 'dark-content');
    }
  }, [statusBar, surface, isDark, isEnabled]);
}
