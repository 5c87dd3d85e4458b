import {Timestamp, type CollectionReference, type Firestore} from 'firebase-admin/firestore';
import {getRomeDate, HOUR_MS} from '../../../../domain/dates/romeTime';
import {AppError} from '../../../../domain/errors/AppError';
import {SINGLETON_ID} from '../../../../domain/records/defineRecord';
import type {CoreDependencies} from '../../core/dependencies';
import {openCollection} from '../../core/records';
import {createAccessToken, hashAccessToken} from '../../packages/accessToken';
import {findDownload, type DownloadRequest, type DownloadResponse} from '../../packages/downloads';
import type {PackageDependencies} from '../../packages/packageFile';
import {readContent, writeContent} from '../../packages/storedContent';
import {splitIntoParts, type ZipPart} from '../../packages/zipParts';
import {deleteDocuments} from '../deleteDocuments';
import {collectExportFiles} from './collectExportFiles';

const EXPORT_LIFETIME_MS = 3 * HOUR_MS;

export interface ExportDependencies extends PackageDependencies {
  /** The public URL of the `serveExport` function. */
  exportBaseUrl: string;
}

interface StoredExport {
  userId: string;
  tokenHash: string;
  createdAt: string;
  invoiceCount: number;
  expiresAt: Timestamp;
}

export function getExportCollection(firestore: Firestore) {
  return firestore.collection('exports') as CollectionReference<StoredExport, StoredExport>;
}

/** Replaces the user's earlier export, and returns the URL of each ZIP part. */
export async function createExport(dependencies: ExportDependencies, userId: string) {
  const {firestore, exportBaseUrl} = dependencies;
  const nowMs = dependencies.getNowMs();
  const {files, invoiceCount, missingFileCount} = await collectExportFiles(dependencies, userId);
  const parts = splitIntoParts(`Daparte-${getRomeDate(nowMs)}`, files);
  const {token, tokenHash} = createAccessToken();

  await deleteDocuments(getExportCollection(firestore).where('userId', '==', userId));
  const document = await getExportCollection(firestore).add({
    userId,
    tokenHash,
    createdAt: new Date(nowMs).toISOString(),
    invoiceCount,
    expiresAt: Timestamp.fromMillis(nowMs + EXPORT_LIFETIME_MS),
  });
  await writeContent(document, parts);
  return {
    missingFileCount,
    parts: parts.map(({fileName, byteCount}) => ({
      fileName,
      byteCount,
      url: `${exportBaseUrl}/${token}/${fileName}`,
    })),
  };
}

export async function serveExport(
  dependencies: ExportDependencies,
  {token, filePath}: DownloadRequest,
): Promise<DownloadResponse> {
  const {docs} = await getExportCollection(dependencies.firestore)
    .where('tokenHash', '==', hashAccessToken(token))
    .get();
  const snapshot = docs.find(match => dependencies.getNowMs() < match.data().expiresAt.toMillis());
  if (!snapshot) {
    return {status: 410};
  }
  const parts = await readContent<ZipPart[]>(snapshot.ref);
  const download = await findDownload(dependencies, snapshot.data().userId, parts, filePath);
  return download ?? {status: 404};
}

export async function confirmExport({firestore}: CoreDependencies, userId: string): Promise<null> {
  const [snapshot] = (await getExportCollection(firestore).where('userId', '==', userId).get())
    .docs;
  if (!snapshot) {
    throw new AppError('exportExpired', `user ${userId} has no stored export`);
  }
  const {createdAt, invoiceCount} = snapshot.data();
  const account = openCollection(firestore, userId, 'account');
  await account.updateRecord(SINGLETON_ID, {lastExport: {createdAt, invoiceCount}});
  return null;
}
