import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Client} from '../../../domain/invoices/client';
import {findCreditedInvoice} from '../../../domain/invoices/creditableAmounts';
import {MAX_TEXT_LENGTH, type Invoice} from '../../../domain/invoices/invoice';
import {
  applyFormValues,
  createInvoiceFormSchema,
  getInvoiceFormValues,
} from '../../../domain/invoices/invoiceForm';
import {Button} from '../../components/common/Button';
import {ButtonRow} from '../../components/common/ButtonRow';
import {SectionHeader} from '../../components/common/SectionHeader';
import {Column} from '../../components/common/Stack';
import {ErrorMessage} from '../../components/feedback/ErrorMessage';
import {Notice} from '../../components/feedback/Notice';
import {TextField} from '../../components/form/TextField';
import {ClientSection} from '../../components/invoices/editor/ClientSection';
import {DateSection} from '../../components/invoices/editor/DateSection';
import {LineSection} from '../../components/invoices/editor/LineSection';
import {LivePayableAmount, LiveTotalsCard} from '../../components/invoices/editor/LiveTotals';
import {OptionSwitches} from '../../components/invoices/editor/OptionSwitches';
import type {DraftProps} from '../../components/invoices/editor/useEditedInvoice';
import {RejectionNotice} from '../../components/invoices/RejectionNotice';
import {useFullRevalidation} from '../../components/invoices/useFullRevalidation';
import {StackScreen} from '../../components/layout/StackScreen';
import {useToday} from '../../contexts/TodayContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useFormatters} from '../../hooks/useFormatters';
import {useSchemaForm} from '../../hooks/useSchemaForm';

interface Props extends DraftProps {
  clients: readonly Client[];
  /** A revenue limit has ended regime forfettario, which the tax profile still names. */
  isRegimeOutdated: boolean;
  onOpenTaxProfile: () => void;
  /** Receives the invoice as typed, even if it is incomplete. */
  onSaveDraft: (invoice: Invoice) => Promise<void>;
  /** Receives a valid invoice. */
  onSend: (invoice: Invoice) => Promise<void>;
  onBack: () => void;
}

export function InvoiceEditorScreen({
  clients,
  isRegimeOutdated,
  onOpenTaxProfile,
  onSaveDraft,
  onSend,
  onBack,
  ...draftProps
}: Props) {
  const {draft, context} = draftProps;
  const {t} = useTranslation();
  const {locale, formatDate} = useFormatters();
  const form = useSchemaForm({
    schema: createInvoiceFormSchema(draft, context, useToday()),
    defaultValues: getInvoiceFormValues(draft, locale),
    onSubmit: submitInvoice,
  });
  const draftSave = useAsyncAction(() =>
    form.runUnguarded(() => onSaveDraft(applyFormValues(draft, form.getValues()))),
  );
  useFullRevalidation(form);
  const creditedInvoice = findCreditedInvoice(draft, context.invoices);

  async function submitInvoice(invoice: Invoice): Promise<void> {
    await onSend(invoice);
    // The editor stays below the preview, with nothing left to discard.
    form.reset(form.getValues(), {keepValues: true});
  }

  const footer = (
    <>
      <ErrorMessage error={form.submitError ?? draftSave.error} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('invoices.editor.saveDraft')}
          onPress={draftSave.run}
        />
        <Button
          icon="send"
          label={t('invoices.editor.send')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </ButtonRow>
    </>
  );
  return (
    <FormProvider {...form}>
      <StackScreen
        title={t(`invoices.editor.titles.${draft.type}`)}
        layout="form"
        backIcon="x"
        submitCount={form.formState.submitCount}
        onBack={onBack}
        actions={<LivePayableAmount {...draftProps} />}
        footer={footer}>
        {creditedInvoice && (
          <Notice
            icon="corner-up-left"
            message={t('invoices.editor.corrects', {
              number: creditedInvoice.number,
              date: formatDate(creditedInvoice.date),
            })}
          />
        )}
        {draft.status === 'rejected' && <RejectionNotice invoice={draft} />}
        {isRegimeOutdated && (
          <Notice
            tone="warning"
            message={t('invoices.editor.regimeOutdated')}
            action={{label: t('invoices.editor.openTaxProfile'), onPress: onOpenTaxProfile}}
          />
        )}
        <ClientSection {...draftProps} clients={clients} />
        <LineSection {...draftProps} />
        <Column gap={12}>
          <SectionHeader title={t('invoices.editor.summary')} />
          <OptionSwitches {...draftProps} />
          <LiveTotalsCard {...draftProps} />
        </Column>
        <SectionHeader title={t('invoices.editor.details')} />
        <DateSection hasPaymentTerm={draft.type === 'invoice'} />
        <TextField
          control={form.control}
          name="note"
          label={t('invoices.editor.note')}
          maxLength={MAX_TEXT_LENGTH}
          multiline
        />
      </StackScreen>
    </FormProvider>
  );
}
