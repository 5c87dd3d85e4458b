import type {CollectionReference, Firestore, Timestamp} from 'firebase-admin/firestore';
import type {ShareReference} from '../../../domain/accountant/contracts';
import {getShareLink, type ShareLink} from '../../../domain/accountant/shareLink';
import type {IsoDate} from '../../../domain/dates/isoDate';
import type {CoreDependencies} from '../core/dependencies';
import {openCollection} from '../core/records';

/** The server's side of a share. Its request record says whether the link still opens. */
export interface Share extends ShareReference {
  userId: string;
  /** The mailed link's hash, then one for each copied link. */
  tokenHashes: string[];
  createdAtMs: number;
  /** In Rome time, for the daily limit. */
  createdDate: IsoDate;
  isMailed: boolean;
  expiresAt: Timestamp;
}

/** One collection serves all users, because a link carries only a token. */
export function getShareCollection(firestore: Firestore) {
  return firestore.collection('shares') as CollectionReference<Share, Share>;
}

export function queryShares(firestore: Firestore, userId: string) {
  return getShareCollection(firestore).where('userId', '==', userId);
}

/** Returns null once the share has expired, or was revoked, renewed or deleted with its request. */
export async function findActiveLink(
  {firestore, getNowMs}: CoreDependencies,
  userId: string,
  {requestId, shareId}: ShareReference,
): Promise<ShareLink | null> {
  const requests = openCollection(firestore, userId, 'accountantRequests');
  const request = await requests.findRecord(requestId);
  const link = request && getShareLink(request, getNowMs());
  return link?.isActive && link.shareId === shareId ? link : null;
}
