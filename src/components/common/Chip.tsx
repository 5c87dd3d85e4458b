import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {RADIUS} from '../../styles/metrics';
import type {Tone} from '../../styles/theme';
import {AppText} from './AppText';

/** A status label. */
export function Chip({label, tone}: {label: string; tone: Tone}) {
  const {foreground, background} = useTheme().tones[tone];
  return (
    <View style={[styles.chip, {backgroundColor: background}]}>
      <AppText variant="captionStrong" style={{color: foreground}}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {maxWidth: '100%', paddingHorizontal: 8, paddingVertical: 2, borderRadius: RADIUS.chip},
});
