import {compareText} from '../lists/ordering';
import type {AccountantRequest} from './accountantRequest';
import type {TaxPractice} from './taxPractice';

const REQUEST_STATUSES = ['open', 'sent', 'closed'] as const;

type RequestStatus = (typeof REQUEST_STATUSES)[number];

export function getRequestStatus({closedAt, shareId}: AccountantRequest): RequestStatus {
  if (closedAt !== null) {
    return 'closed';
  }
  return shareId === null ? 'open' : 'sent';
}

function sortNewestFirst(requests: readonly AccountantRequest[]): AccountantRequest[] {
  return [...requests].sort((left, right) => compareText(right.createdAt, left.createdAt));
}

/** Returns each status that has requests, followed by those requests, newest first. */
export function listRequestsByStatus(
  requests: readonly AccountantRequest[],
): (RequestStatus | AccountantRequest)[] {
  const sortedRequests = sortNewestFirst(requests);
  return REQUEST_STATUSES.flatMap(status => {
    const group = sortedRequests.filter(request => getRequestStatus(request) === status);
    return group.length > 0 ? [status, ...group] : [];
  });
}

export function suggestRecipient(
  requests: readonly AccountantRequest[],
  practice: TaxPractice | null,
): string {
  return practice?.isEnabled
    ? practice.email
    : (sortNewestFirst(requests)[0]?.recipientEmail ?? '');
}
