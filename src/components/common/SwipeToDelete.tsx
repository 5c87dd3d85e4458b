import {useLayoutEffect, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type AccessibilityProps} from 'react-native';
import Swipeable, {type SwipeableMethods} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS} from '../../styles/metrics';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface Props {
  recordId: string;
  onDelete: () => void;
  /** Spread `rowProps` on the row, so that screen readers offer the deletion without a swipe. */
  children: (
    rowProps: Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'>,
  ) => ReactNode;
}

export function SwipeToDelete({recordId, onDelete, children}: Props) {
  const styles = useStyles();
  const {t} = useTranslation();
  const swipeable = useRef<SwipeableMethods>(null);

  // A recycled list row must not show the previous record's open state.
  useLayoutEffect(() => swipeable.current?.reset(), [recordId]);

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
      renderRightActions={renderAction}>
      {children({
        accessibilityActions: [{name: 'delete', label: t('common.delete')}],
        onAccessibilityAction: ({nativeEvent}) => nativeEvent.actionName === 'delete' && onDelete(),
      })}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    container: {overflow: 'visible'},
    action: {
      width: 84,
      marginLeft: 8,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      borderRadius: RADIUS.card,
      backgroundColor: colors.destructive,
    },
  }),
);
