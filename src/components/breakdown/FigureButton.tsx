import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Calculation} from '../../../domain/tax/calculation/calculation';
import {useFormatters} from '../../hooks/useFormatters';
import {SIZE} from '../../styles/metrics';
import {AmountRow} from '../common/AmountRow';
import {Touchable, type TouchableProps} from '../common/Touchable';
import {useLabelText} from './useLabelText';

export type ShowBreakdown = (calculation: Calculation) => void;

interface FigureProps {
  calculation: Calculation;
  /** Default: the calculation's own name. */
  label?: string;
  onShowBreakdown: ShowBreakdown;
}

/** Makes `children`, which show the amount of `calculation`, open its breakdown. */
export function FigureButton({
  calculation,
  label,
  onShowBreakdown,
  style,
  children,
}: PropsWithChildren<FigureProps & Pick<TouchableProps, 'style'>>) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  const getLabelText = useLabelText();
  return (
    <Touchable
      aria-label={`${label ?? getLabelText(calculation)}: ${formatAmount(calculation.amountCents)}`}
      accessibilityHint={t('common.showCalculation')}
      style={[styles.button, style]}
      onPress={() => onShowBreakdown(calculation)}>
      {children}
    </Touchable>
  );
}

/** An AmountRow that opens the breakdown of `calculation`. */
export function FigureRow({
  calculation,
  label,
  onShowBreakdown,
  ...rowProps
}: FigureProps & {caption?: string; isTotal?: boolean}) {
  const {formatAmount} = useFormatters();
  const getLabelText = useLabelText();
  return (
    <AmountRow
      {...rowProps}
      label={label ?? getLabelText(calculation)}
      value={formatAmount(calculation.amountCents)}
      onPress={() => onShowBreakdown(calculation)}
    />
  );
}

const styles = StyleSheet.create({
  button: {minWidth: SIZE.touchTarget, minHeight: SIZE.touchTarget, justifyContent: 'center'},
});
