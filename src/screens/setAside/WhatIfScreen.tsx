import {zodResolver} from '@hookform/resolvers/zod';
import {useDeferredValue, useMemo} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Calculation} from '../../../domain/tax/calculation/calculation';
import type {TaxPosition} from '../../../domain/tax/computeTaxPosition';
import type {YearRules} from '../../../domain/tax/estimate/yearRules';
import {
  listRevenuePresets,
  projectYearRevenue,
  simulateYear,
  simulationFormSchema,
} from '../../../domain/tax/simulateYear';
import {AppText} from '../../components/common/AppText';
import {ChoiceChips} from '../../components/form/ChoiceChips';
import {HeroAmountField} from '../../components/form/HeroAmountField';
import {StackScreen} from '../../components/layout/StackScreen';
import {SimulationResult} from '../../components/setAside/SimulationResult';
import {useFormatters} from '../../hooks/useFormatters';

interface Props {
  position: TaxPosition;
  onShowBreakdown: (calculation: Calculation, simulatedRules: YearRules) => void;
  onBack: () => void;
}

export function WhatIfScreen({position, onShowBreakdown, onBack}: Props) {
  const {t} = useTranslation();
  const {formatAmountInput} = useFormatters();
  const {control, setValue} = useForm({
    resolver: zodResolver(simulationFormSchema),
    mode: 'onChange',
    defaultValues: {revenueCents: formatAmountInput(projectYearRevenue(position) || null)},
  });
  const revenueText = useDeferredValue(useWatch({control, name: 'revenueCents'}));
  const simulation = useMemo(() => {
    const {data} = simulationFormSchema.safeParse({revenueCents: revenueText});
    return data && simulateYear(position, data.revenueCents ?? 0);
  }, [position, revenueText]);
  const presets = listRevenuePresets(position).map(({name, revenueCents}) => ({
    value: formatAmountInput(revenueCents),
    label: t(`setAside.whatIf.${name}`),
  }));

  return (
    <StackScreen title={t('setAside.whatIf.title')} onBack={onBack}>
      <HeroAmountField
        control={control}
        name="revenueCents"
        label={t('setAside.whatIf.amount', {year: position.currentYear.year})}
        hint={t('setAside.whatIf.amountHint')}
      />
      <ChoiceChips
        justify="center"
        label={t('setAside.whatIf.presets')}
        options={presets}
        value={revenueText}
        onChange={text => setValue('revenueCents', text, {shouldValidate: true})}
      />
      {simulation && (
        <SimulationResult
          simulation={simulation}
          onShowBreakdown={calculation => onShowBreakdown(calculation, simulation.estimate)}
        />
      )}
      <AppText variant="caption" color="secondary" align="center">
        {t('setAside.whatIf.assumptions')}
      </AppText>
    </StackScreen>
  );
}
