import {useEffect, useEffectEvent} from 'react';
import {BackHandler} from 'react-native';
import {useGuideRegistry} from '../contexts/GuideContext';

/** Takes Android's back press while `isEnabled`, unless the guide is open: back then exits it. */
export function useBackPress(onBackPress: () => void, isEnabled: boolean) {
  const {store} = useGuideRegistry();
  const handleBackPress = useEffectEvent(() => {
    if (store.getState().isOpen) {
      return false;
    }
    onBackPress();
    return true;
  });

  useEffect(() => {
    if (isEnabled) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
        handleBackPress(),
      );
      return () => subscription.remove();
    }
  }, [isEnabled]);
}
