import type {GuideTargetId} from '../../../domain/guide/guideSteps';

interface TargetStyle {
  /** The space between the control and the ring. */
  padding: number;
  radius: number;
  /** True where the user types or reads around the control, which a card would cover. */
  isDocked?: true;
}

const BUTTON = {padding: 4, radius: 16};
const ICON_BUTTON = {padding: 4, radius: 26};
const SEGMENT = {padding: 2, radius: 10};
const TEXT = {padding: 6, radius: 12};

export const TARGET_STYLES: Record<GuideTargetId, TargetStyle> = {
  addButton: ICON_BUTTON,
  incomeChoice: TEXT,
  incomeType: {...SEGMENT, isDocked: true},
  incomeAmount: {...TEXT, isDocked: true},
  incomeSaveButton: {...BUTTON, isDocked: true},
  yearButton: TEXT,
  taxFigure: TEXT,
  taxTerms: {padding: 3, radius: 6, isDocked: true},
  taxesTab: {padding: -3, radius: 14},
  setAsideSection: SEGMENT,
  logTransferButton: BUTTON,
  transferType: {...SEGMENT, isDocked: true},
  transferAmount: {...TEXT, isDocked: true},
  transferSaveButton: {...BUTTON, isDocked: true},
  calendarSection: SEGMENT,
  deadlineListButton: {padding: 12, radius: 22},
  deadlineRow: TEXT,
};
