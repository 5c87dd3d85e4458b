import {useTranslation} from 'react-i18next';
import type {InstalmentPlan} from '../../../domain/calendar/instalmentPlans';
import {useFormatters} from '../../hooks/useFormatters';
import type {ShowBreakdown} from '../breakdown/FigureButton';
import {AppText} from '../common/AppText';
import {ListCard} from '../common/Card';
import {ListRow} from '../common/ListRow';
import {SectionHeader} from '../common/SectionHeader';
import {Column} from '../common/Stack';
import {DateBadge} from './DateBadge';

interface Props {
  plan: InstalmentPlan;
  onShowBreakdown: ShowBreakdown;
}

export function InstalmentSchedule({plan, onShowBreakdown}: Props) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  return (
    <Column gap={10}>
      <SectionHeader
        title={t('calendar.instalments.totalInterest', {amount: formatAmount(plan.interestCents)})}
      />
      <ListCard>
        {plan.instalments.map(({dueDate, total, interestCents}, index) => (
          <ListRow
            key={dueDate}
            leading={<DateBadge date={dueDate} />}
            title={t('calendar.instalments.name', {number: index + 1})}
            subtitle={t(`calendar.instalments.${interestCents > 0 ? 'interest' : 'noInterest'}`, {
              amount: formatAmount(interestCents),
            })}
            trailing={<AppText variant="bodyStrong">{formatAmount(total.amountCents)}</AppText>}
            accessibilityHint={t('common.showCalculation')}
            onPress={() => onShowBreakdown(total)}
          />
        ))}
      </ListCard>
    </Column>
  );
}
