import {useTranslation} from 'react-i18next';
import {listActivityCoefficients} from '../../../domain/taxProfile/activity';
import {COEFFICIENT_GROUPS} from '../../../domain/taxProfile/ateco';
import {useFormatters} from '../../hooks/useFormatters';
import {ChoiceField} from '../form/ChoiceField';
import {SelectField} from '../form/SelectField';
import type {StepProps} from './StepProps';

/** Shows the candidates of an ambiguous ATECO code as cards, and otherwise offers every coefficient. */
export function CoefficientField({form, answers}: StepProps) {
  const {t} = useTranslation();
  const {formatPercent} = useFormatters();
  const candidates = listActivityCoefficients(answers.settings);
  const options = COEFFICIENT_GROUPS.map(({id, coefficient}) => ({
    value: coefficient,
    label: formatPercent(coefficient),
    description: t(`taxProfile.coefficient.groups.${id}`),
  }));
  const fieldProps = {
    control: form.control,
    name: 'settings.coefficient',
    label: t('taxProfile.coefficient.label'),
  } as const;
  return candidates.length > 1 ? (
    <ChoiceField
      {...fieldProps}
      appearance="cards"
      hint={t('taxProfile.coefficient.ambiguousHint')}
      options={options.filter(({value}) => candidates.includes(value))}
    />
  ) : (
    <SelectField {...fieldProps} hint={t('taxProfile.coefficient.hint')} options={options} />
  );
}
