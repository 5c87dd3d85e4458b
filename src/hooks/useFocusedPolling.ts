import {useNavigation} from '@react-navigation/native';
import {usePolling} from './usePolling';

/** Skips `poll` while the screen is not focused. Unlike `useIsFocused`, it causes no render. */
export function useFocusedPolling(
  poll: () => Promise<void>,
  intervalMs: number,
  isEnabled: boolean,
): void {
  const navigation = useNavigation();

  async function pollIfFocused() {
    if (navigation.isFocused()) {
      await poll();
    }
  }

  usePolling(pollIfFocused, intervalMs, isEnabled);
}
