import {StyleSheet, View} from 'react-native';
import type {AmountFormat} from '../../../domain/money/formatAmount';
import type {Calculation, Step} from '../../../domain/tax/calculation/calculation';
import {useFormatters} from '../../hooks/useFormatters';
import {AmountRow} from '../common/AmountRow';
import {Divider} from '../common/Card';
import {formatStep} from './formatStep';
import {useLabelText} from './useLabelText';

/** The width of an AmountRow's chevron and its gap. */
const CHEVRON_WIDTH = 20;

interface Props {
  calculation: Calculation;
  precision?: AmountFormat['precision'];
  onOpenStep: (step: Step) => void;
}

/** The steps of a calculation above its result. A step with a source is a button. */
export function StepList({calculation, precision, onOpenStep}: Props) {
  const formatters = useFormatters();
  const getLabelText = useLabelText();
  return (
    <View>
      {calculation.steps.map((step, index) => (
        <View key={index} style={!step.source && styles.plainRow}>
          <AmountRow
            label={getLabelText(step)}
            value={formatStep(step, formatters, {precision, hasPlusSign: index > 0})}
            onPress={step.source ? () => onOpenStep(step) : undefined}
          />
        </View>
      ))}
      <Divider />
      <View style={styles.plainRow}>
        <AmountRow
          isTotal
          label={getLabelText(calculation)}
          value={formatters.formatAmount(calculation.amountCents, {precision})}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plainRow: {paddingVertical: 5, paddingRight: CHEVRON_WIDTH},
});
