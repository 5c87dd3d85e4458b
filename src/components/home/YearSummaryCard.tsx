import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {YearSummary} from '../../../domain/tax/yearSummary';
import {FigureButton, type ShowBreakdown} from '../breakdown/FigureButton';
import {AmountText} from '../common/AmountText';
import {AppText} from '../common/AppText';
import {Row} from '../common/Stack';
import {GuideTarget} from '../guide/GuideTarget';
import {HeaderPanel} from '../layout/HeaderPanel';
import {LegendFigure} from './LegendFigure';
import {YearSplitBar} from './YearSplitBar';

interface Props {
  summary: YearSummary;
  isCurrentYear: boolean;
  /** True if the year's revenue from before setup was left blank. */
  isRevenueMissing: boolean;
  onShowBreakdown: ShowBreakdown;
}

function getCaptionKey({taxAndInps, netIncome, revenue, estimate}: YearSummary) {
  if (!taxAndInps) {
    return 'beforeTax';
  }
  if (revenue.amountCents === 0 && estimate?.fixedInps.amountCents) {
    return 'fixedInps';
  }
  return netIncome.amountCents < 0 ? 'negative' : 'afterTax';
}

export function YearSummaryCard({
  summary,
  isCurrentYear,
  isRevenueMissing,
  onShowBreakdown,
}: Props) {
  const {t} = useTranslation();
  const {year, netIncome, revenue, taxAndInps, expenses} = summary;
  const title = t(isCurrentYear ? 'home.summary.netIncomeSoFar' : 'home.summary.netIncomeInYear', {
    year,
  });
  const figureProps = {surface: 'header', onShowBreakdown} as const;
  return (
    <HeaderPanel>
      <FigureButton
        label={title}
        calculation={netIncome}
        style={styles.netIncome}
        onShowBreakdown={onShowBreakdown}>
        <AppText variant="label" color="onHeader">
          {title}
        </AppText>
        <AmountText amountCents={netIncome.amountCents} color="onHeader" />
        <AppText variant="caption" color="onHeaderSecondary">
          {t(`home.summary.${isRevenueMissing ? 'missingRevenue' : getCaptionKey(summary)}`)}
        </AppText>
      </FigureButton>
      <YearSplitBar summary={summary} emptyColor="headerBorder" />
      <Row gap={6} justify="space-between" wrap style={styles.legend}>
        <LegendFigure {...figureProps} label={t('home.summary.revenue')} calculation={revenue} />
        {taxAndInps && (
          <GuideTarget id="taxFigure">
            <LegendFigure
              {...figureProps}
              label={t('home.summary.taxAndInps')}
              calculation={taxAndInps}
              dotColor="tax"
            />
          </GuideTarget>
        )}
        <LegendFigure
          {...figureProps}
          label={t('home.summary.expenses')}
          calculation={expenses}
          dotColor="expenses"
        />
      </Row>
    </HeaderPanel>
  );
}

const styles = StyleSheet.create({
  netIncome: {paddingTop: 2, paddingBottom: 12},
  legend: {marginTop: 8},
});
