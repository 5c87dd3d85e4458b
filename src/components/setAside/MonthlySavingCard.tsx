import {useTranslation} from 'react-i18next';
import type {SetAsidePlan} from '../../../domain/setAside/setAsidePlan';
import {useToday} from '../../contexts/TodayContext';
import {useFormatters} from '../../hooks/useFormatters';
import {FigureButton, type ShowBreakdown} from '../breakdown/FigureButton';
import {ProgressBar} from '../charts/ProgressBar';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Icon} from '../common/Icon';
import {Row} from '../common/Stack';
import {DeadlineChart} from './DeadlineChart';

interface Props {
  plan: SetAsidePlan;
  onShowBreakdown: ShowBreakdown;
}

function MonthProgress({plan, onShowBreakdown}: Props) {
  const {t} = useTranslation();
  const {formatAmount, formatDate, formatWholeEuros} = useFormatters();
  const today = useToday();
  const {monthlySaving, savedThisMonthCents, remainingThisMonthCents} = plan;
  return (
    <>
      <FigureButton calculation={monthlySaving} onShowBreakdown={onShowBreakdown}>
        <Row justify="space-between">
          <AppText variant="bodyStrong">
            {t('setAside.saving.title', {
              amount: formatWholeEuros(monthlySaving.amountCents),
            })}
          </AppText>
          <Icon name="chevron-right" size={16} color="controlBorder" />
        </Row>
        <AppText variant="caption" color={remainingThisMonthCents > 0 ? 'secondary' : 'success'}>
          {t(
            remainingThisMonthCents > 0 ? 'setAside.saving.progress' : 'setAside.saving.complete',
            {
              saved: formatAmount(savedThisMonthCents),
              remaining: formatAmount(remainingThisMonthCents),
              month: formatDate(today, 'month'),
            },
          )}
        </AppText>
      </FigureButton>
      <ProgressBar
        fraction={savedThisMonthCents / monthlySaving.amountCents}
        label={t('setAside.saving.progressLabel')}
      />
    </>
  );
}

export function MonthlySavingCard({plan, onShowBreakdown}: Props) {
  const {t} = useTranslation();
  if (plan.unpaidEntries.length === 0) {
    return null;
  }
  return (
    <Card>
      {plan.monthlySaving.amountCents > 0 ? (
        <MonthProgress plan={plan} onShowBreakdown={onShowBreakdown} />
      ) : (
        <Row>
          <Icon name="check-circle" size={18} color="success" />
          <AppText variant="bodyStrong">{t('setAside.saving.covered')}</AppText>
        </Row>
      )}
      <DeadlineChart entries={plan.unpaidEntries} onShowBreakdown={onShowBreakdown} />
    </Card>
  );
}
