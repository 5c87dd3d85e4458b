import {StyleSheet, Text, type TextProps} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import type {ColorName} from '../../styles/theme';
import {TYPOGRAPHY, type TextVariant} from '../../styles/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function AppText({variant = 'body', color = 'text', align, style, ...props}: AppTextProps) {
  const {colors} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...props}
      style={[styles.text, TYPOGRAPHY[variant], {color: colors[color], textAlign: align}, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: {fontVariant: ['tabular-nums'], flexShrink: 1},
});
