import {FieldValue} from 'firebase-admin/firestore';
import type {ShareReference} from '../../../domain/accountant/contracts';
import {AppError} from '../../../domain/errors/AppError';
import {requirePremium} from '../core/requirePremium';
import {createAccessToken} from '../packages/accessToken';
import type {AccountantDependencies} from './AccountantDependencies';
import {findActiveLink, queryShares} from './shares';

const MAX_TOKEN_COUNT = 50;

/** Adds a token to an active share. It expires and is revoked together with the mailed one. */
export async function createShareLink(
  dependencies: AccountantDependencies,
  userId: string,
  reference: ShareReference,
): Promise<{url: string}> {
  await requirePremium(dependencies, userId);
  const {docs} = await queryShares(dependencies.firestore, userId)
    .where('shareId', '==', reference.shareId)
    .get();
  const share = docs.find(attempt => attempt.data().isMailed);
  if (!share || !(await findActiveLink(dependencies, userId, reference))) {
    throw new AppError('shareInactive', `shareId ${reference.shareId} is not active`);
  }
  if (share.data().tokenHashes.length >= MAX_TOKEN_COUNT) {
    throw new AppError('shareLinkLimitReached', `tokenHashes has ${MAX_TOKEN_COUNT} entries`);
  }
  const {token, tokenHash} = createAccessToken();
  await share.ref.update({tokenHashes: FieldValue.arrayUnion(tokenHash)});
  return {url: `${dependencies.shareBaseUrl}/${token}`};
}
