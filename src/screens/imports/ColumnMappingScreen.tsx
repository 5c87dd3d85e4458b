import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  AMOUNT_ROLES_BY_LAYOUT,
  columnMappingFormSchema,
  EMPTY_COLUMN_MAPPING,
  OPTIONAL_ROLES,
} from '../../../domain/imports/columnMappingForm';
import type {StatementQuestion} from '../../../domain/imports/statement';
import {PageTitle} from '../../components/common/PageTitle';
import {ChoiceField} from '../../components/form/ChoiceField';
import {SelectField} from '../../components/form/SelectField';
import {SubmitButton} from '../../components/form/SubmitButton';
import {ColumnSamples} from '../../components/imports/ColumnSamples';
import {QuestionFrame, type QuestionProps} from '../../components/imports/QuestionFrame';
import {useSchemaForm} from '../../hooks/useSchemaForm';

const AMOUNT_LAYOUTS = ['signed', 'separate'] as const;

interface Props extends QuestionProps {
  question: Extract<StatementQuestion, {topic: 'columnMapping'}>;
}

export function ColumnMappingScreen({question, fileName, onAnswer, ...frameProps}: Props) {
  const {t} = useTranslation();
  const form = useSchemaForm({
    schema: columnMappingFormSchema,
    defaultValues: EMPTY_COLUMN_MAPPING,
    onSubmit: columnMapping => onAnswer({columnMapping}),
  });
  const {control} = form;
  const amountLayout = useWatch({control, name: 'amountLayout'});
  const columns = question.columns.map(({title, examples}, index) => ({
    value: index,
    label: title ? `${index + 1}. ${title}` : t('imports.columns.name', {number: index + 1}),
    description: examples.join(' · '),
    examples,
  }));
  const optionalColumns = [{value: null, label: t('imports.columns.none')}, ...columns];
  const labels = t('imports.columns.roles', {returnObjects: true});
  return (
    <QuestionFrame
      {...frameProps}
      submitButton={<SubmitButton form={form} label={t('common.continue')} />}>
      <PageTitle
        title={t('imports.columns.title')}
        subtitle={t('imports.columns.subtitle', {fileName})}
      />
      <ColumnSamples columns={columns} />
      <SelectField control={control} name="date" label={labels.date} options={columns} />
      <ChoiceField
        control={control}
        name="amountLayout"
        label={t('imports.columns.amountLayout')}
        options={AMOUNT_LAYOUTS.map(value => ({
          value,
          label: t(`imports.columns.layouts.${value}`),
        }))}
      />
      {AMOUNT_ROLES_BY_LAYOUT[amountLayout].map(role => (
        <SelectField
          key={role}
          control={control}
          name={role}
          label={labels[role]}
          options={columns}
        />
      ))}
      {OPTIONAL_ROLES.map(role => (
        <SelectField
          key={role}
          control={control}
          name={role}
          label={labels[role]}
          options={optionalColumns}
        />
      ))}
    </QuestionFrame>
  );
}
