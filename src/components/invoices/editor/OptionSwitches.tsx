import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {BOLLO_CENTS, RIVALSA_RATE} from '../../../../domain/invoices/calculateTotals';
import type {InvoiceFormValues} from '../../../../domain/invoices/invoiceForm';
import {
  getInvoiceOptions,
  getInvoiceTotals,
  STANDARD_WITHHOLDING_RATE,
} from '../../../../domain/invoices/invoiceTerms';
import {useFormatters} from '../../../hooks/useFormatters';
import {ListCard} from '../../common/Card';
import {ErrorMessage} from '../../feedback/ErrorMessage';
import {SwitchField, SwitchRow} from '../../form/SwitchRow';
import {useField} from '../../form/useField';
import {useEditedInvoice, type DraftProps} from './useEditedInvoice';

/** The options that the regime, the client and the amount allow. */
export function OptionSwitches(props: DraftProps) {
  const {t} = useTranslation();
  const {formatAmount, formatPercent} = useFormatters();
  const {control} = useFormContext<InvoiceFormValues>();
  const {canAddRivalsa, canWithhold} = useEditedInvoice(props, getInvoiceOptions);
  const {hasBollo} = useEditedInvoice(props, getInvoiceTotals);
  const [clientType, withholdingRate, isHealthService] = useWatch({
    control,
    name: ['client.type', 'withholdingRate', 'isHealthService'],
  });
  const isPerson = clientType === 'person';
  const withholding = useField({control, name: 'withholdingRate'});
  const healthService = useField({control, name: 'isHealthService'});

  if (!canAddRivalsa && !canWithhold && !hasBollo && !isPerson) {
    return null;
  }
  return (
    <>
      <ListCard>
        {canAddRivalsa && (
          <SwitchField
            control={control}
            name="hasRivalsa"
            label={t('invoices.editor.rivalsa', {rate: formatPercent(RIVALSA_RATE)})}
            hint={t('invoices.editor.rivalsaHint')}
          />
        )}
        {canWithhold && (
          <SwitchRow
            label={t('invoices.editor.withholding', {
              rate: formatPercent(withholdingRate || STANDARD_WITHHOLDING_RATE),
            })}
            hint={t('invoices.editor.withholdingHint')}
            value={Boolean(withholdingRate)}
            onChange={isOn => withholding.onChange(isOn ? STANDARD_WITHHOLDING_RATE : null)}
          />
        )}
        {hasBollo && (
          <SwitchField
            control={control}
            name="isBolloRecharged"
            label={t(`invoices.editor.bollo.${props.draft.type}`)}
            hint={t('invoices.editor.bolloHint', {
              amount: formatAmount(BOLLO_CENTS, {precision: 'euro'}),
            })}
          />
        )}
        {isPerson && (
          <SwitchRow
            label={t('invoices.editor.isHealthService')}
            value={isHealthService ?? props.context.issuer?.isHealthProvider ?? false}
            onChange={healthService.onChange}
          />
        )}
      </ListCard>
      <ErrorMessage error={healthService.error} />
    </>
  );
}
