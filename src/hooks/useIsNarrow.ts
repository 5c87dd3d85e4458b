import {useWindowDimensions} from 'react-native';
import {NARROW_WIDTH} from '../styles/metrics';

/** True on a small phone, or when large text leaves as little room. */
export function useIsNarrow(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}
