import {useIsFocused} from '@react-navigation/native';
import {useStatusBar} from '../../hooks/useStatusBar';

/** Sets the status bar while its screen is focused, without re-rendering that screen. */
export function FocusedStatusBar({surface}: {surface: 'header' | 'page'}) {
  useStatusBar(surface, useIsFocused());
  return null;
}
