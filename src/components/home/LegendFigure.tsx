import type {Calculation} from '../../../domain/tax/calculation/calculation';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsNarrow} from '../../hooks/useIsNarrow';
import type {ColorName} from '../../styles/theme';
import {FigureButton, type ShowBreakdown} from '../breakdown/FigureButton';
import {LegendDot} from '../charts/SplitBar';
import {AppText} from '../common/AppText';
import {Row} from '../common/Stack';

const TEXT_COLORS = {
  header: {label: 'onHeaderSecondary', amount: 'onHeader'},
  card: {label: 'secondary', amount: 'text'},
} as const;

interface Props {
  label: string;
  /** Default: `label`. */
  accessibilityLabel?: string;
  calculation: Calculation;
  dotColor?: ColorName;
  surface: keyof typeof TEXT_COLORS;
  onShowBreakdown: ShowBreakdown;
}

/** A labelled amount below a chart. A narrow screen omits its cents, so that three fit in a row. */
export function LegendFigure({
  label,
  accessibilityLabel = label,
  calculation,
  dotColor,
  surface,
  onShowBreakdown,
}: Props) {
  const {formatAmount} = useFormatters();
  const precision = useIsNarrow() ? 'euro' : 'cent';
  return (
    <FigureButton
      label={accessibilityLabel}
      calculation={calculation}
      onShowBreakdown={onShowBreakdown}>
      <Row gap={6}>
        {dotColor && <LegendDot color={dotColor} />}
        <AppText variant="caption" color={TEXT_COLORS[surface].label}>
          {label}
        </AppText>
      </Row>
      <AppText color={TEXT_COLORS[surface].amount}>
        {formatAmount(calculation.amountCents, {precision})}
      </AppText>
    </FigureButton>
  );
}
