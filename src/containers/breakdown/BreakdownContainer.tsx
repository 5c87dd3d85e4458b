import {useIsFocused, useNavigation} from '@react-navigation/native';
import type {StackNavigationProp} from '@react-navigation/stack';
import {useEffect, useEffectEvent, useRef} from 'react';
import type {Calculation, Step} from '../../../domain/tax/calculation/calculation';
import type {YearRules} from '../../../domain/tax/estimate/yearRules';
import {BreakdownSheet} from '../../components/breakdown/BreakdownSheet';
import {useReportGuideAction} from '../../contexts/GuideContext';
import {useTaxPosition} from '../../hooks/useTaxPosition';
import type {RootParams} from '../../navigation/types';

interface Props {
  /** Null closes the sheet. */
  calculation: Calculation | null;
  /** The rules of a simulated year, whose regime can differ from the real one. */
  simulatedRules?: YearRules;
  /** The deadline behind the sheet. A step that points to it closes the sheet. */
  entryId?: string;
  onClose: () => void;
}

/** The sheet hides while a screen that it opened is on top, and reappears on the way back. */
export function BreakdownContainer({calculation, simulatedRules, entryId, onClose}: Props) {
  const navigation = useNavigation<StackNavigationProp<RootParams>>();
  const isFocused = useIsFocused();
  const position = useTaxPosition();
  const {estimates} = position.schedule;

  const reportGuideAction = useReportGuideAction();
  useEffect(() => {
    if (calculation?.label === 'taxAndInps' || calculation?.label === 'accruedTaxAndInps') {
      reportGuideAction('openBreakdown');
    }
  }, [calculation, reportGuideAction]);

  // An edit on another screen makes `calculation` stale. A hidden tab gets it as it regains focus.
  const wasFocused = useRef(isFocused);
  const closeIfHidden = useEffectEvent(() => {
    if (calculation && !wasFocused.current) {
      onClose();
    }
  });
  useEffect(() => closeIfHidden(), [position]);
  useEffect(() => {
    wasFocused.current = isFocused;
  }, [isFocused]);

  function openScreen(step: Step) {
    switch (step.source?.kind) {
      case 'deadline':
        return step.source.entryId === entryId
          ? onClose()
          : navigation.push('Deadline', {entryId: step.source.entryId});
      case 'openingFigures':
        return navigation.push('OpeningFigures');
      case 'setAsideHistory':
        return navigation.push('SetAsideHistory');
      default:
        return navigation.push('StepRecords', {step});
    }
  }

  return (
    <BreakdownSheet
      calculation={calculation}
      isHidden={!isFocused}
      isSimulated={simulatedRules !== undefined}
      yearRules={simulatedRules ? [simulatedRules, ...estimates] : estimates}
      onOpenScreen={openScreen}
      onClose={onClose}
    />
  );
}
