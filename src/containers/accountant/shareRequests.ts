import type {AccountantRequest} from '../../../domain/accountant/accountantRequest';
import {createShareContract, revokeShareContract} from '../../../domain/accountant/contracts';
import {assertShareable} from '../../../domain/accountant/documents';
import type {OutboxEntry, OutboxRequest} from '../../services/sync/outbox';
import {buildCall, buildWrite} from '../../services/sync/outboxRequests';
import {createId} from '../../utils/createId';

function getReference({id}: AccountantRequest) {
  return {collection: 'accountantRequests', id} as const;
}

/** Saves `request` and mails its link once the queued receipt photos have reached the server. */
export function buildShareRequests(
  request: AccountantRequest,
  documentIds: string[],
  outbox: readonly OutboxEntry[],
): OutboxRequest[] {
  assertShareable(documentIds.length);
  const dependencies = outbox
    .filter(({kind, refusal}) => kind === 'upload' && refusal === null)
    .map(({record}) => record);
  return [
    buildWrite('accountantRequests', {...request, closedAt: null}),
    buildCall(
      createShareContract,
      {requestId: request.id, shareId: createId(), documentIds},
      {record: getReference(request), dependencies},
    ),
  ];
}

/** Empty for a request that has no link to revoke. */
export function buildRevokeRequests(request: AccountantRequest): OutboxRequest[] {
  const {id: requestId, shareId, shareRevokedAt} = request;
  return shareId !== null && shareRevokedAt === null
    ? [buildCall(revokeShareContract, {requestId, shareId}, {record: getReference(request)})]
    : [];
}
