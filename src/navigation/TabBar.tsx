import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {GuideTargetId} from '../../domain/guide/guideSteps';
import {AppText} from '../components/common/AppText';
import {Icon, type IconName} from '../components/common/Icon';
import {Touchable} from '../components/common/Touchable';
import {OfflineBanner} from '../components/feedback/OfflineBanner';
import {GuideTarget} from '../components/guide/GuideTarget';
import {useIsOnline} from '../hooks/useRecords';
import {createThemedStyles} from '../styles/createThemedStyles';
import type {TabParams} from './types';

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Home: 'home',
  Transactions: 'list',
  Invoices: 'file-text',
  Taxes: 'pie-chart',
  Account: 'user',
};

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  name: keyof TabParams;
  isSelected: boolean;
  guideTargetId: GuideTargetId | false;
}

const TabButton = memo(({name, isSelected, guideTargetId, navigation}: TabButtonProps) => {
  const styles = useStyles();
  const {t} = useTranslation();
  const color = isSelected ? 'accent' : 'secondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      style={styles.tab}
      onPress={() => navigation.navigate(name, undefined, {merge: true})}>
      <GuideTarget id={guideTargetId} style={styles.tabContent}>
        <Icon name={TAB_ICONS[name]} size={22} color={color} />
        <AppText color={color} numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.label}>
          {t(`common.tabs.${name}`)}
        </AppText>
      </GuideTarget>
    </Touchable>
  );
});

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  // On any other tab the user has left the guide's path, and gets its bar instead of a spotlight.
  const isOnHome = state.routes[state.index]?.name === 'Home';
  return (
    <>
      {!isOnline && <OfflineBanner />}
      <View
        role="tablist"
        aria-label={t('common.mainNavigation')}
        style={[styles.bar, {paddingBottom: insets.bottom}]}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as keyof TabParams}
            isSelected={index === state.index}
            guideTargetId={isOnHome && route.name === 'Taxes' && 'taxesTab'}
            navigation={navigation}
          />
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.card,
    },
    tab: {flexGrow: 1},
    tabContent: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: 3,
      minWidth: 56,
      minHeight: 58,
    },
    label: {fontSize: 11, lineHeight: 14, fontWeight: '500'},
  }),
);
