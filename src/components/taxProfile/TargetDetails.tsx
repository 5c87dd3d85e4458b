import {useTranslation} from 'react-i18next';
import type {TaxPosition} from '../../../domain/tax/computeTaxPosition';
import {getOpeningStatus} from '../../../domain/taxProfile/openingStatus';
import {useFormatters} from '../../hooks/useFormatters';
import {formatStep} from '../breakdown/formatStep';
import {useLabelText} from '../breakdown/useLabelText';
import {DeadlineRow} from '../calendar/DeadlineRow';
import {AmountRow} from '../common/AmountRow';
import {Card, ListCard} from '../common/Card';
import {SectionHeader} from '../common/SectionHeader';
import {TermText} from '../common/TermText';
import {Notice} from '../feedback/Notice';
import {RegimeNotice} from '../setAside/RegimeNotice';
import {IncomeSplitCard} from '../transactions/IncomeSplitCard';

const EXAMPLE_INCOME = {amountCents: 1000_00, vatCents: 0, withholdingCents: 0};

/** Shows what the answers mean to a user who has nothing to pay yet. */
function ExampleSplit({position}: {position: TaxPosition}) {
  const {t} = useTranslation();
  const amount = useFormatters().formatWholeEuros(EXAMPLE_INCOME.amountCents);
  return (
    <>
      <SectionHeader title={t('taxProfile.result.example', {amount})} />
      <IncomeSplitCard
        position={position}
        income={{...EXAMPLE_INCOME, date: position.context.today}}
      />
    </>
  );
}

/** The terms of the target, the first payment due, and what limits the estimate. */
export function TargetDetails({position}: {position: TaxPosition}) {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const getLabelText = useLabelText();
  const {steps} = position.setAside.target;
  const accontiCents = position.setAside.nextYear.acconti.amountCents;
  const {missingRevenueYears} = position.notices;
  const nextEntry = position.calendar.find(entry => entry.rows.length > 0);
  return (
    <>
      <RegimeNotice summary={position.currentYear} />
      {missingRevenueYears.length > 0 && (
        <Notice
          tone="warning"
          message={t('taxProfile.result.missingRevenue', {
            years: missingRevenueYears.join(t('taxProfile.result.yearSeparator')),
          })}
        />
      )}
      {getOpeningStatus(position) === 'missingVat' && (
        <Notice tone="warning" message={t('taxProfile.result.missingVat')} />
      )}
      {position.setAside.required.amountCents > 0 && (
        <Card gap={2}>
          {steps.map((step, index) => (
            <AmountRow
              key={index}
              label={getLabelText(step)}
              value={formatStep(step, formatters, {hasPlusSign: index > 0})}
            />
          ))}
          {accontiCents > 0 && (
            <TermText variant="caption" color="secondary">
              {t('taxProfile.result.nextYearAcconti', {
                amount: formatters.formatAmount(accontiCents),
              })}
            </TermText>
          )}
        </Card>
      )}
      {nextEntry ? (
        <>
          <SectionHeader title={t('taxProfile.result.nextPayment')} />
          <ListCard>
            <DeadlineRow entry={nextEntry} />
          </ListCard>
        </>
      ) : (
        <ExampleSplit position={position} />
      )}
    </>
  );
}
