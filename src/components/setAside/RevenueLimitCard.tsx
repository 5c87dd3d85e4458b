import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {YearSummary} from '../../../domain/tax/yearSummary';
import {useFormatters} from '../../hooks/useFormatters';
import {FigureButton, type ShowBreakdown} from '../breakdown/FigureButton';
import {ProgressBar} from '../charts/ProgressBar';
import {AmountText} from '../common/AmountText';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Chip} from '../common/Chip';
import {Row} from '../common/Stack';
import {TermText} from '../common/TermText';
import {CardFooterLink} from './CardFooterLink';
import {RevenueLimitsSheet} from './RevenueLimitsSheet';

interface Props {
  summary: YearSummary;
  onShowBreakdown: ShowBreakdown;
}

/** Renders only for a forfettario. */
export function RevenueLimitCard({
  summary: {year, revenue, revenueLimits},
  onShowBreakdown,
}: Props) {
  const {t} = useTranslation();
  const {formatWholeEuros} = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!revenueLimits) {
    return null;
  }
  const {revenueCents, limitCents, remainingCents, activeDayCount, state} = revenueLimits;
  return (
    <Card gap={0}>
      <Row gap={4} justify="space-between" wrap>
        <TermText role="heading" variant="bodyStrong">
          {t('setAside.limits.title')}
        </TermText>
        {state === 'within' ? (
          <Chip
            tone="neutral"
            label={t('setAside.limits.remaining', {amount: formatWholeEuros(remainingCents)})}
          />
        ) : (
          <Chip tone="warning" label={t('setAside.limits.exceeded')} />
        )}
      </Row>
      {activeDayCount !== null && (
        <AppText variant="caption" color="secondary">
          {t('setAside.limits.proRated', {count: activeDayCount})}
        </AppText>
      )}
      <FigureButton calculation={revenue} onShowBreakdown={onShowBreakdown}>
        <Row align="baseline">
          <AmountText variant="amount" amountCents={revenueCents} widthShare={0.5} />
          <AppText variant="caption" color="secondary">
            {t('setAside.limits.ofLimit', {amount: formatWholeEuros(limitCents)})}
          </AppText>
        </Row>
      </FigureButton>
      <ProgressBar
        fraction={revenueCents / limitCents}
        label={t('setAside.limits.title')}
        color={state === 'within' ? 'progress' : 'tax'}
      />
      <CardFooterLink
        icon="info"
        iconColor="accent"
        label={t('setAside.limits.explain')}
        onPress={() => setIsSheetOpen(true)}
      />
      <RevenueLimitsSheet
        isOpen={isSheetOpen}
        year={year}
        limits={revenueLimits}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
}
