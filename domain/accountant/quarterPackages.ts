import {addMonths, getQuarter, getYear, type IsoDate} from '../dates/isoDate';
import {getRomeEpochMs} from '../dates/romeTime';
import {accountantRequestRecord, DOCUMENT_KINDS, type AccountantRequest} from './accountantRequest';
import {getPresetPeriod, getQuarterPeriod, type Period} from './period';
import {reviewRequest, type RequestReview, type ReviewSources} from './reviewRequest';
import type {TaxPractice} from './taxPractice';

/** An unsent package is offered for a year after its quarter ends. Oldest first. */
const MONTH_OFFSETS = [-12, -9, -6, -3];

/** A request that the app prepared. It is stored only once the user reviews or sends it. */
export interface QuarterPackage {
  request: AccountantRequest;
  review: RequestReview;
}

interface PackageInput {
  practice: TaxPractice | null;
  /** Includes deleted requests, so that a deleted package is not prepared again. */
  storedRequestIds: readonly string[];
  sources: ReviewSources;
  today: IsoDate;
  getTitle: (period: Period) => string;
}

/** Two phones derive the same id, so that a quarter has one request. */
function getPackageId({periodFrom}: Period): string {
  return `quarter-${getYear(periodFrom)}-${getQuarter(periodFrom)}`;
}

/** Returns the finished quarters that have documents and no request yet. */
export function listQuarterPackages(input: PackageInput): QuarterPackage[] {
  const {practice, storedRequestIds, sources, today, getTitle} = input;
  if (!practice?.isEnabled) {
    return [];
  }
  const firstPeriod = getPresetPeriod('lastQuarter', practice.enabledDate);
  return MONTH_OFFSETS.map(offset => getQuarterPeriod(addMonths(today, offset)))
    .filter(period => period.periodFrom >= firstPeriod.periodFrom)
    .filter(period => !storedRequestIds.includes(getPackageId(period)))
    .map(period =>
      accountantRequestRecord.schema.parse({
        ...period,
        id: getPackageId(period),
        userId: practice.userId,
        title: getTitle(period),
        recipientEmail: practice.email,
        neededKinds: DOCUMENT_KINDS,
        createdAt: new Date(getRomeEpochMs(today, 0)).toISOString(),
      }),
    )
    .map(request => ({request, review: reviewRequest(request, sources)}))
    .filter(({review}) => review.documentIds.length > 0);
}
