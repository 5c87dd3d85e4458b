import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {CalendarEntry} from '../../../domain/calendar/calendarEntry';
import {isCreditRow, type F24Row} from '../../../domain/calendar/f24Rows';
import {
  createPaymentFormSchema,
  isLatePayment,
  previewPaymentForm,
} from '../../../domain/calendar/paymentForm';
import type {PaymentDetails} from '../../../domain/calendar/payments';
import type {TaxPosition} from '../../../domain/tax/computeTaxPosition';
import {computeRavvedimento} from '../../../domain/tax/ravvedimento';
import {AmountText} from '../../components/common/AmountText';
import {AppText} from '../../components/common/AppText';
import {ListCard} from '../../components/common/Card';
import {Column} from '../../components/common/Stack';
import {Notice} from '../../components/feedback/Notice';
import {ChoiceField} from '../../components/form/ChoiceField';
import {DateField} from '../../components/form/DateField';
import {SubmitButton} from '../../components/form/SubmitButton';
import {SwitchField} from '../../components/form/SwitchRow';
import {TextField} from '../../components/form/TextField';
import {StackScreen} from '../../components/layout/StackScreen';
import {useToday} from '../../contexts/TodayContext';
import {useDeadlineNames} from '../../hooks/useDeadlineNames';
import {useFormatters} from '../../hooks/useFormatters';
import {useSchemaForm} from '../../hooks/useSchemaForm';

interface Props {
  position: TaxPosition;
  entry: CalendarEntry;
  onSubmit: (details: PaymentDetails) => Promise<void>;
  onBack: () => void;
}

export function PaymentFormScreen({position, entry, onSubmit, onBack}: Props) {
  const {t} = useTranslation();
  const {formatAmount, formatAmountInput, formatDate} = useFormatters();
  const {getEntryTitle, getRowName} = useDeadlineNames();
  const today = useToday();
  const form = useSchemaForm({
    schema: createPaymentFormSchema(position, entry),
    defaultValues: {
      paidDate: today,
      amounts: Object.fromEntries(
        entry.rows.map(({id, amount}) => [id, formatAmountInput(Math.abs(amount.amountCents))]),
      ),
      lateChargesCents: formatAmountInput(computeRavvedimento(position, entry)?.extraCents || null),
      isFinal: null,
      isPaidFromElsewhere: false,
    },
    onSubmit,
  });
  const {control} = form;
  const [paidDate, amounts, lateChargesCents, isPaidFromElsewhere] = useWatch({
    control,
    name: ['paidDate', 'amounts', 'lateChargesCents', 'isPaidFromElsewhere'],
  });
  const {totalCents, shortfallCents, withdrawalCents} = previewPaymentForm(position, entry, {
    paidDate,
    amounts,
    lateChargesCents,
  });

  function getAmountLabel(row: F24Row): string {
    const name = entry.custom ? t('calendar.payment.amount') : getRowName(row.key);
    return isCreditRow(row) ? t('calendar.payment.creditUsed', {row: name}) : name;
  }

  return (
    <StackScreen
      title={t('calendar.payment.title')}
      layout="form"
      backIcon="x"
      submitCount={form.formState.submitCount}
      onBack={onBack}
      footer={<SubmitButton form={form} icon="check" label={t('calendar.payment.save')} />}>
      <Column align="center">
        <AmountText amountCents={totalCents} align="center" />
        <AppText variant="detail" color="secondary" align="center">
          {getEntryTitle(entry)}
        </AppText>
      </Column>
      {entry.isEstimate && <Notice message={t('calendar.payment.estimateNotice')} />}
      {entry.state === 'overdue' && !entry.custom && (
        <Notice message={t('calendar.payment.overdueNotice', {date: formatDate(entry.date)})} />
      )}
      <DateField
        control={control}
        name="paidDate"
        label={t('calendar.payment.date')}
        maxDate={today}
      />
      {entry.rows.map(row => (
        <TextField
          key={row.id}
          control={control}
          name={`amounts.${row.id}`}
          kind="amount"
          label={getAmountLabel(row)}
          selectTextOnFocus
        />
      ))}
      {isLatePayment(entry, paidDate) && (
        <TextField
          control={control}
          name="lateChargesCents"
          kind="amount"
          label={t('calendar.payment.lateCharges')}
          hint={t('calendar.payment.lateChargesHint')}
          selectTextOnFocus
        />
      )}
      {shortfallCents > 0 && (
        <ChoiceField
          control={control}
          name="isFinal"
          appearance="cards"
          label={t('calendar.payment.shortfall', {amount: formatAmount(shortfallCents)})}
          options={[
            {value: true, ...t('calendar.payment.final', {returnObjects: true})},
            {value: false, ...t('calendar.payment.partial', {returnObjects: true})},
          ]}
        />
      )}
      {withdrawalCents > 0 && (
        <ListCard>
          <SwitchField
            control={control}
            name="isPaidFromElsewhere"
            label={t('calendar.payment.elsewhere')}
            hint={t(`calendar.payment.${isPaidFromElsewhere ? 'noWithdrawal' : 'withdrawal'}`, {
              amount: formatAmount(withdrawalCents),
            })}
          />
        </ListCard>
      )}
    </StackScreen>
  );
}
