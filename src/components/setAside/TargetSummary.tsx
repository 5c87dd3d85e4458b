import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {isPlanEmpty, type SetAsidePlan} from '../../../domain/setAside/setAsidePlan';
import {useFormatters} from '../../hooks/useFormatters';
import {FigureButton, type ShowBreakdown} from '../breakdown/FigureButton';
import {ProgressRing} from '../charts/ProgressRing';
import {AmountText} from '../common/AmountText';
import {AppText} from '../common/AppText';
import {Row} from '../common/Stack';

interface Props {
  plan: SetAsidePlan;
  onShowBreakdown: ShowBreakdown;
}

/** The target and its ring, on the gradient header. */
export function TargetSummary({plan, onShowBreakdown}: Props) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  const {target, balance, required, pendingCents, coveredShare} = plan;
  const isEmpty = isPlanEmpty(plan);
  return (
    <Row style={styles.summary}>
      <FigureButton
        label={t('setAside.header.target')}
        calculation={target}
        style={styles.figure}
        onShowBreakdown={onShowBreakdown}>
        <AppText variant="label" color="onHeader">
          {t('setAside.header.target')}
        </AppText>
        <AmountText amountCents={target.amountCents} color="onHeader" widthShare={0.58} />
        {!isEmpty && (
          <AppText variant="caption" color="onHeaderSecondary">
            {t('setAside.header.progress', {
              balance: formatAmount(balance.amountCents),
              required: formatAmount(required.amountCents),
            })}
          </AppText>
        )}
        {pendingCents > 0 && (
          <AppText variant="caption" color="onHeaderSecondary">
            {t('setAside.header.pending', {amount: formatAmount(pendingCents)})}
          </AppText>
        )}
      </FigureButton>
      {!isEmpty && <ProgressRing fraction={coveredShare} label={t('setAside.header.ring')} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: {marginTop: 4},
  figure: {flex: 1},
});
