import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {BOLLO_CENTS, RIVALSA_RATE} from '../../../../domain/invoices/calculateTotals';
import type {InvoiceFormValues} from '../../../../domain/invoices/invoiceForm';
import {getInvoiceOptions, getInvoiceTotals} from '../../../../domain/invoices/invoiceTerms';
import {DEFAULT_WITHHOLDING_TYPE, WITHHOLDING_TYPES} from '../../../../domain/invoices/withholding';
import {useFormatters} from '../../../hooks/useFormatters';
import {ListCard} from '../../common/Card';
import {ErrorMessage} from '../../feedback/ErrorMessage';
import {SelectField} from '../../form/SelectField';
import {SwitchField, SwitchRow} from '../../form/SwitchRow';
import {useField} from '../../form/useField';
import {useEditedInvoice, type DraftProps} from './useEditedInvoice';

/** The options that the regime, the client and the amount allow. */
export function OptionSwitches(props: DraftProps) {
  const {t} = useTranslation();
  const {formatPercent, formatWholeEuros} = useFormatters();
  const {control} = useFormContext<InvoiceFormValues>();
  const {canAddRivalsa, canWithhold, canRechargeBollo} = useEditedInvoice(props, getInvoiceOptions);
  const hasBolloSwitch = useEditedInvoice(props, getInvoiceTotals).hasBollo && canRechargeBollo;
  const [clientType, withholdingRate, isHealthService] = useWatch({
    control,
    name: ['client.type', 'withholdingRate', 'isHealthService'],
  });
  const isPerson = clientType === 'person';
  const withholding = useField({control, name: 'withholdingRate'});
  const healthService = useField({control, name: 'isHealthService'});

  if (!canAddRivalsa && !canWithhold && !hasBolloSwitch && !isPerson) {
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
              rate: formatPercent(withholdingRate || DEFAULT_WITHHOLDING_TYPE.rate),
            })}
            hint={t('invoices.editor.withholdingHint')}
            value={Boolean(withholdingRate)}
            onChange={isOn => withholding.onChange(isOn ? DEFAULT_WITHHOLDING_TYPE.rate : null)}
          />
        )}
        {hasBolloSwitch && (
          <SwitchField
            control={control}
            name="isBolloRecharged"
            label={t(`invoices.editor.bollo.${props.draft.type}`)}
            hint={t('invoices.editor.bolloHint', {
              amount: formatWholeEuros(BOLLO_CENTS),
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
      {canWithhold && Boolean(withholdingRate) && (
        <SelectField
          control={control}
          name="withholdingRate"
          label={t('invoices.editor.withholdingType')}
          options={WITHHOLDING_TYPES.map(({id, rate}) => ({
            value: rate,
            label: `${t(`invoices.editor.withholdingTypes.${id}.label`)} · ${formatPercent(rate)}`,
            description: t(`invoices.editor.withholdingTypes.${id}.hint`),
          }))}
        />
      )}
    </>
  );
}
