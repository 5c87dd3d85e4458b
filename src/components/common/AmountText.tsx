import {StyleSheet, Text, useWindowDimensions} from 'react-native';
import {formatAmountParts} from '../../../domain/money/formatAmount';
import {useFormatters} from '../../hooks/useFormatters';
import {TYPOGRAPHY} from '../../styles/typography';
import {fitFontSize} from '../../utils/fitFontSize';
import {AppText, type AppTextProps} from './AppText';

const HERO_DECIMALS_SCALE = 0.55;

interface Props extends Pick<AppTextProps, 'variant' | 'color' | 'align'> {
  amountCents: number;
  /** The share of the window's width that the amount may take before its font shrinks. */
  widthShare?: number;
}

/** A prominent amount on one line. The `hero` variant has smaller decimals. */
export function AmountText({amountCents, variant = 'hero', widthShare = 0.75, ...props}: Props) {
  const {locale} = useFormatters();
  const {width, fontScale} = useWindowDimensions();
  const {major, minor} = formatAmountParts(amountCents, locale);
  const minorScale = variant === 'hero' ? HERO_DECIMALS_SCALE : 1;
  const fontSize = fitFontSize(
    TYPOGRAPHY[variant].fontSize * fontScale,
    major.length + minor.length * minorScale,
    width * widthShare,
  );
  return (
    <AppText
      {...props}
      variant={variant}
      allowFontScaling={false}
      style={[styles.amount, {fontSize, lineHeight: Math.round(fontSize * 1.22)}]}>
      {major}
      <Text style={{fontSize: fontSize * minorScale}}>{minor}</Text>
    </AppText>
  );
}

const styles = StyleSheet.create({
  amount: {flexShrink: 0},
});
