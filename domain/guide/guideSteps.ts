/** The controls that the guide can point at. */
export type GuideTargetId =
  | 'addButton'
  | 'incomeChoice'
  | 'incomeType'
  | 'incomeAmount'
  | 'incomeSaveButton'
  | 'yearButton'
  | 'taxFigure'
  | 'taxTerms'
  | 'taxesTab'
  | 'setAsideSection'
  | 'logTransferButton'
  | 'transferType'
  | 'transferAmount'
  | 'transferSaveButton'
  | 'calendarSection'
  | 'deadlineListButton'
  | 'deadlineRow';

/** Each step is named after the user action that completes it. */
export type GuideStepId =
  'openForm' | 'saveIncome' | 'openBreakdown' | 'openTerm' | 'saveTransfer' | 'openDeadline';

export interface GuideStep {
  id: GuideStepId;
  /** The path to the action. The guide points at the last control of it that is on screen. */
  targetIds: readonly GuideTargetId[];
  requiresBilling?: true;
}

/** Saved progress is an index into this list, so a new step goes at the end. */
export const GUIDE_STEPS: readonly [GuideStep, ...GuideStep[]] = [
  {id: 'openForm', targetIds: ['addButton', 'incomeChoice']},
  {
    id: 'saveIncome',
    targetIds: ['addButton', 'incomeChoice', 'incomeType', 'incomeAmount', 'incomeSaveButton'],
  },
  {id: 'openBreakdown', targetIds: ['yearButton', 'taxFigure']},
  {id: 'openTerm', targetIds: ['yearButton', 'taxFigure', 'taxTerms']},
  {
    id: 'saveTransfer',
    requiresBilling: true,
    targetIds: [
      'taxesTab',
      'setAsideSection',
      'logTransferButton',
      'transferType',
      'transferAmount',
      'transferSaveButton',
    ],
  },
  {
    id: 'openDeadline',
    targetIds: ['taxesTab', 'calendarSection', 'deadlineListButton', 'deadlineRow'],
  },
];

/** Returns the element of `targets` that is furthest along the path of `step`. */
export function selectTarget<Target extends {id: GuideTargetId}>(
  step: GuideStep,
  targets: readonly Target[],
): Target | null {
  return step.targetIds.flatMap(id => targets.filter(target => target.id === id)).pop() ?? null;
}
