import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {getYear} from '../../../domain/dates/isoDate';
import {findOpeningTotal} from '../../../domain/transactions/findOpeningTotal';
import {MAX_COUNTERPARTY_LENGTH} from '../../../domain/transactions/transaction';
import {useFormatters} from '../../hooks/useFormatters';
import {Notice} from '../feedback/Notice';
import {DateField} from '../form/DateField';
import {HeroAmountField} from '../form/HeroAmountField';
import {TextField} from '../form/TextField';
import {GuideTarget} from '../guide/GuideTarget';
import type {Attachment} from '../receipts/Attachment';
import {CategoryField} from './CategoryField';
import {DeductionCard} from './DeductionCard';
import {IncomeSplitCard} from './IncomeSplitCard';
import {OptionalFields} from './OptionalFields';
import {TaxFields} from './TaxFields';
import type {TransactionForm} from './useTransactionForm';

interface Props {
  form: TransactionForm;
  /** Omit it when the screen shows the attachment itself. */
  attachment?: Attachment;
  autoFocus?: boolean;
  /** Each goes below the field that causes it, so that the field stays still during typing. */
  notices?: {amount?: ReactNode; counterparty?: ReactNode};
}

function selectAmountHint({applicableFields, draft, regime}: TransactionForm) {
  if (applicableFields.withholding) {
    return 'invoiceTotal';
  }
  if (draft.type === 'expense' && regime === 'forfettario') {
    return 'notDeducted';
  }
  return applicableFields.vat ? 'withVat' : null;
}

/** The body of the transaction form and of the receipt review. */
export function TransactionFields({form, attachment, autoFocus, notices}: Props) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  const {control, draft, regime, values} = form;
  const {position, savedTransaction} = form.context;
  const {profile, today} = position.context;
  const isIncome = draft.type === 'income';
  const isSavedIncome = savedTransaction?.type === 'income' && savedTransaction.deletedAt === null;
  const isIncoming = values.isRefund ? !isIncome : isIncome;
  const direction = isIncoming ? 'incoming' : 'outgoing';
  const amountHint = selectAmountHint(form);
  const openingTotalCents = findOpeningTotal(profile.openingFigures, draft);
  return (
    <>
      <GuideTarget id={isIncome && !savedTransaction && 'incomeAmount'}>
        <HeroAmountField
          control={control}
          name="amount"
          label={t(values.isRefund ? 'transactions.form.refundAmount' : 'transactions.form.amount')}
          hint={amountHint ? t(`transactions.form.amountHints.${amountHint}`) : undefined}
          autoFocus={autoFocus}
        />
      </GuideTarget>
      {notices?.amount}
      {isIncome && (
        <>
          <IncomeSplitCard
            position={position}
            income={draft}
            savedIncome={isSavedIncome ? savedTransaction : null}
          />
          <TaxFields form={form} />
        </>
      )}
      <TextField
        control={control}
        name="counterparty"
        kind="name"
        icon={isIncome ? 'user' : 'shopping-bag'}
        label={t(`transactions.form.${direction}.counterparty`)}
        placeholder={t(`transactions.form.counterpartyPlaceholders.${draft.type}`)}
        maxLength={MAX_COUNTERPARTY_LENGTH}
      />
      {notices?.counterparty}
      <CategoryField form={form} />
      <DateField
        control={control}
        name="date"
        label={t(`transactions.form.${direction}.date`)}
        maxDate={today}
      />
      {openingTotalCents !== null && (
        <Notice
          message={t('transactions.form.openingTotal', {
            amount: formatAmount(openingTotalCents),
            year: getYear(draft.date),
          })}
        />
      )}
      {!isIncome && <TaxFields form={form} />}
      {!isIncome && regime === 'ordinario' && <DeductionCard expense={draft} />}
      <OptionalFields form={form} attachment={attachment} />
    </>
  );
}
