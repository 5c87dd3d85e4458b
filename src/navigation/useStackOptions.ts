import type {StackNavigationOptions} from '@react-navigation/stack';
import {useReducedMotion} from 'react-native-reanimated';
import {useTheme} from '../contexts/ThemeContext';

export function useStackOptions(): StackNavigationOptions {
  const {colors} = useTheme();
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    // A detached screen can get `display: 'none'`. FlashList then measures each of its rows as zero
    // points tall, and mounts them all.
    detachPreviousScreen: false,
    cardStyle: {flex: 1, backgroundColor: colors.page},
    ...(isMotionReduced && {animation: 'none'}),
  };
}
