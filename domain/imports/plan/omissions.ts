import {groupBy} from '../../lists/groupBy';
import type {FailedFile, ImportPlan, SkippedItem, SkipReason} from './importPlan';

export type Omissions = Pick<ImportPlan, 'failedFiles' | 'skippedItems'>;

export type OmissionEntry =
  | {kind: 'heading'; reason: SkipReason | 'failedFile'; count: number}
  | {kind: 'failedFile'; file: FailedFile}
  | {kind: 'skippedItem'; item: SkippedItem};

/** Failed files come first, then the rarest reasons, so that a long group hides nothing. */
export function listOmissionEntries({failedFiles, skippedItems}: Omissions): OmissionEntry[] {
  const groups = [...groupBy(skippedItems, item => item.reason).values()].sort(
    (left, right) => left.length - right.length,
  );
  const entries: OmissionEntry[] = [];
  if (failedFiles.length > 0) {
    entries.push({kind: 'heading', reason: 'failedFile', count: failedFiles.length});
    failedFiles.forEach(file => entries.push({kind: 'failedFile', file}));
  }
  for (const group of groups) {
    group.forEach((item, index) => {
      if (index === 0) {
        entries.push({kind: 'heading', reason: item.reason, count: group.length});
      }
      entries.push({kind: 'skippedItem', item});
    });
  }
  return entries;
}
