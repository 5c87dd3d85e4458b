import {useTranslation} from 'react-i18next';
import {getActivityPresets, type Activity} from '../../../domain/taxProfile/activity';
import {Button} from '../common/Button';
import {ListCard} from '../common/Card';
import {ListRow} from '../common/ListRow';
import {ChoiceField} from '../form/ChoiceField';
import {useField} from '../form/useField';
import {ActivitySearch} from './ActivitySearch';
import {CoefficientField} from './CoefficientField';
import type {StepProps} from './StepProps';
import {useSettingsText} from './useSettingsText';

export function ActivityStep(props: StepProps) {
  const {t} = useTranslation();
  const {getActivityName} = useSettingsText();
  const {form, answers, questions} = props;
  const {occupationId, atecoCode} = answers.settings;
  const isChosen = useField({control: form.control, name: 'activity.isChosen'});

  function changeQuery(query: string) {
    form.setValue('activity.query', query);
    form.clearErrors();
  }

  function selectActivity(activity: Activity) {
    form.reset({
      ...answers,
      settings: {...answers.settings, ...activity, ...getActivityPresets(activity)},
      activity: {query: '', isChosen: true},
    });
  }

  if (!isChosen.value) {
    return (
      <ActivitySearch
        query={answers.activity.query}
        error={isChosen.error}
        onChangeQuery={changeQuery}
        onSelect={selectActivity}
      />
    );
  }
  return (
    <>
      <ListCard>
        <ListRow
          icon="briefcase"
          title={getActivityName(answers.settings)}
          subtitle={occupationId && t('taxProfile.activity.code', {code: atecoCode})}
          trailing={
            <Button
              variant="link"
              label={t('taxProfile.activity.change')}
              onPress={() => isChosen.onChange(false)}
            />
          }
        />
      </ListCard>
      {questions.includes('settings.coefficient') && <CoefficientField {...props} />}
      <ChoiceField
        control={form.control}
        name="settings.hasIsa"
        appearance="cards"
        label={t('taxProfile.split.label')}
        hint={t('taxProfile.split.hint')}
        options={[
          {value: false, ...t('taxProfile.split.standard', {returnObjects: true})},
          {value: true, termId: 'isa', ...t('taxProfile.split.isa', {returnObjects: true})},
        ]}
      />
    </>
  );
}
