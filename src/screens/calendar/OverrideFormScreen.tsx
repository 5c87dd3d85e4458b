import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {isCreditRow, type F24Row} from '../../../domain/calendar/f24Rows';
import {canBeCredit, overrideFormSchema} from '../../../domain/calendar/overrideForm';
import type {OverrideAmounts} from '../../../domain/calendar/overrides';
import {Button} from '../../components/common/Button';
import {Card} from '../../components/common/Card';
import {TermText} from '../../components/common/TermText';
import {ChoiceChips} from '../../components/form/ChoiceChips';
import {SubmitButton} from '../../components/form/SubmitButton';
import {TextField} from '../../components/form/TextField';
import {StackScreen} from '../../components/layout/StackScreen';
import {useDeadlineNames} from '../../hooks/useDeadlineNames';
import {useFormatters} from '../../hooks/useFormatters';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {joinCaption} from '../../utils/joinCaption';

interface Props {
  rows: readonly F24Row[];
  /** The amounts that already replace an estimate. */
  savedCentsByRowId: ReadonlyMap<string, number>;
  onSubmit: (amounts: OverrideAmounts) => Promise<void>;
  /** Null while the deadline has no such amounts. */
  onRestore: (() => Promise<void>) | null;
  onBack: () => void;
}

export function OverrideFormScreen({rows, savedCentsByRowId, onSubmit, onRestore, onBack}: Props) {
  const {t} = useTranslation();
  const {formatAmount, formatAmountInput} = useFormatters();
  const {getRowName} = useDeadlineNames();

  function getInitialValue(row: F24Row) {
    const savedCents = savedCentsByRowId.get(row.id);
    const amount = savedCents === undefined ? '' : formatAmountInput(Math.abs(savedCents));
    return {amount, isCredit: isCreditRow(row)};
  }

  function getHint({id, amount, fields}: F24Row): string {
    const estimate = t('calendar.override.estimate', {amount: formatAmount(amount.amountCents)});
    return joinCaption([fields?.code, !savedCentsByRowId.has(id) && estimate]);
  }

  const form = useSchemaForm({
    schema: overrideFormSchema,
    defaultValues: {rows: Object.fromEntries(rows.map(row => [row.id, getInitialValue(row)]))},
    onSubmit: values => onSubmit(values.rows),
  });
  const signOptions = [
    {value: false, label: t('calendar.override.debit')},
    {value: true, label: t('calendar.override.credit')},
  ];

  return (
    <StackScreen
      title={t('calendar.override.title')}
      backIcon="x"
      submitCount={form.formState.submitCount}
      onBack={onBack}
      footer={<SubmitButton form={form} label={t('common.save')} />}>
      <TermText variant="detail" color="secondary">
        {t('calendar.override.explanation')}
      </TermText>
      {rows.map(row => (
        <Card key={row.id}>
          <TextField
            control={form.control}
            name={`rows.${row.id}.amount`}
            kind="amount"
            label={getRowName(row.key)}
            hint={getHint(row)}
          />
          {canBeCredit(row) && (
            <Controller
              control={form.control}
              name={`rows.${row.id}.isCredit`}
              render={({field: {value, onChange}}) => (
                <ChoiceChips
                  label={getRowName(row.key)}
                  options={signOptions}
                  value={value}
                  onChange={onChange}
                />
              )}
            />
          )}
        </Card>
      ))}
      {onRestore && (
        <Button
          variant="link"
          icon="rotate-ccw"
          label={t('calendar.override.restore')}
          onPress={() => form.runUnguarded(onRestore)}
        />
      )}
    </StackScreen>
  );
}
