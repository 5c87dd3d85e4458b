import {useTranslation} from 'react-i18next';
import {getNextQuarterStart} from '../../../domain/accountant/period';
import type {QuarterPackage} from '../../../domain/accountant/quarterPackages';
import type {TaxPractice} from '../../../domain/accountant/taxPractice';
import type {ErrorDetails} from '../../../domain/errors/AppError';
import {useToday} from '../../contexts/TodayContext';
import {useFormatters} from '../../hooks/useFormatters';
import {ListCard} from '../common/Card';
import {ListRow} from '../common/ListRow';
import {Column} from '../common/Stack';
import {ErrorMessage} from '../feedback/ErrorMessage';
import {RefusalMessage, type RefusalProps} from '../feedback/SyncStatus';
import {QuarterPackageCard, type PackageActions} from './QuarterPackageCard';

export interface PracticeSectionProps extends PackageActions {
  practice: TaxPractice | null;
  packages: QuarterPackage[];
  error: ErrorDetails | null;
  refusal: RefusalProps;
  onOpenPractice: () => void;
}

export function PracticeSection({
  practice,
  packages,
  error,
  refusal,
  isPremium,
  onOpenPractice,
  ...actions
}: PracticeSectionProps & {isPremium: boolean}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const nextMonth = formatDate(getNextQuarterStart(useToday()), 'month');
  const packageHint = isPremium
    ? t('accountant.practice.nextPackage', {month: nextMonth})
    : t('accountant.practice.lockedHint');
  const text = practice?.isEnabled
    ? {title: practice.name, subtitle: packageHint}
    : {title: t('accountant.practice.title'), subtitle: t('accountant.practice.rowHint')};
  return (
    <Column gap={8}>
      {packages.map(quarterPackage => (
        <QuarterPackageCard
          key={quarterPackage.request.id}
          quarterPackage={quarterPackage}
          {...actions}
        />
      ))}
      <ErrorMessage error={error} />
      <ListCard>
        <>
          <ListRow icon="briefcase" {...text} onPress={onOpenPractice} />
          <RefusalMessage {...refusal} />
        </>
      </ListCard>
    </Column>
  );
}
