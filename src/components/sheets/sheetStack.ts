import {useEffect, useEffectEvent, useId} from 'react';
import {create} from 'zustand';
import {useGuideRegistry} from '../../contexts/GuideContext';

const useTopSheetStore = create<{sheetId: string | null}>(() => ({sheetId: null}));

/** Returns null while no sheet is open. */
export function useTopSheetId(): string | null {
  return useTopSheetStore(state => state.sheetId);
}

/** Lists an open sheet, so that the guide and screen readers skip what it covers. Returns its id. */
export function useSheetRegistration(isOpen: boolean, onClose: () => void): string {
  const sheetId = useId();
  const {openSheets} = useGuideRegistry();
  const closeSheet = useEffectEvent(onClose);
  useEffect(() => {
    function updateTopSheet() {
      useTopSheetStore.setState({sheetId: [...openSheets.keys()].pop() ?? null});
    }
    if (isOpen) {
      openSheets.set(sheetId, () => closeSheet());
      updateTopSheet();
      return () => {
        openSheets.delete(sheetId);
        updateTopSheet();
      };
    }
  }, [isOpen, openSheets, sheetId]);
  return sheetId;
}
