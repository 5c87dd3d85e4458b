import {readFile} from 'node:fs/promises';
import {getRomeDate} from '../../domain/dates/romeTime';
import type {ReceiptFields} from '../../domain/receipts/contracts';
import {extractReceiptFields} from '../../functions/src/receipts/extraction/extractReceiptFields';
import {createPaddleTextRecognizer} from '../../functions/src/receipts/recognition/paddleTextRecognizer';

const textRecognizer = createPaddleTextRecognizer();

export async function inspectReceipt(filePath: string): Promise<ReceiptFields> {
  const textBoxes = await textRecognizer.recognizeText(await readFile(filePath));
  return extractReceiptFields(textBoxes, getRomeDate(Date.now()));
}
