import {createContext, useCallback, type RefObject} from 'react';
import type {ScrollView, View} from 'react-native';
import {createStore, useStore} from 'zustand';
import type {GuideStepId, GuideTargetId} from '../../domain/guide/guideSteps';
import {useRequiredContext} from './useRequiredContext';

type GetScrollView = () => ScrollView | null;

export interface MountedTarget {
  id: GuideTargetId;
  view: RefObject<View | null>;
  /** Null for a target on a screen. */
  sheetId: string | null;
  isScreenFocused: () => boolean;
  getScrollView: GetScrollView;
}

/** The collections are mutable and never cause a render: only an open guide reads them. */
export function createGuideRegistry() {
  return {
    store: createStore(() => ({isOpen: false, dockHeight: 0})),
    targets: new Set<MountedTarget>(),
    /** The close function of each open sheet by its id, topmost last. */
    openSheets: new Map<string, () => void>(),
    actionListeners: new Set<(stepId: GuideStepId) => void>(),
  };
}

export type GuideRegistry = ReturnType<typeof createGuideRegistry>;

/** The portal host above every sheet. */
export const GUIDE_PORTAL_HOST = 'guide';

export const GuideContext = createContext<GuideRegistry | null>(null);

/** The id of the enclosing sheet. */
export const SheetIdContext = createContext<string | null>(null);

/** Gives a guide target its enclosing scroll view. */
export const ScrollViewContext = createContext<GetScrollView>(() => null);

export function useGuideRegistry(): GuideRegistry {
  return useRequiredContext(GuideContext, 'GuideContext');
}

export function useIsGuideOpen(): boolean {
  return useStore(useGuideRegistry().store, state => state.isOpen);
}

/** True while the guide shows its card instead of its dock. */
export function useIsGuideFloating(): boolean {
  return useStore(useGuideRegistry().store, state => state.isOpen && state.dockHeight === 0);
}

/** Returns a stable function that tells the guide, if it is open, what the user has just done. */
export function useReportGuideAction() {
  const {actionListeners} = useGuideRegistry();
  return useCallback(
    (stepId: GuideStepId) => actionListeners.forEach(listener => listener(stepId)),
    [actionListeners],
  );
}
