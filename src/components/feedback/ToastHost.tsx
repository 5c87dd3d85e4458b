import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';
import {useIsGuideFloating} from '../../contexts/GuideContext';
import {useErrorGloss} from '../../hooks/useErrorGloss';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS, SIZE} from '../../styles/metrics';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';
import {hideToast, type ToastContent} from './toasts';

/** Clears the tab bar, the add button above it, and a screen's footer. */
const BOTTOM_CLEARANCE = 140;

/** Over the dimmed tab bar, where a toast cannot cover the guide's card. */
const GUIDE_CARD_CLEARANCE = 6;

function ToastView({message, action, icon, error}: ToastContent) {
  const styles = useStyles();
  const {t} = useTranslation();
  const showGloss = useErrorGloss(error);
  const button = showGloss ? {label: t('common.inEnglish'), onPress: showGloss} : action;
  return (
    <View role="status" style={styles.toast}>
      <Icon name={icon ?? 'check'} size={18} color={icon ? 'tax' : 'yours'} />
      <AppText variant="detail" color="onAction" style={styles.message}>
        {message}
      </AppText>
      {button && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hideToast();
            button.onPress();
          }}>
          <AppText variant="detailStrong" color="accentOnDark">
            {button.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG = {
  app: ({props, isVisible}: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastView {...props} />,
};

export function ToastHost() {
  const {bottom} = useSafeAreaInsets();
  const styles = useStyles();
  const isGuideFloating = useIsGuideFloating();
  return (
    <View style={[StyleSheet.absoluteFill, styles.host, isGuideFloating && styles.belowGuideCard]}>
      <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={bottom + BOTTOM_CLEARANCE} />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    host: {pointerEvents: 'box-none'},
    belowGuideCard: {bottom: GUIDE_CARD_CLEARANCE - BOTTOM_CLEARANCE},
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      maxWidth: '90%',
      paddingHorizontal: SIZE.cardPadding,
      borderRadius: RADIUS.card,
      backgroundColor: colors.toast,
      boxShadow: `0 6px 16px ${colors.shadow}`,
    },
    message: {paddingVertical: 14},
    action: {
      minWidth: SIZE.touchTarget,
      minHeight: SIZE.touchTarget,
      paddingLeft: 8,
      justifyContent: 'center',
    },
  }),
);
