import {useFieldArray, useFormContext, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {createBlankLine} from '../../../../domain/invoices/drafts';
import {MAX_LINE_COUNT} from '../../../../domain/invoices/invoice';
import type {InvoiceFormValues} from '../../../../domain/invoices/invoiceForm';
import {getInvoiceOptions} from '../../../../domain/invoices/invoiceTerms';
import {formatLineInput, type LineInput} from '../../../../domain/invoices/lineInput';
import {useFormatters} from '../../../hooks/useFormatters';
import {Button} from '../../common/Button';
import {SectionHeader} from '../../common/SectionHeader';
import {Column, Row} from '../../common/Stack';
import {LineCard} from './LineCard';
import {useEditedInvoice, type DraftProps} from './useEditedInvoice';

export function LineSection(props: DraftProps) {
  const {t} = useTranslation();
  const {locale} = useFormatters();
  const {control, getValues} = useFormContext<InvoiceFormValues>();
  const {errors} = useFormState({control});
  const {fields, append, remove} = useFieldArray({control, name: 'lines'});
  const {canChargeVat} = useEditedInvoice(props, getInvoiceOptions);

  function addLine(values?: Partial<LineInput>) {
    const vatRate = getValues(`lines.${fields.length - 1}.vatRate`);
    append(
      {...formatLineInput(createBlankLine(), locale), vatRate, ...values},
      {focusName: `lines.${fields.length}.${values ? 'unitCents' : 'description'}`},
    );
  }

  // The decimal keypad has no minus key, so a discount starts with its sign.
  const addDiscount = () => addLine({description: t('invoices.editor.discount'), unitCents: '-'});

  return (
    <Column gap={12}>
      <SectionHeader title={t('invoices.editor.lines')} />
      {fields.map(({id}, index) => (
        <LineCard
          key={id}
          index={index}
          // The copy of an imported invoice can hold an unsupported rate, whatever the regime.
          canChargeVat={canChargeVat || errors.lines?.[index]?.vatRate !== undefined}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {fields.length < MAX_LINE_COUNT && (
        <Row gap={20} wrap>
          <Button
            variant="link"
            icon="plus"
            label={t('invoices.editor.addLine')}
            onPress={addLine}
          />
          <Button
            variant="link"
            icon="tag"
            label={t('invoices.editor.addDiscount')}
            onPress={addDiscount}
          />
        </Row>
      )}
    </Column>
  );
}
