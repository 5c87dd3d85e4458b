import {useTranslation} from 'react-i18next';
import {listAvailableReductions} from '../../../domain/taxProfile/answeredYears';
import {FUNDS} from '../../../domain/taxProfile/fund';
import {useFormatters} from '../../hooks/useFormatters';
import {ListCard} from '../common/Card';
import {ChoiceField} from '../form/ChoiceField';
import {SelectField} from '../form/SelectField';
import {SwitchField} from '../form/SwitchRow';
import {CoverageNotice} from './CoverageNotice';
import type {StepProps} from './StepProps';

export function PensionStep({questionnaire, form, answers, questions}: StepProps) {
  const {t} = useTranslation();
  const {formatPercent} = useFormatters();
  const {inps} = questionnaire.position.schedule.currentEstimate.parameters;
  return (
    <>
      <ChoiceField
        control={form.control}
        name="settings.fund"
        appearance="cards"
        label={t('taxProfile.pension.label')}
        hint={t('taxProfile.pension.hint')}
        options={FUNDS.map(fund => ({
          value: fund,
          termId: fund === 'separata' ? 'gestioneSeparata' : 'artigianiCommercianti',
          ...t(`taxProfile.pension.funds.${fund}`, {returnObjects: true}),
        }))}
      />
      {questions.includes('settings.hasOtherPensionCover') && (
        <ListCard>
          <SwitchField
            control={form.control}
            name="settings.hasOtherPensionCover"
            label={t('taxProfile.pension.otherCover')}
            hint={t('taxProfile.pension.otherCoverHint', {
              reducedRate: formatPercent(inps.separataOtherCoverRate),
              rate: formatPercent(inps.separataRate),
            })}
          />
        </ListCard>
      )}
      {questions.includes('settings.inpsReduction') && (
        <SelectField
          control={form.control}
          name="settings.inpsReduction"
          label={t('taxProfile.pension.reduction')}
          hint={t('taxProfile.pension.reductionHint')}
          options={[null, ...listAvailableReductions(questionnaire, answers)].map(reduction => ({
            value: reduction,
            ...t(`taxProfile.pension.reductions.${reduction ?? 'none'}`, {returnObjects: true}),
          }))}
        />
      )}
      <CoverageNotice />
    </>
  );
}
