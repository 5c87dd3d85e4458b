import {addDays} from '../../domain/dates/isoDate';
import {getRomeEpochMs} from '../../domain/dates/romeTime';
import {sumCents} from '../../domain/money/cents';
import {buildMediaKey} from '../../domain/receipts/media';
import {createMediaDependencies} from '../../functions/src/media/mediaDependencies';
import type {ReceiptContent} from '../receipts/receiptLayout';
import {renderReceiptPhoto} from '../receipts/renderReceiptPhoto';
import {RESTAURANT_RECEIPT} from '../receipts/sampleReceipts';
import type {SeededAccount} from './createAccount';

const STATIONERY_RECEIPT: Omit<ReceiptContent, 'date'> = {
  supplier: 'Cartoleria Manzoni',
  address: 'Corso Italia 48 - Milano',
  vatRate: 0.22,
  items: [
    {description: 'Risma carta A4', amountCents: 690},
    {description: 'Pennarelli 12 colori', amountCents: 1250},
    {description: 'Quaderno', amountCents: 450},
  ],
};

/** Seeding signs no URL. */
const UNUSED_URL_SETTINGS = {baseUrl: '', signingKey: ''};

/** Stores a rendered photo of `content`, and a receipt that is ready to review. */
export async function seedReceipt(account: SeededAccount, id: string, content: ReceiptContent) {
  const {mediaStore} = createMediaDependencies(account.dependencies, UNUSED_URL_SETTINGS);
  const receipt = {
    id,
    imageKey: buildMediaKey(id, 'image/jpeg'),
    capturedAt: new Date(getRomeEpochMs(content.date, 14)).toISOString(),
    status: 'review' as const,
    parsedDate: content.date,
    parsedSupplier: content.supplier,
    parsedTotalCents: sumCents(content.items, item => item.amountCents),
  };
  await mediaStore.put(
    {userId: account.userId, key: receipt.imageKey},
    {contentType: 'image/jpeg', bytes: await renderReceiptPhoto(content)},
  );
  await account.saveRecords('receipts', [receipt]);
  return receipt;
}

/** Stores today's €28.50 meal, with the photo of its receipt attached. */
export async function seedFiledReceipt(account: SeededAccount) {
  const content = {...RESTAURANT_RECEIPT, date: account.today};
  const receipt = await seedReceipt(account, 'filed-receipt', content);
  const expense = {
    id: receipt.id,
    type: 'expense',
    category: 'meals',
    date: receipt.parsedDate,
    amountCents: receipt.parsedTotalCents,
    counterparty: receipt.parsedSupplier,
    attachmentKey: receipt.imageKey,
    hasInvoice: false,
  } as const;
  await account.saveRecords('transactions', [expense]);
  await account.saveRecords('receipts', [{...receipt, transactionId: expense.id}]);
  return expense;
}

export async function seedReceipts(account: SeededAccount): Promise<void> {
  await seedFiledReceipt(account);
  await seedReceipt(account, 'unfiled-receipt', {
    ...STATIONERY_RECEIPT,
    date: addDays(account.today, -1),
  });
}
