import {useTranslation} from 'react-i18next';
import {
  taxPracticeFormSchema,
  type TaxPractice,
  type TaxPracticeFields,
} from '../../../domain/accountant/taxPractice';
import {FactList} from '../../components/account/FactList';
import {Button} from '../../components/common/Button';
import {SubmitButton} from '../../components/form/SubmitButton';
import {TextField} from '../../components/form/TextField';
import {StackScreen} from '../../components/layout/StackScreen';
import {useSchemaForm} from '../../hooks/useSchemaForm';

interface Props {
  practice: TaxPractice | null;
  /** Saves the fields and switches the practice on. */
  onSubmit: (fields: TaxPracticeFields) => Promise<void>;
  onDisable: () => Promise<void>;
  onBack: () => void;
}

export function TaxPracticeScreen({practice, onSubmit, onDisable, onBack}: Props) {
  const {t} = useTranslation();
  const form = useSchemaForm({
    schema: taxPracticeFormSchema,
    defaultValues: {name: practice?.name ?? '', email: practice?.email ?? ''},
    onSubmit,
  });
  const benefits = t('accountant.practice.benefits', {returnObjects: true});
  const submitLabel = t(practice?.isEnabled ? 'common.save' : 'accountant.practice.enable');
  return (
    <StackScreen
      layout="form"
      title={t('accountant.practice.title')}
      onBack={onBack}
      footer={<SubmitButton form={form} label={submitLabel} />}>
      <FactList
        facts={[
          {icon: 'package', tone: 'success', ...benefits.packages},
          {icon: 'calendar', tone: 'warning', ...benefits.deadlines},
          {icon: 'unlock', ...benefits.ownership},
        ]}
      />
      <TextField
        control={form.control}
        name="name"
        kind="name"
        icon="briefcase"
        label={t('accountant.practice.name')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t('accountant.practice.email')}
        onSubmitEditing={form.submitForm}
      />
      {practice?.isEnabled && (
        <Button
          variant="link"
          icon="power"
          label={t('accountant.practice.disable')}
          onPress={() => form.runUnguarded(onDisable)}
        />
      )}
    </StackScreen>
  );
}
