import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getYear} from '../../../domain/dates/isoDate';
import type {Calculation, Step} from '../../../domain/tax/calculation/calculation';
import type {Label} from '../../../domain/tax/calculation/labels';
import type {YearRules} from '../../../domain/tax/estimate/yearRules';
import {useToday} from '../../contexts/TodayContext';
import {useFormatters} from '../../hooks/useFormatters';
import {capitalize} from '../../utils/capitalize';
import {AppText} from '../common/AppText';
import {TermText} from '../common/TermText';
import {Notice} from '../feedback/Notice';
import {GuideTarget} from '../guide/GuideTarget';
import {CalculationSections} from './CalculationSections';
import {useLabelText} from './useLabelText';

/** The figures that depend on the year's regime, fund and rates. */
const ESTIMATE_LABELS: readonly Label[] = [
  'netIncome',
  'taxAndInps',
  'accruedTaxAndInps',
  'income',
  'substituteTax',
  'irpef',
];

interface Props {
  calculation: Calculation;
  /** The rules of the calculation's year, if that year has an estimate. */
  rules: YearRules | undefined;
  isSimulated: boolean;
  onOpenStep: (step: Step) => void;
}

function useSubtitle({calculation, rules, isSimulated}: Props): string {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const getLabelText = useLabelText();
  const currentYear = getYear(useToday());
  const {label, params} = calculation;
  if (params.month) {
    return `${getLabelText(calculation)} · ${capitalize(formatDate(params.month, 'monthYear'))}`;
  }
  if (!rules || !ESTIMATE_LABELS.includes(label)) {
    return getLabelText(calculation);
  }
  const year = rules.taxYear;
  const runningYear = t(isSimulated ? 'breakdown.simulatedYear' : 'breakdown.yearSoFar', {year});
  return [
    year === currentYear ? runningYear : year,
    t(`breakdown.regimes.${rules.regime}`),
    t(`breakdown.funds.${rules.settings.inpsFund}`),
  ].join(' · ');
}

function useFootnote({calculation: {label, rounding}, rules}: Props): string {
  const {t} = useTranslation();
  const notes: Partial<Record<Label, string>> = t('breakdown.notes', {returnObjects: true});
  const isProvisional = rules?.parameters.isProvisional && ESTIMATE_LABELS.includes(label);
  return [
    notes[label],
    rounding !== 'cent' && t(`breakdown.rounding.${rounding}`),
    isProvisional && t('breakdown.provisional', {year: rules.taxYear}),
  ]
    .filter(Boolean)
    .join(' ');
}

export function CalculationPage(props: Props) {
  const {calculation, rules, onOpenStep} = props;
  const {t} = useTranslation();
  const subtitle = useSubtitle(props);
  const footnote = useFootnote(props);
  const isEstimate = rules !== undefined && ESTIMATE_LABELS.includes(calculation.label);
  const concernsExpenses = calculation.label === 'expenses' || isEstimate;
  return (
    <>
      <GuideTarget id={isEstimate && 'taxTerms'} style={styles.subtitle}>
        <TermText variant="caption" color="secondary">
          {subtitle}
        </TermText>
      </GuideTarget>
      {calculation.steps.length > 0 ? (
        <CalculationSections calculation={calculation} onOpenStep={onOpenStep} />
      ) : (
        <AppText>{t('breakdown.noSteps')}</AppText>
      )}
      {concernsExpenses && rules?.regime === 'forfettario' && (
        <Notice message={t('breakdown.expensesNotDeductible')} />
      )}
      {footnote !== '' && (
        <TermText variant="caption" color="secondary">
          {footnote}
        </TermText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  subtitle: {marginTop: -8, marginBottom: -4},
});
