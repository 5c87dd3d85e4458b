import {useTranslation} from 'react-i18next';
import type {YearSimulation} from '../../../domain/tax/simulateYear';
import {useDeadlineNames} from '../../hooks/useDeadlineNames';
import {useFormatters} from '../../hooks/useFormatters';
import {FigureButton, FigureRow, type ShowBreakdown} from '../breakdown/FigureButton';
import {AmountText} from '../common/AmountText';
import {AppText} from '../common/AppText';
import {Card, Divider} from '../common/Card';
import {Row} from '../common/Stack';
import {TermText} from '../common/TermText';
import {LegendFigure} from '../home/LegendFigure';
import {YearSplitBar} from '../home/YearSplitBar';
import {RegimeNotice} from './RegimeNotice';

interface Props {
  simulation: YearSimulation;
  onShowBreakdown: ShowBreakdown;
}

function NextYearPayments({
  simulation: {summary, nextYearEntries, nextYearFixedInps, nextYearTotal},
  onShowBreakdown,
}: Props) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {getEntryTitle} = useDeadlineNames();
  const hasFixedInps = nextYearFixedInps.amountCents > 0;
  return (
    <Card gap={2}>
      <AppText role="heading" variant="bodyStrong">
        {t('setAside.whatIf.nextYear', {year: summary.year + 1})}
      </AppText>
      {nextYearEntries.map(entry => (
        <FigureRow
          key={entry.id}
          label={getEntryTitle(entry)}
          caption={formatDate(entry.date)}
          calculation={entry.total}
          onShowBreakdown={onShowBreakdown}
        />
      ))}
      {hasFixedInps && (
        <FigureRow
          label={t('calendar.topics.inpsFixed')}
          caption={t('setAside.whatIf.quarterly')}
          calculation={nextYearFixedInps}
          onShowBreakdown={onShowBreakdown}
        />
      )}
      {nextYearEntries.length > 0 || hasFixedInps ? (
        <>
          <Divider />
          <FigureRow isTotal calculation={nextYearTotal} onShowBreakdown={onShowBreakdown} />
        </>
      ) : (
        <TermText variant="detail" color="secondary">
          {t('setAside.whatIf.noPayments')}
        </TermText>
      )}
    </Card>
  );
}

export function SimulationResult({simulation, onShowBreakdown}: Props) {
  const {t} = useTranslation();
  const {summary, estimate} = simulation;
  const title = t('setAside.whatIf.netIncome', {year: summary.year});
  const figureProps = {surface: 'card', onShowBreakdown} as const;
  return (
    <>
      <Card>
        <FigureButton
          label={title}
          calculation={summary.netIncome}
          onShowBreakdown={onShowBreakdown}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AmountText variant="amount" amountCents={summary.netIncome.amountCents} />
        </FigureButton>
        <YearSplitBar summary={summary} />
        <Row gap={0} justify="space-between" wrap>
          <LegendFigure
            {...figureProps}
            label={t('home.summary.taxAndInps')}
            dotColor="tax"
            calculation={estimate.taxAndInps}
          />
          <LegendFigure
            {...figureProps}
            label={t('home.summary.expenses')}
            dotColor="expenses"
            calculation={summary.expenses}
          />
        </Row>
      </Card>
      <RegimeNotice summary={summary} />
      <NextYearPayments simulation={simulation} onShowBreakdown={onShowBreakdown} />
    </>
  );
}
