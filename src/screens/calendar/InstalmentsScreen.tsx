import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {CalendarEntry} from '../../../domain/calendar/calendarEntry';
import type {Deadline} from '../../../domain/calendar/deadline';
import {buildInstalmentPlan, listInstalmentCounts} from '../../../domain/calendar/instalmentPlans';
import type {TaxPosition} from '../../../domain/tax/computeTaxPosition';
import type {ShowBreakdown} from '../../components/breakdown/FigureButton';
import {DateBadge} from '../../components/calendar/DateBadge';
import {InstalmentSchedule} from '../../components/calendar/InstalmentSchedule';
import {Button} from '../../components/common/Button';
import {ListCard} from '../../components/common/Card';
import {ListRow} from '../../components/common/ListRow';
import {TermText} from '../../components/common/TermText';
import {ErrorMessage} from '../../components/feedback/ErrorMessage';
import {ChoiceChips} from '../../components/form/ChoiceChips';
import {FieldFrame} from '../../components/form/FieldFrame';
import {StackScreen} from '../../components/layout/StackScreen';
import {useAsyncAction} from '../../hooks/useAsyncAction';

interface Props {
  position: TaxPosition;
  entry: CalendarEntry;
  /** `plan` is null for a single payment. */
  onSubmit: (plan: Deadline | null) => Promise<void>;
  onShowBreakdown: ShowBreakdown;
  onBack: () => void;
}

export function InstalmentsScreen({position, entry, onSubmit, onShowBreakdown, onBack}: Props) {
  const {t} = useTranslation();
  const counts = useMemo(() => listInstalmentCounts(position, entry), [position, entry]);
  const [count, setCount] = useState(
    entry.instalmentPlan?.instalmentCount ?? Math.max(1, ...counts),
  );
  const plan = useMemo(
    () => (counts.includes(count) ? buildInstalmentPlan(position, entry, count) : null),
    [position, entry, counts, count],
  );
  const submission = useAsyncAction(() => onSubmit(plan?.record ?? null));
  const countLabel = t('calendar.instalments.count');
  return (
    <StackScreen
      title={t('calendar.instalments.split')}
      layout="form"
      backIcon="x"
      onBack={onBack}
      footer={
        <>
          <ErrorMessage error={submission.error} />
          <Button
            label={t('calendar.instalments.save', {count})}
            isLoading={submission.isRunning}
            onPress={submission.run}
          />
        </>
      }>
      <TermText variant="detail" color="secondary">
        {t('calendar.instalments.explanation')}
      </TermText>
      <FieldFrame label={countLabel}>
        <ChoiceChips
          label={countLabel}
          options={[1, ...counts].map(value => ({value, label: String(value)}))}
          value={count}
          onChange={setCount}
        />
      </FieldFrame>
      {plan ? (
        <InstalmentSchedule plan={plan} onShowBreakdown={onShowBreakdown} />
      ) : (
        <ListCard>
          <ListRow
            leading={<DateBadge date={entry.date} />}
            title={t('calendar.instalments.single')}
            subtitle={t('calendar.instalments.noInterest')}
          />
        </ListCard>
      )}
    </StackScreen>
  );
}
