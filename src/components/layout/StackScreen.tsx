import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, RefreshControl, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {PullToRefresh} from '../../hooks/usePullToRefresh';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {SIZE} from '../../styles/metrics';
import {AppText} from '../common/AppText';
import {IconButton} from '../common/IconButton';
import {Column, Row} from '../common/Stack';
import {FocusedStatusBar} from './FocusedStatusBar';
import {ScreenScrollView} from './ScreenScrollView';

interface Props extends PropsWithChildren {
  /** A string, or custom content such as a progress bar. */
  title: ReactNode;
  /** `cards` and `form` scroll, with a smaller or larger gap. `fill` is for a list or a viewer. */
  layout?: 'cards' | 'form' | 'fill';
  backIcon?: 'chevron-left' | 'x';
  onBack?: () => void;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** The primary action. It stays above the keyboard. */
  footer?: ReactNode;
  refresh?: PullToRefresh;
  /** The form's `formState.submitCount`. Each increase scrolls the topmost error into view. */
  submitCount?: number;
}

/** The frame of every form and detail screen. */
export function StackScreen({
  title,
  layout = 'cards',
  backIcon = 'chevron-left',
  onBack,
  actions,
  footer,
  refresh,
  submitCount,
  children,
}: Props) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <View style={[styles.screen, {paddingTop: top, paddingBottom: bottom}]}>
      <FocusedStatusBar surface="page" />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Row gap={4} style={[styles.header, !onBack && styles.headerWithoutBack]}>
          {onBack && (
            <IconButton
              icon={backIcon}
              label={t(backIcon === 'x' ? 'common.close' : 'common.back')}
              onPress={onBack}
            />
          )}
          <Column flex={1}>
            {typeof title === 'string' ? (
              <AppText role="heading" variant="heading" numberOfLines={2}>
                {title}
              </AppText>
            ) : (
              title
            )}
          </Column>
          {actions}
        </Row>
        {layout === 'fill' ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScreenScrollView
            submitCount={submitCount}
            contentContainerStyle={[styles.content, styles[layout]]}
            refreshControl={refresh && <RefreshControl {...refresh} />}>
            {children}
          </ScreenScrollView>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.page},
    fill: {flex: 1},
    header: {minHeight: 56, paddingHorizontal: 10, paddingVertical: 6},
    headerWithoutBack: {paddingLeft: SIZE.gutter},
    content: {flexGrow: 1, padding: SIZE.gutter, paddingTop: 8},
    cards: {gap: SIZE.cardGap},
    form: {gap: SIZE.fieldGap},
    footer: {
      gap: 8,
      paddingHorizontal: SIZE.gutter,
      paddingVertical: 12,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.border,
    },
  }),
);
