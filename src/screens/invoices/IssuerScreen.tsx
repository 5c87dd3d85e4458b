import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  issuerFormSchema,
  type IssuerDetails,
  type IssuerFormValues,
} from '../../../domain/invoices/validIssuer';
import {Notice} from '../../components/feedback/Notice';
import {SubmitButton} from '../../components/form/SubmitButton';
import {SwitchField} from '../../components/form/SwitchRow';
import {listIssuerFields} from '../../components/invoices/listPartyFields';
import {TextFieldSequence} from '../../components/invoices/TextFieldSequence';
import {StackScreen} from '../../components/layout/StackScreen';
import {useSchemaForm} from '../../hooks/useSchemaForm';

interface Props {
  defaultValues: IssuerFormValues;
  isBeforeSend: boolean;
  onSave: (details: IssuerDetails) => Promise<void>;
  onBack: () => void;
}

export function IssuerScreen({defaultValues, isBeforeSend, onSave, onBack}: Props) {
  const {t} = useTranslation();
  const form = useSchemaForm({schema: issuerFormSchema, defaultValues, onSubmit: onSave});
  return (
    <StackScreen
      title={t('invoices.issuer.title')}
      layout="form"
      submitCount={form.formState.submitCount}
      onBack={onBack}
      footer={
        <SubmitButton form={form} label={t(isBeforeSend ? 'common.continue' : 'common.save')} />
      }>
      <Notice
        message={t(isBeforeSend ? 'invoices.issuer.firstMessage' : 'invoices.issuer.message')}
      />
      <FormProvider {...form}>
        <TextFieldSequence fields={listIssuerFields(t, defaultValues.lastUsedNumberYear)} />
      </FormProvider>
      <SwitchField
        control={form.control}
        name="isHealthProvider"
        label={t('invoices.issuer.isHealthProvider')}
        hint={t('invoices.issuer.isHealthProviderHint')}
      />
    </StackScreen>
  );
}
