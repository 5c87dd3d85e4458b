import {useTranslation} from 'react-i18next';
import type {InstalmentPlan} from '../../../domain/calendar/instalmentPlans';
import {useFormatters} from '../../hooks/useFormatters';
import {AmountRow} from '../common/AmountRow';
import {AppText} from '../common/AppText';
import {ListCard} from '../common/Card';
import {ListRow} from '../common/ListRow';
import {DateBadge} from './DateBadge';

export function InstalmentSchedule({plan}: {plan: InstalmentPlan}) {
  const {t} = useTranslation();
  const {formatAmount, formatPercent} = useFormatters();
  return (
    <ListCard>
      <AmountRow
        label={t('calendar.instalments.totalInterest')}
        value={formatAmount(plan.interestCents)}
        isTotal
      />
      {plan.instalments.map(({dueDate, amountCents, interestCents, interestRate}, index) => (
        <ListRow
          key={dueDate}
          leading={<DateBadge date={dueDate} />}
          title={t('calendar.instalments.name', {number: index + 1})}
          subtitle={t(`calendar.instalments.${interestCents > 0 ? 'interest' : 'noInterest'}`, {
            amount: formatAmount(interestCents),
            rate: formatPercent(interestRate),
          })}
          trailing={<AppText variant="bodyStrong">{formatAmount(amountCents)}</AppText>}
        />
      ))}
    </ListCard>
  );
}
