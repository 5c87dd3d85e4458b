import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TaxPosition} from '../../../domain/tax/computeTaxPosition';
import {getOpeningStatus} from '../../../domain/taxProfile/openingStatus';
import {ListCard} from '../common/Card';
import {ListRow} from '../common/ListRow';
import {Notice} from '../feedback/Notice';
import {AssumptionsSheet} from './AssumptionsSheet';

interface Props {
  position: TaxPosition;
  onConfirmAssumptions: () => void;
  onOpenOpeningFigures: () => void;
  onOpenPastDeadlines: () => void;
}

/** Shows at most one notice: the one whose answer would most improve the estimate. */
export function EstimateNotices({
  position,
  onConfirmAssumptions,
  onOpenOpeningFigures,
  onOpenPastDeadlines,
}: Props) {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {missingRevenueYears, assumptions} = position.notices;
  const status = getOpeningStatus(position);

  if (status !== 'assumptions' && status !== 'complete') {
    const isFigureMissing = status === 'missingRevenue' || status === 'missingVat';
    const years = missingRevenueYears.join(t('home.notices.missingRevenue.yearSeparator'));
    return (
      <Notice
        icon="edit-3"
        title={t(`home.notices.${status}.title`)}
        message={t(`home.notices.${status}.message`, {years})}
        action={{
          label: t(`home.notices.${status}.action`),
          onPress: isFigureMissing ? onOpenOpeningFigures : onOpenPastDeadlines,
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
