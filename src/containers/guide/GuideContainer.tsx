import {Portal} from '@gorhom/portal';
import {useEffect, useEffectEvent} from 'react';
import {BackHandler} from 'react-native';
import {GUIDE_STEPS, type GuideStepId} from '../../../domain/guide/guideSteps';
import {GuideCompletion} from '../../components/guide/GuideCompletion';
import {GuideOverlay} from '../../components/guide/GuideOverlay';
import {GUIDE_PORTAL_HOST, useGuideRegistry, useIsGuideOpen} from '../../contexts/GuideContext';
import {useGuideProgress} from './useGuideProgress';
import {useReturnToStep} from './useReturnToStep';

export function GuideContainer() {
  return useIsGuideOpen() && <OpenGuide />;
}

function OpenGuide() {
  const {store, actionListeners} = useGuideRegistry();
  const {position, dispatchEvent} = useGuideProgress();
  const returnToStep = useReturnToStep();

  function exitGuide() {
    dispatchEvent({type: 'exit'});
    store.setState({isOpen: false});
  }

  function restartGuide() {
    dispatchEvent({type: 'start'});
    returnToStep(GUIDE_STEPS[0]);
  }

  const handleAction = useEffectEvent((stepId: GuideStepId) =>
    dispatchEvent({type: 'action', stepId}),
  );
  useEffect(() => {
    const listener = (stepId: GuideStepId) => handleAction(stepId);
    actionListeners.add(listener);
    return () => {
      actionListeners.delete(listener);
    };
  }, [actionListeners]);

  const handleBackPress = useEffectEvent(() => {
    exitGuide();
    return true;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <Portal hostName={GUIDE_PORTAL_HOST}>
      {position ? (
        <GuideOverlay
          key="step"
          position={position}
          onSkip={() => dispatchEvent({type: 'skip'})}
          onExit={exitGuide}
          onReturnToStep={() => returnToStep(position.step)}
        />
      ) : (
        <GuideCompletion key="completion" onRestart={restartGuide} onExit={exitGuide} />
      )}
    </Portal>
  );
}
