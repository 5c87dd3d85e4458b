import {StyleSheet, View} from 'react-native';
import type {IsoDate} from '../../../domain/dates/isoDate';
import {useTheme} from '../../contexts/ThemeContext';
import {useFormatters} from '../../hooks/useFormatters';
import type {Tone} from '../../styles/theme';
import {AppText} from '../common/AppText';

export function DateBadge({date, tone = 'accent'}: {date: IsoDate; tone?: Tone}) {
  const {formatDate} = useFormatters();
  const {foreground: color, background: backgroundColor} = useTheme().tones[tone];
  return (
    <View style={[styles.badge, {backgroundColor}]}>
      <AppText variant="section" style={[styles.day, {color}]}>
        {formatDate(date, 'day')}
      </AppText>
      <AppText variant="label" style={[styles.month, {color}]}>
        {formatDate(date, 'shortMonth')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 44,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 4,
    borderRadius: 10,
  },
  day: {lineHeight: 20},
  month: {fontSize: 11, lineHeight: 14},
});
