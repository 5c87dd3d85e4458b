import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {SetAsidePlan} from '../../../domain/setAside/setAsidePlan';
import {useFormatters} from '../../hooks/useFormatters';
import {FigureButton, type ShowBreakdown} from '../breakdown/FigureButton';
import {ProgressBar} from '../charts/ProgressBar';
import {AmountText} from '../common/AmountText';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Chip} from '../common/Chip';
import {Row} from '../common/Stack';
import {CardFooterLink, type CardFooterContent} from '../setAside/CardFooterLink';

interface Props {
  plan: SetAsidePlan;
  onShowBreakdown: ShowBreakdown;
  onOpenSetAside: () => void;
}

function useNextPaymentStatus({nextPayment, target}: SetAsidePlan): CardFooterContent {
  const {t} = useTranslation();
  const {formatAmount, formatDate} = useFormatters();
  if (!nextPayment) {
    return {label: t('home.setAside.nothingDue'), icon: 'check-circle', iconColor: 'success'};
  }
  if (nextPayment.isOverdue) {
    return {label: t('home.setAside.overdue'), icon: 'alert-circle', iconColor: 'error'};
  }
  if (nextPayment.shortfallCents === 0) {
    return {label: t('home.setAside.nextCovered'), icon: 'check-circle', iconColor: 'success'};
  }
  // Only next year's acconti can make one payment need more than the whole target.
  const exceedsTarget = nextPayment.shortfallCents > target.amountCents;
  const label = t(
    exceedsTarget ? 'home.setAside.nextShortWithAcconti' : 'home.setAside.nextShort',
    {
      amount: formatAmount(nextPayment.shortfallCents),
      date: formatDate(nextPayment.date, 'medium'),
    },
  );
  return {label, icon: 'clock', iconColor: 'warning'};
}

export function SetAsideSummaryCard({plan, onShowBreakdown, onOpenSetAside}: Props) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  const {balance, required, target, coveredShare} = plan;
  const status = useNextPaymentStatus(plan);
  return (
    <Card gap={0}>
      <Row gap={4} justify="space-between" wrap>
        <AppText role="heading" variant="bodyStrong">
          {t('home.setAside.title')}
        </AppText>
        <FigureButton calculation={target} style={styles.chip} onShowBreakdown={onShowBreakdown}>
          {target.amountCents > 0 ? (
            <Chip
              tone="warning"
              label={t('home.setAside.remaining', {amount: formatAmount(target.amountCents)})}
            />
          ) : (
            <Chip tone="success" label={t('home.setAside.complete')} />
          )}
        </FigureButton>
      </Row>
      <Row wrap>
        <FigureButton calculation={balance} onShowBreakdown={onShowBreakdown}>
          <AmountText variant="amount" amountCents={balance.amountCents} widthShare={0.42} />
        </FigureButton>
        <FigureButton
          calculation={required}
          style={styles.required}
          onShowBreakdown={onShowBreakdown}>
          <AppText variant="caption" color="secondary">
            {t('home.setAside.ofRequired', {amount: formatAmount(required.amountCents)})}
          </AppText>
        </FigureButton>
      </Row>
      <ProgressBar fraction={coveredShare} label={t('home.setAside.title')} />
      <CardFooterLink {...status} onPress={onOpenSetAside} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the touch target without making the title row taller.
  chip: {marginVertical: -11},
  required: {paddingTop: 8},
});
