import {useEffect, useEffectEvent, useState} from 'react';
import {
  applyGuideEvent,
  getGuidePosition,
  INITIAL_GUIDE_STATE,
  type GuideEvent,
  type GuideState,
} from '../../../domain/guide/guideState';
import {showErrorToast} from '../../components/feedback/toasts';
import type {GuideEntry} from '../../components/guide/GuideButton';
import {useGuideRegistry} from '../../contexts/GuideContext';
import {useRepository} from '../../contexts/SessionContext';
import {useRecord, useSingleton} from '../../hooks/useRecords';

const GUIDE_ID = 'basics';

function useSavedProgress() {
  const savedState: GuideState = useRecord('guideProgress', GUIDE_ID) ?? INITIAL_GUIDE_STATE;
  const billingEnabled = useSingleton('account')?.billingEnabled ?? false;
  return {savedState, billingEnabled};
}

export function useGuideEntry(): GuideEntry {
  const {store} = useGuideRegistry();
  const {savedState, billingEnabled} = useSavedProgress();
  return {
    savedPosition: savedState.step > 0 ? getGuidePosition(savedState, billingEnabled) : null,
    onOpen: () => store.setState({isOpen: true}),
  };
}

/**
 * Resumes the saved progress on mount, and saves each change. The state is held in memory, so
 * that neither a failed save nor another device moves an open guide.
 */
export function useGuideProgress() {
  const repository = useRepository();
  const {savedState, billingEnabled} = useSavedProgress();

  function applyEvent(previousState: GuideState, event: GuideEvent) {
    const timestamp = new Date().toISOString();
    return applyGuideEvent(previousState, event, {billingEnabled, timestamp});
  }

  function saveState(nextState: GuideState) {
    repository
      .saveRecord('guideProgress', {...nextState, id: GUIDE_ID, guideId: GUIDE_ID})
      .catch(showErrorToast);
  }

  const [state, setState] = useState(() => applyEvent(savedState, {type: 'start'}));
  const saveStart = useEffectEvent(() => saveState(state));
  useEffect(() => saveStart(), []);

  function dispatchEvent(event: GuideEvent) {
    const nextState = applyEvent(state, event);
    if (nextState !== state) {
      setState(nextState);
      saveState(nextState);
    }
  }

  return {position: getGuidePosition(state, billingEnabled), dispatchEvent};
}
