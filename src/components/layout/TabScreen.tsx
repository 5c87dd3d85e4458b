import type {PropsWithChildren, ReactNode} from 'react';
import {RefreshControl, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../../contexts/ThemeContext';
import type {PullToRefresh} from '../../hooks/usePullToRefresh';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {SIZE} from '../../styles/metrics';
import {FocusedStatusBar} from './FocusedStatusBar';
import {HeaderGradient} from './HeaderGradient';
import {ScreenScrollView} from './ScreenScrollView';

interface Props extends PropsWithChildren {
  /** The content of the gradient header. */
  header: ReactNode;
}

/** A tab whose header scrolls away with its cards. */
export function TabScreen({header, refresh, children}: Props & {refresh: PullToRefresh}) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <TabFrame>
      <View style={styles.overscrollBackground} />
      <ScreenScrollView
        contentContainerStyle={styles.scrollContent}
        refreshControl={
          <RefreshControl {...refresh} tintColor={colors.onHeader} colors={[colors.action]} />
        }>
        <TabHeader>{header}</TabHeader>
        <View style={styles.cards}>{children}</View>
      </ScreenScrollView>
    </TabFrame>
  );
}

/** A tab with a fixed header above a RecordList. */
export function ListTabScreen({header, children}: Props) {
  return (
    <TabFrame>
      <TabHeader>{header}</TabHeader>
      {children}
    </TabFrame>
  );
}

function TabFrame({children}: PropsWithChildren) {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <FocusedStatusBar surface="header" />
      <View style={[styles.statusBar, {height: top}]} />
      {children}
    </View>
  );
}

function TabHeader({children}: PropsWithChildren) {
  return (
    <View style={useStyles().header}>
      <HeaderGradient />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.page},
    statusBar: {backgroundColor: colors.headerStart},
    overscrollBackground: {
      position: 'absolute',
      top: 0,
      width: '100%',
      height: '45%',
      backgroundColor: colors.headerStart,
    },
    scrollContent: {flexGrow: 1},
    header: {gap: 12, padding: SIZE.gutter, paddingTop: 10, backgroundColor: colors.headerEnd},
    cards: {
      flexGrow: 1,
      gap: SIZE.cardGap,
      padding: SIZE.gutter,
      paddingTop: 16,
      backgroundColor: colors.page,
    },
  }),
);
