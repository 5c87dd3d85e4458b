import type {GuideTargetId} from '../../../domain/guide/guideSteps';

interface TargetStyle {
  /** The space between the control and the ring. */
  paddingX: number;
  paddingY: number;
  radius: number;
  /** True where the user types or reads around the control, which a card would cover. */
  isDocked?: true;
  /** True on the gradient header, against which a coloured ring is not visible. */
  isOnHeader?: true;
}

const BUTTON = {paddingX: 4, paddingY: 4, radius: 16};
const SEGMENT = {paddingX: 2, paddingY: 2, radius: 10};
const TEXT = {paddingX: 7, paddingY: 4, radius: 12};
const ROW = {paddingX: 12, paddingY: -2, radius: 12};

export const TARGET_STYLES: Record<GuideTargetId, TargetStyle> = {
  addButton: {...BUTTON, radius: 26, isOnHeader: true},
  incomeChoice: ROW,
  incomeType: {...SEGMENT, isDocked: true},
  incomeAmount: {...TEXT, isDocked: true},
  incomeSaveButton: {...BUTTON, isDocked: true},
  yearButton: {...TEXT, isOnHeader: true},
  taxFigure: {...TEXT, isOnHeader: true},
  taxTerms: {paddingX: 7, paddingY: 2, radius: 7, isDocked: true},
  taxesTab: {paddingX: -5, paddingY: -5, radius: 14},
  setAsideSection: {...SEGMENT, isOnHeader: true},
  logTransferButton: BUTTON,
  transferType: {...SEGMENT, isDocked: true},
  transferAmount: {...TEXT, isDocked: true},
  transferSaveButton: {...BUTTON, isDocked: true},
  calendarSection: {...SEGMENT, isOnHeader: true},
  deadlineListButton: {paddingX: 12, paddingY: 12, radius: 22},
  deadlineRow: ROW,
};
