import type {AccountantRequest} from '../../../../domain/accountant/accountantRequest';
import {listMatchingDocuments, type DocumentSources} from '../../../../domain/accountant/documents';
import {AppError} from '../../../../domain/errors/AppError';
import {SINGLETON_ID} from '../../../../domain/records/defineRecord';
import {computeTaxPosition} from '../../../../domain/tax/computeTaxPosition';
import {loadTaxInput} from '../../core/loadTaxInput';
import {openCollection} from '../../core/records';
import {toSafeName} from '../../packages/filePaths';
import {createInlineFile, type PackageDependencies} from '../../packages/packageFile';
import {splitIntoParts} from '../../packages/zipParts';
import {buildDocumentGroups} from './buildDocumentGroups';
import {buildTaxSummary} from './buildTaxSummary';
import {renderSummaryPdf} from './renderSummaryPdf';
import type {ShareContent} from './ShareContent';

/** `sources` holds only the caller's records, so another user's id matches nothing. */
function selectDocuments(request: AccountantRequest, sources: DocumentSources, ids: string[]) {
  const selectedIds = new Set(ids);
  const documents = listMatchingDocuments(request, sources).filter(({id}) => selectedIds.has(id));
  if (documents.length < selectedIds.size) {
    throw new AppError(
      'shareDocumentMissing',
      `${selectedIds.size - documents.length} of documentIds do not match request ${request.id}`,
    );
  }
  return documents;
}

/** The address comes from Auth, because a client can write any address to its account record. */
async function loadSenderIdentity({auth, firestore}: PackageDependencies, userId: string) {
  const [{email = ''}, issuer] = await Promise.all([
    auth.getUser(userId),
    openCollection(firestore, userId, 'issuer').findRecord(SINGLETON_ID),
  ]);
  const fullName = issuer && `${issuer.firstName} ${issuer.lastName}`.trim();
  return {name: fullName || email, email};
}

export async function buildShareContent(
  dependencies: PackageDependencies,
  request: AccountantRequest,
  documentIds: string[],
): Promise<ShareContent> {
  const {userId, title, periodFrom, periodTo} = request;
  const [taxInput, invoices, identity] = await Promise.all([
    loadTaxInput(dependencies, userId),
    openCollection(dependencies.firestore, userId, 'invoices').listRecords(),
    loadSenderIdentity(dependencies, userId),
  ]);
  const sources = {invoices, transactions: taxInput.transactions, deadlines: taxInput.deadlines};
  const documents = selectDocuments(request, sources, documentIds);
  const position = computeTaxPosition(taxInput);
  const {groups, files} = await buildDocumentGroups(dependencies, {
    userId,
    documents,
    sources,
    taxContext: position.context,
  });

  const period = {periodFrom, periodTo};
  const sender = {...identity, partitaIva: taxInput.profile.partitaIva};
  const summary = buildTaxSummary(position, period);
  const summaryFile = createInlineFile('riepilogo.pdf', await renderSummaryPdf(sender, summary));
  const baseName = `${toSafeName(sender.name)}_${periodFrom}_${periodTo}`;
  const parts = splitIntoParts(baseName, [summaryFile, ...files]);
  return {title, period, sender, summary, summaryPath: summaryFile.path, groups, parts};
}
