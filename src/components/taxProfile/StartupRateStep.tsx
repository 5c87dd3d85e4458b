import {useTranslation} from 'react-i18next';
import {getLastStartupYear} from '../../../domain/taxProfile/settingsOptions';
import {Card} from '../common/Card';
import {IconCircle} from '../common/IconCircle';
import {Row} from '../common/Stack';
import {TermText} from '../common/TermText';
import {ChoiceField} from '../form/ChoiceField';
import type {StepProps} from './StepProps';
import {useForfettarioFigures} from './useForfettarioFigures';

const CONDITIONS = [
  {id: 'noRecentActivity', icon: 'clock'},
  {id: 'noContinuation', icon: 'briefcase'},
  {id: 'noLargeTakeover', icon: 'repeat'},
] as const;

export function StartupRateStep({questionnaire, form, answers}: StepProps) {
  const {t} = useTranslation();
  const {startupRate, standardRate, limit} = useForfettarioFigures(questionnaire.position);
  const year = getLastStartupYear(answers.profile.startDate);
  return (
    <>
      <Card gap={14}>
        {CONDITIONS.map(({id, icon}) => (
          <Row key={id} gap={12}>
            <IconCircle icon={icon} size={34} />
            <TermText variant="detail">
              {t(`taxProfile.startupRate.conditions.${id}`, {limit})}
            </TermText>
          </Row>
        ))}
      </Card>
      <ChoiceField
        control={form.control}
        name="profile.isStartupRateEligible"
        appearance="cards"
        label={t('taxProfile.startupRate.label')}
        hint={t('taxProfile.startupRate.hint')}
        options={[
          {
            value: true,
            label: t('taxProfile.startupRate.yes'),
            description: t('taxProfile.startupRate.eligible', {startupRate, standardRate, year}),
          },
          {
            value: false,
            label: t('taxProfile.startupRate.no'),
            description: t('taxProfile.startupRate.ineligible', {standardRate}),
          },
        ]}
      />
    </>
  );
}
