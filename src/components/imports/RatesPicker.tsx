import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {STANDARD_RATES, WITHHOLDING_RATES} from '../../../domain/imports/plan/grossUp';
import type {GrossUpRates, PlanItem} from '../../../domain/imports/plan/importPlan';
import {VAT_RATES} from '../../../domain/tax/vatRates';
import {useFormatters} from '../../hooks/useFormatters';
import {Button} from '../common/Button';
import {TermText} from '../common/TermText';
import {ChoiceChips} from '../form/ChoiceChips';
import {FieldFrame} from '../form/FieldFrame';

const FIELDS = [
  {name: 'vatRate', labelKey: 'imports.rates.vat', values: VAT_RATES},
  {name: 'withholdingRate', labelKey: 'imports.rates.withholding', values: WITHHOLDING_RATES},
] as const;

interface Props {
  credits: readonly PlanItem[];
  onApply: (rates: GrossUpRates) => void;
}

export function RatesPicker({credits, onApply}: Props) {
  const {t} = useTranslation();
  const {formatPercent} = useFormatters();
  const [rates, setRates] = useState(
    credits.find(item => item.kind === 'row')?.rates ?? STANDARD_RATES,
  );
  return (
    <>
      <TermText variant="detail" color="secondary">
        {t('imports.rates.message')}
      </TermText>
      {FIELDS.map(({name, labelKey, values}) => (
        <FieldFrame key={name} label={t(labelKey)}>
          <ChoiceChips
            label={t(labelKey)}
            options={values.map(value => ({
              value,
              label: value === 0 ? t('imports.rates.none') : formatPercent(value),
            }))}
            value={rates[name]}
            onChange={rate => setRates({...rates, [name]: rate})}
          />
        </FieldFrame>
      ))}
      <Button
        label={t('imports.rates.apply', {count: credits.length})}
        onPress={() => onApply(rates)}
      />
    </>
  );
}
