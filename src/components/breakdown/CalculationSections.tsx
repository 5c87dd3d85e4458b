import {useTranslation} from 'react-i18next';
import type {Calculation, Step} from '../../../domain/tax/calculation/calculation';
import {AppText} from '../common/AppText';
import {Column} from '../common/Stack';
import {getPrecision} from './formatStep';
import {StepList} from './StepList';

interface Props {
  calculation: Calculation;
  onOpenStep: (step: Step) => void;
}

/** Omits a first step that would repeat the result shown just above it. */
function omitRepeatedStep(
  calculation: Calculation,
  previous: Calculation | undefined,
): Calculation {
  const [firstStep, ...laterSteps] = calculation.steps;
  const isRepeated =
    firstStep?.source?.kind === 'calculation' && firstStep.source.calculation === previous;
  return isRepeated ? {...calculation, steps: laterSteps} : calculation;
}

/** The expanded sub-calculations of `calculation`, then its own steps. */
export function CalculationSections({calculation, onOpenStep}: Props) {
  const {t} = useTranslation();
  const precision = getPrecision(calculation);
  const totalHeading = calculation.sections.length > 0 ? ('total' as const) : null;
  const sections = [...calculation.sections, {heading: totalHeading, calculation}];
  return (
    <Column gap={6}>
      {sections.map((section, index) => (
        <Column key={section.calculation.label}>
          {section.heading && (
            <AppText role="heading" variant="label" color="accent">
              {t(`breakdown.headings.${section.heading}`)}
            </AppText>
          )}
          <StepList
            calculation={omitRepeatedStep(section.calculation, sections[index - 1]?.calculation)}
            precision={precision}
            onOpenStep={onOpenStep}
          />
        </Column>
      ))}
    </Column>
  );
}
