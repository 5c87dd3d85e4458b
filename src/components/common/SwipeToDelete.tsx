import {useLayoutEffect, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type AccessibilityProps} from 'react-native';
import Swipeable, {type SwipeableMethods} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS} from '../../styles/metrics';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface RowProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  onPress?: () => void;
}

interface Props {
  recordId: string;
  /** The row's press. It is ignored from the start of a swipe until the row closes. */
  onPress?: () => void;
  onDelete: () => void;
  /** Spread `rowProps` on the row, so that screen readers offer the deletion without a swipe. */
  children: (rowProps: RowProps) => ReactNode;
}

export function SwipeToDelete({recordId, onPress, onDelete, children}: Props) {
  const styles = useStyles();
  const {t} = useTranslation();
  const swipeable = useRef<SwipeableMethods>(null);
  const isSwiped = useRef(false);

  // A recycled list row must not show the previous record's open state.
  useLayoutEffect(() => {
    swipeable.current?.reset();
    isSwiped.current = false;
  }, [recordId]);

  function pressRow() {
    if (!isSwiped.current) {
      onPress?.();
    }
  }

  const renderAction = () => (
    <Touchable aria-hidden tabIndex={-1} style={styles.action} onPress={onDelete}>
      <Icon name="trash-2" color="onAction" />
      <AppText variant="captionStrong" color="onAction">
        {t('common.delete')}
      </AppText>
    </Touchable>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      containerStyle={styles.container}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => {
        isSwiped.current = true;
      }}
      onSwipeableClose={() => {
        isSwiped.current = false;
      }}>
      {children({
        accessibilityActions: [{name: 'delete', label: t('common.delete')}],
        onAccessibilityAction: ({nativeEvent}) => nativeEvent.actionName === 'delete' && onDelete(),
        ...(onPress && {onPress: pressRow}),
      })}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    container: {overflow: 'visible'},
    action: {
      width: 84,
      // Without the inset, red shows at the antialiased corners of the closed row.
      margin: 1,
      marginLeft: 8,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      borderRadius: RADIUS.card,
      backgroundColor: colors.destructive,
    },
  }),
);
