import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {MAX_TEXT_LENGTH} from '../../../../domain/invoices/invoice';
import type {InvoiceFormValues} from '../../../../domain/invoices/invoiceForm';
import {VAT_RATES} from '../../../../domain/tax/vatRates';
import {useFormatters} from '../../../hooks/useFormatters';
import {AppText} from '../../common/AppText';
import {Card} from '../../common/Card';
import {IconButton} from '../../common/IconButton';
import {Row} from '../../common/Stack';
import {SelectField} from '../../form/SelectField';
import {TextFieldSequence} from '../TextFieldSequence';

interface Props {
  index: number;
  canChargeVat: boolean;
  /** Absent for the only line. */
  onRemove?: () => void;
}

export function LineCard({index, canChargeVat, onRemove}: Props) {
  const {t} = useTranslation();
  const {formatPercent} = useFormatters();
  const {control} = useFormContext<InvoiceFormValues>();
  const number = index + 1;
  return (
    <Card gap={14}>
      {onRemove && (
        <Row justify="space-between">
          <AppText variant="label" color="secondary">
            {t('invoices.editor.line', {number})}
          </AppText>
          <IconButton
            variant="accent"
            icon="trash-2"
            label={t('invoices.editor.removeLine', {number})}
            onPress={onRemove}
          />
        </Row>
      )}
      <TextFieldSequence<InvoiceFormValues>
        fields={[
          {
            name: `lines.${index}.description`,
            label: t('invoices.editor.description'),
            maxLength: MAX_TEXT_LENGTH,
            multiline: true,
          },
          {
            name: `lines.${index}.qty`,
            label: t('invoices.editor.quantity'),
            inputMode: 'decimal',
            selectTextOnFocus: true,
            width: 'third',
          },
          {
            name: `lines.${index}.unitCents`,
            label: t('invoices.editor.price'),
            kind: 'amount',
            width: 'twoThirds',
          },
        ]}
      />
      {canChargeVat && (
        <SelectField
          control={control}
          name={`lines.${index}.vatRate`}
          label={t('invoices.editor.vatRate')}
          options={VAT_RATES.map(rate => ({
            value: rate,
            label: rate === 0 ? t('invoices.editor.exempt') : formatPercent(rate),
          }))}
        />
      )}
    </Card>
  );
}
