import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getExpenseTreatment} from '../../../domain/tax/expenseRules';
import type {Category} from '../../../domain/transactions/categories';
import {MAX_NOTE_LENGTH} from '../../../domain/transactions/transaction';
import {useFormatters} from '../../hooks/useFormatters';
import {Button} from '../common/Button';
import {ListCard} from '../common/Card';
import {ErrorMessage} from '../feedback/ErrorMessage';
import {Notice} from '../feedback/Notice';
import {DateField} from '../form/DateField';
import {SwitchField} from '../form/SwitchRow';
import {TextField} from '../form/TextField';
import {AttachButton} from '../receipts/AttachButton';
import type {Attachment} from '../receipts/Attachment';
import {AttachmentCard} from '../receipts/AttachmentCard';
import type {TransactionForm} from './useTransactionForm';

/** These are so often bought from abroad that the form asks without being expanded. */
const OFTEN_FOREIGN_CATEGORIES: Category[] = ['software', 'marketing'];

function ForeignServiceField({form: {control, draft, regime}}: {form: TransactionForm}) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  const amount = formatAmount(getExpenseTreatment(draft).reverseChargeVatCents);
  return (
    <>
      <ListCard>
        <SwitchField
          control={control}
          name="isForeignService"
          label={t('transactions.form.foreignService')}
          hint={t('transactions.form.foreignServiceHint')}
        />
      </ListCard>
      {draft.isForeignService && (
        <Notice
          title={t('transactions.form.reverseCharge.title', {amount})}
          message={t(`transactions.form.reverseCharge.${regime}`)}
        />
      )}
    </>
  );
}

function AdvancedFields({form: {control, draft, applicableFields}}: {form: TransactionForm}) {
  const {t} = useTranslation();
  return (
    <>
      <ListCard>
        <SwitchField
          control={control}
          name="isRefund"
          label={t('transactions.form.refund')}
          hint={t(`transactions.form.refundHints.${draft.type}`)}
        />
      </ListCard>
      {(applicableFields.vat || draft.isForeignService) && (
        <DateField
          control={control}
          name="invoiceDate"
          label={t('transactions.form.invoiceDate')}
          hint={t('transactions.form.invoiceDateHint')}
        />
      )}
    </>
  );
}

/** The fields that most transactions lack. Each stays behind a link until it has a value. */
export function OptionalFields({
  form,
  attachment,
}: {
  form: TransactionForm;
  attachment?: Attachment;
}) {
  const {t} = useTranslation();
  const {control, values, draft, context} = form;
  const [noteState, setNoteState] = useState<'hidden' | 'saved' | 'added'>(
    values.note === '' ? 'hidden' : 'saved',
  );
  const hasVatDate = draft.vatCents !== 0 && draft.invoiceDate !== null;
  const [isExpanded, setIsExpanded] = useState(
    values.isRefund || values.isForeignService || hasVatDate,
  );
  // An invoice determines the sign and the VAT date of its payments.
  const hasAdvancedFields = !context.savedTransaction?.invoiceId;
  const asksForeignService =
    draft.type === 'expense' &&
    (isExpanded || draft.isForeignService || OFTEN_FOREIGN_CATEGORIES.includes(draft.category));
  return (
    <>
      {asksForeignService && <ForeignServiceField form={form} />}
      {hasAdvancedFields && isExpanded && <AdvancedFields form={form} />}
      {noteState !== 'hidden' && (
        <TextField
          control={control}
          name="note"
          label={t('transactions.form.note')}
          multiline
          maxLength={MAX_NOTE_LENGTH}
          autoFocus={noteState === 'added'}
        />
      )}
      <View style={styles.links}>
        {noteState === 'hidden' && (
          <Button
            variant="link"
            icon="edit-3"
            label={t('transactions.form.addNote')}
            onPress={() => setNoteState('added')}
          />
        )}
        {attachment?.mediaKey === null && <AttachButton attachment={attachment} />}
        {hasAdvancedFields && !isExpanded && (
          <Button
            variant="link"
            icon="sliders"
            label={t('transactions.form.moreOptions')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
      {attachment && <AttachmentCard attachment={attachment} />}
      <ErrorMessage error={attachment?.error} />
    </>
  );
}

const styles = StyleSheet.create({
  // The links' touch targets already include vertical space.
  links: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 20, marginVertical: -9},
});
