import {useNavigation, type NavigatorScreenParams} from '@react-navigation/native';
import {Keyboard} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import type {GuideStep, GuideStepId} from '../../../domain/guide/guideSteps';
import {scrollToTarget} from '../../components/guide/measureTarget';
import {findActiveTarget} from '../../components/guide/trackTarget';
import {useGuideRegistry} from '../../contexts/GuideContext';
import type {TabParams} from '../../navigation/types';

function getStepTab(stepId: GuideStepId): NavigatorScreenParams<TabParams> {
  switch (stepId) {
    case 'saveTransfer':
      return {screen: 'Taxes', params: {section: 'setAside'}};
    case 'openDeadline':
      return {screen: 'Taxes', params: {section: 'calendar'}};
    default:
      return {screen: 'Home'};
  }
}

/** Returns a function that brings back a step's control. A form with edits asks before it closes. */
export function useReturnToStep() {
  const navigation = useNavigation();
  const registry = useGuideRegistry();
  const isMotionReduced = useReducedMotion();

  return function returnToStep(step: GuideStep) {
    const target = findActiveTarget(registry, step);
    if (target) {
      void scrollToTarget(target, !isMotionReduced);
      return;
    }
    Keyboard.dismiss();
    registry.openSheets.forEach(closeSheet => closeSheet());
    navigation.navigate('Tabs', getStepTab(step.id), {pop: true});
  };
}
