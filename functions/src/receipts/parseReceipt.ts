import {logger} from 'firebase-functions';
import {getRomeDate} from '../../../domain/dates/romeTime';
import {AppError} from '../../../domain/errors/AppError';
import type {ReceiptFields} from '../../../domain/receipts/contracts';
import {isAwaitingRecognition} from '../../../domain/receipts/receiptStatus';
import type {CoreDependencies} from '../core/dependencies';
import {openCollection} from '../core/records';
import type {MediaStore} from '../media/MediaStore';
import {extractReceiptFields} from './extraction/extractReceiptFields';
import type {TextRecognizer} from './TextRecognizer';

export interface ReceiptDependencies extends CoreDependencies {
  mediaStore: MediaStore;
  textRecognizer: TextRecognizer;
}

const EMPTY_FIELDS: ReceiptFields = {date: null, totalCents: null, supplier: null};

/** A recognition error is final: a retry would repeat it and keep the user from the manual form. */
async function recognizeFields(
  {textRecognizer, getNowMs}: ReceiptDependencies,
  imageBytes: Buffer,
): Promise<ReceiptFields> {
  try {
    const textBoxes = await textRecognizer.recognizeText(imageBytes);
    return extractReceiptFields(textBoxes, getRomeDate(getNowMs()));
  } catch (error) {
    logger.error('receipt recognition failed', error);
    return EMPTY_FIELDS;
  }
}

/** Recognizes a receipt's uploaded image. A repeated call returns the stored result. */
export async function parseReceipt(
  dependencies: ReceiptDependencies,
  userId: string,
  {receiptId}: {receiptId: string},
): Promise<ReceiptFields> {
  const receipts = openCollection(dependencies.firestore, userId, 'receipts');
  const receipt = await receipts.findRecord(receiptId);
  // The user can discard a receipt while this call waits in the outbox, which is not a failure.
  if (!receipt) {
    return EMPTY_FIELDS;
  }
  if (!isAwaitingRecognition(receipt)) {
    const {parsedDate, parsedTotalCents, parsedSupplier} = receipt;
    return {date: parsedDate, totalCents: parsedTotalCents, supplier: parsedSupplier};
  }
  const image = await dependencies.mediaStore.read({userId, key: receipt.imageKey});
  if (!image) {
    throw new AppError('mediaNotFound', `imageKey ${receipt.imageKey} has not been uploaded`);
  }
  await receipts.updateRecord(receiptId, {status: 'parsing'});
  const fields = await recognizeFields(dependencies, image.bytes);
  await receipts.updateRecord(receiptId, {
    status: fields.totalCents === null && fields.date === null ? 'failed' : 'review',
    parsedDate: fields.date,
    parsedTotalCents: fields.totalCents,
    parsedSupplier: fields.supplier,
  });
  return fields;
}
