import {useIsFocused} from '@react-navigation/native';
import {StatusBar} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';

/** Sets the status bar for the `surface` behind it, while its screen is focused. */
export function FocusedStatusBar({surface}: {surface: 'header' | 'page'}) {
  const {isDark} = useTheme();
  const isFocused = useIsFocused();
  return (
    isFocused && (
      <StatusBar barStyle={surface === 'header' || isDark ? 'light-content' : 'dark-content'} />
    )
  );
}
