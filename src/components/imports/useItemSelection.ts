import {useCallback, useState} from 'react';
import type {PlanItem} from '../../../domain/imports/plan/importPlan';
import {useBackPress} from '../../hooks/useBackPress';

/** `selectedIds` is null outside selection mode. Android's back button ends the mode. */
export function useItemSelection() {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const endSelection = () => setSelectedIds(null);
  useBackPress(endSelection, selectedIds !== null);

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
    endSelection,
  };
}
