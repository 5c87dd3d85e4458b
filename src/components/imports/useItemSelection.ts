import {useCallback, useEffect, useState} from 'react';
import {BackHandler} from 'react-native';
import type {PlanItem} from '../../../domain/imports/plan/importPlan';

/** `selectedIds` is null outside selection mode. Android's back button ends the mode. */
export function useItemSelection() {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = selectedIds !== null;

  useEffect(() => {
    if (!isSelecting) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setSelectedIds(null);
      return true;
    });
    return () => subscription.remove();
  }, [isSelecting]);

  const toggleItem = useCallback((id: string) => {
    setSelectedIds(previousIds => {
      const ids = new Set(previousIds);
      if (!ids.delete(id)) {
        ids.add(id);
      }
      return ids;
    });
  }, []);

  return {
    selectedIds,
    toggleItem,
    selectItems: (items: readonly PlanItem[]) => setSelectedIds(new Set(items.map(({id}) => id))),
    endSelection: () => setSelectedIds(null),
  };
}
