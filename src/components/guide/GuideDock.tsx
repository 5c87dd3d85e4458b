import {useLayoutEffect, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {useGuideRegistry} from '../../contexts/GuideContext';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS} from '../../styles/metrics';

const MARGIN = 4;

/**
 * A panel below the status bar, where the keyboard cannot hide it. It covers nothing, because
 * GuideProvider moves the app down by its height.
 */
export function GuideDock({children}: PropsWithChildren) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {store} = useGuideRegistry();
  const dockHeight = useStore(store, state => state.dockHeight);
  const deviceInsetTop = useSafeAreaInsets().top - dockHeight;

  useLayoutEffect(() => () => store.setState({dockHeight: 0}), [store]);

  return (
    <View
      role="region"
      aria-label={t('guide.title')}
      style={[styles.dock, {top: deviceInsetTop + MARGIN}]}
      onLayout={({nativeEvent}) =>
        store.setState({dockHeight: Math.round(nativeEvent.layout.height) + 2 * MARGIN})
      }>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    dock: {
      position: 'absolute',
      left: 8,
      right: 8,
      borderWidth: 1,
      borderColor: colors.tint,
      borderRadius: RADIUS.panel,
      backgroundColor: colors.card,
      boxShadow: `0 4px 14px ${colors.shadow}`,
    },
  }),
);
