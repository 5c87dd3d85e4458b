import {useMemo} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {SetAsidePlan} from '../../../domain/setAside/setAsidePlan';
import {
  createTransferFormSchema,
  type EditableSetAside,
  type TransferFields,
} from '../../../domain/setAside/transferForm';
import {IconButton} from '../../components/common/IconButton';
import {SegmentedControl} from '../../components/common/SegmentedControl';
import {Column} from '../../components/common/Stack';
import {Notice} from '../../components/feedback/Notice';
import {ChoiceChips} from '../../components/form/ChoiceChips';
import {DateField} from '../../components/form/DateField';
import {HeroAmountField} from '../../components/form/HeroAmountField';
import {SubmitButton} from '../../components/form/SubmitButton';
import {TextField} from '../../components/form/TextField';
import {GuideTarget} from '../../components/guide/GuideTarget';
import {StackScreen} from '../../components/layout/StackScreen';
import {useToday} from '../../contexts/TodayContext';
import {useFormatters} from '../../hooks/useFormatters';
import {useSchemaForm} from '../../hooks/useSchemaForm';

const DIRECTIONS = ['transfer', 'withdrawal'] as const;

interface Props {
  /** Null for a new transfer. */
  record: EditableSetAside | null;
  plan: SetAsidePlan;
  onSave: (fields: TransferFields) => Promise<void>;
  onDelete: (record: EditableSetAside) => void;
  onClose: () => void;
}

function useSuggestedAmounts({remainingThisMonthCents, target}: SetAsidePlan) {
  const {t} = useTranslation();
  const {formatAmount, formatAmountInput} = useFormatters();
  const suggestions = [
    {key: 'monthSuggestion', amountCents: remainingThisMonthCents},
    {key: 'targetSuggestion', amountCents: target.amountCents},
  ] as const;
  return suggestions
    .filter(({amountCents}) => amountCents > 0)
    .map(({key, amountCents}) => ({
      value: formatAmountInput(amountCents),
      label: t(`setAside.form.${key}`, {amount: formatAmount(amountCents)}),
    }));
}

export function TransferFormScreen({record, plan, onSave, onDelete, onClose}: Props) {
  const {t} = useTranslation();
  const {formatAmount, formatAmountInput} = useFormatters();
  const today = useToday();
  const suggestedAmounts = useSuggestedAmounts(plan);
  const schema = useMemo(
    () => createTransferFormSchema(plan.history, record?.id ?? null, today),
    [plan.history, record, today],
  );
  const form = useSchemaForm({
    schema,
    defaultValues: {
      kind: record?.kind ?? 'transfer',
      amountCents: formatAmountInput(record?.amountCents),
      date: record?.date ?? today,
      note: record?.note ?? '',
    },
    onSubmit: onSave,
  });
  const {control} = form;
  const [kind, amountText] = useWatch({control, name: ['kind', 'amountCents']});
  const isNewTransfer = !record && kind === 'transfer';
  const editOptions = {shouldDirty: true, shouldValidate: form.formState.isSubmitted};

  function changeDirection(direction: (typeof DIRECTIONS)[number]) {
    form.setValue('kind', direction, {shouldDirty: record !== null});
    form.clearErrors('amountCents');
  }

  return (
    <StackScreen
      title={t(`setAside.form.titles.${record?.kind ?? 'new'}`)}
      layout="form"
      backIcon="x"
      submitCount={form.formState.submitCount}
      onBack={onClose}
      actions={
        record && (
          <IconButton
            icon="trash-2"
            label={t('common.delete')}
            onPress={() => form.runUnguarded(() => onDelete(record))}
          />
        )
      }
      footer={
        <GuideTarget id={isNewTransfer && amountText !== '' && 'transferSaveButton'}>
          <Column gap={8}>
            <SubmitButton form={form} label={t('common.save')} />
          </Column>
        </GuideTarget>
      }>
      {kind !== 'opening' && (
        <SegmentedControl
          options={DIRECTIONS.map(value => ({
            value,
            label: t(`setAside.form.kinds.${value}`),
            guideTargetId: !record && value === 'transfer' && 'transferType',
          }))}
          value={kind}
          onChange={changeDirection}
        />
      )}
      <GuideTarget id={isNewTransfer && 'transferAmount'}>
        <HeroAmountField
          control={control}
          name="amountCents"
          label={t('setAside.form.amount')}
          hint={t('setAside.form.balance', {amount: formatAmount(plan.balance.amountCents)})}
          autoFocus={!record}
        />
      </GuideTarget>
      {isNewTransfer && suggestedAmounts.length > 0 && (
        <ChoiceChips
          justify="center"
          label={t('setAside.form.suggestions')}
          options={suggestedAmounts}
          value={amountText}
          onChange={text => form.setValue('amountCents', text, editOptions)}
        />
      )}
      <DateField control={control} name="date" label={t('setAside.form.date')} maxDate={today} />
      <TextField control={control} name="note" label={t('setAside.form.note')} />
      <Notice tone="neutral" message={t(`setAside.form.hints.${kind}`)} />
    </StackScreen>
  );
}
