import type {PlanItem} from '../../../domain/imports/plan/importPlan';
import type {ImportPreview} from '../../../domain/imports/plan/previewImport';
import type {ItemField} from '../../../domain/imports/plan/reviewList';

/** An import under the user's current choices. */
export interface ImportReview {
  items: readonly PlanItem[];
  /** Follows `items` one render later, so that a tap never waits for it. */
  preview: ImportPreview;
  setItems: (items: PlanItem[]) => void;
}

/** The open sheet, and the items that it changes. */
export interface EditRequest {
  sheet: ItemField | 'details' | 'fields' | 'calendar';
  ids: ReadonlySet<string>;
}
