import {SINGLETON_ID} from '../../../domain/records/defineRecord';
import {openCollection} from '../core/records';
import {hashAccessToken} from '../packages/accessToken';
import {findDownload, type DownloadRequest, type DownloadResponse} from '../packages/downloads';
import {readContent} from '../packages/storedContent';
import type {AccountantDependencies} from './AccountantDependencies';
import type {ShareContent} from './content/ShareContent';
import {renderErrorPage, type PageError} from './page/renderErrorPage';
import {renderSharePage} from './page/renderSharePage';
import {recordShareEvent} from './recordShareEvent';
import {findActiveLink, getShareCollection} from './shares';

const PAGE_HEADERS = {
  'Content-Type': 'text/html; charset=utf-8',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; base-uri 'none'; frame-ancestors 'none'",
};

const ERROR_STATUSES: Record<PageError, number> = {expired: 410, missingFile: 404, failure: 500};

export function buildErrorResponse(error: PageError): DownloadResponse {
  return {status: ERROR_STATUSES[error], headers: PAGE_HEADERS, body: renderErrorPage(error)};
}

async function findActiveShare(dependencies: AccountantDependencies, token: string) {
  const {firestore} = dependencies;
  const {docs} = await getShareCollection(firestore)
    .where('tokenHashes', 'array-contains', hashAccessToken(token))
    .get();
  const [snapshot] = docs;
  if (!snapshot) {
    return null;
  }
  const share = snapshot.data();
  const [link, user] = await Promise.all([
    findActiveLink(dependencies, share.userId, share),
    openCollection(firestore, share.userId, 'account').findRecord(SINGLETON_ID),
  ]);
  return link && user?.deletionRequestedAt === null ? {share, link, document: snapshot.ref} : null;
}

/** Answers every URL of a share. An unknown token looks the same as an expired one. */
export async function serveShare(
  dependencies: AccountantDependencies,
  {token, filePath}: DownloadRequest,
): Promise<DownloadResponse> {
  const activeShare = await findActiveShare(dependencies, token);
  if (!activeShare) {
    return buildErrorResponse('expired');
  }
  const {share, link, document} = activeShare;
  if (link.openedAt === null) {
    await recordShareEvent(dependencies, share.userId, share, 'shareOpenedAt');
  }

  const content = await readContent<ShareContent>(document);
  if (filePath === '') {
    const url = `${dependencies.shareBaseUrl}/${token}`;
    const body = renderSharePage(content, {url, expiresAt: link.endsAt});
    return {status: 200, headers: PAGE_HEADERS, body};
  }
  const download = await findDownload(dependencies, share.userId, content.parts, filePath);
  return download ?? buildErrorResponse('missingFile');
}
