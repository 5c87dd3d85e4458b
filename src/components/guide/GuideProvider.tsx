import {useMemo, useState, type PropsWithChildren} from 'react';
import {SafeAreaInsetsContext, useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {createGuideRegistry, GuideContext} from '../../contexts/GuideContext';

/** Adds the height of the GuideDock to the top inset, so that screens and sheets stay below it. */
export function GuideProvider({children}: PropsWithChildren) {
  const [registry] = useState(createGuideRegistry);
  const dockHeight = useStore(registry.store, state => state.dockHeight);
  const deviceInsets = useSafeAreaInsets();
  const insets = useMemo(
    () => ({...deviceInsets, top: deviceInsets.top + dockHeight}),
    [deviceInsets, dockHeight],
  );
  return (
    <GuideContext value={registry}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </GuideContext>
  );
}
