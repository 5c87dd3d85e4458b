import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS} from '../../styles/metrics';
import {Touchable} from '../common/Touchable';

export function ShutterButton({isBusy, onPress}: {isBusy: boolean; onPress: () => void}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Touchable
      aria-label={t('receipts.capture.takePhoto')}
      aria-busy={isBusy}
      disabled={isBusy}
      style={styles.ring}
      onPress={onPress}>
      <View style={styles.disc}>
        {isBusy && <ActivityIndicator aria-hidden color={colors.action} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    ring: {
      width: 76,
      height: 76,
      padding: 4,
      borderWidth: 3,
      borderColor: colors.onHeader,
      borderRadius: RADIUS.pill,
    },
    disc: {
      flex: 1,
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.onHeader,
    },
  }),
);
