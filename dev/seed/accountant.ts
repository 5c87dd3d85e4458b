import {DOCUMENT_KINDS} from '../../domain/accountant/accountantRequest';
import {listMatchingDocuments} from '../../domain/accountant/documents';
import {getQuarterPeriod} from '../../domain/accountant/period';
import {SHARE_LIFETIME_DAYS} from '../../domain/accountant/shareLink';
import {addDays, addMonths, getQuarter, getYear, type IsoDate} from '../../domain/dates/isoDate';
import type {SeededAccount} from './createAccount';

const RECIPIENT_EMAIL = 'studio@example.com';

function getTimestampAfter(date: IsoDate, dayCount: number): string {
  return `${addDays(date, dayCount)}T08:30:00.000Z`;
}

function buildQuarterRequest(date: IsoDate) {
  const period = getQuarterPeriod(date);
  return {
    ...period,
    id: `request-${period.periodFrom}`,
    title: `Documenti del ${getQuarter(date)}° trimestre ${getYear(date)}`,
    recipientEmail: RECIPIENT_EMAIL,
    neededKinds: [...DOCUMENT_KINDS],
    createdAt: getTimestampAfter(period.periodTo, 1),
  };
}

export async function loadDocumentSources({getCollection}: SeededAccount) {
  return {
    invoices: await getCollection('invoices').listRecords(),
    transactions: await getCollection('transactions').listRecords(),
    deadlines: await getCollection('deadlines').listRecords(),
  };
}

/**
 * Writes an open request for the last quarter, and a sent and a closed one for the two before it,
 * whose links have expired. Call it after the account's other records exist.
 */
export async function seedAccountantRequests(account: SeededAccount): Promise<void> {
  const {today, saveRecords} = account;
  const sources = await loadDocumentSources(account);

  function buildSentRequest(date: IsoDate) {
    const request = buildQuarterRequest(date);
    return {
      ...request,
      documentIds: listMatchingDocuments(request, sources).map(({id}) => id),
      shareId: `share-${request.periodFrom}`,
      shareRecipientEmail: RECIPIENT_EMAIL,
      shareSentAt: request.createdAt,
      shareOpenedAt: getTimestampAfter(request.periodTo, 2),
      shareExpiresAt: getTimestampAfter(request.periodTo, 1 + SHARE_LIFETIME_DAYS),
    };
  }

  const oldestRequest = buildSentRequest(addMonths(today, -9));
  await saveRecords('accountantRequests', [
    buildQuarterRequest(addMonths(today, -3)),
    buildSentRequest(addMonths(today, -6)),
    {...oldestRequest, closedAt: oldestRequest.shareExpiresAt},
  ]);
}
