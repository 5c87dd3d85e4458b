import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Notices} from '../../../domain/tax/notices';
import {ListCard} from '../common/Card';
import {ListRow} from '../common/ListRow';
import {Notice} from '../feedback/Notice';
import {AssumptionsSheet} from './AssumptionsSheet';

interface Props {
  notices: Notices;
  onConfirmAssumptions: () => void;
  onOpenOpeningFigures: () => void;
  onOpenPastDeadlines: () => void;
}

function findTopic({
  missingRevenueYears,
  hasAssumedPayments,
  hasUnpaidDeadlinesBeforeSetup,
}: Notices) {
  if (missingRevenueYears.length > 0) {
    return 'missingRevenue';
  }
  if (hasAssumedPayments) {
    return 'assumedPayments';
  }
  return hasUnpaidDeadlinesBeforeSetup ? 'unpaidBeforeSetup' : null;
}

/** Asks for the one thing that would most improve the estimate, so that notices never pile up. */
export function EstimateNotices({
  notices,
  onConfirmAssumptions,
  onOpenOpeningFigures,
  onOpenPastDeadlines,
}: Props) {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {missingRevenueYears, assumptions} = notices;
  const topic = findTopic(notices);

  if (topic) {
    const years = missingRevenueYears.join(t('home.notices.missingRevenue.yearSeparator'));
    return (
      <Notice
        icon="edit-3"
        title={t(`home.notices.${topic}.title`)}
        message={t(`home.notices.${topic}.message`, {years})}
        action={{
          label: t(`home.notices.${topic}.action`),
          onPress: topic === 'missingRevenue' ? onOpenOpeningFigures : onOpenPastDeadlines,
        }}
      />
    );
  }

  function closeSheetAndRun(action: () => void) {
    setIsSheetOpen(false);
    action();
  }

  return (
    <>
      {assumptions[0] && (
        <ListCard>
          <ListRow
            icon="help-circle"
            title={t('home.notices.assumptions.title', {year: assumptions[0].taxYear})}
            subtitle={t('home.notices.assumptions.subtitle', {count: assumptions.length})}
            onPress={() => setIsSheetOpen(true)}
          />
        </ListCard>
      )}
      <AssumptionsSheet
        isOpen={isSheetOpen}
        assumptions={assumptions}
        onConfirm={() => closeSheetAndRun(onConfirmAssumptions)}
        onEdit={() => closeSheetAndRun(onOpenOpeningFigures)}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
