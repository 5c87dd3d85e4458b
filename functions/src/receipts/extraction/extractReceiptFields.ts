import type {IsoDate} from '../../../../domain/dates/isoDate';
import type {ReceiptFields} from '../../../../domain/receipts/contracts';
import type {TextBox} from '../TextRecognizer';
import {extractDate} from './extractDate';
import {extractSupplier} from './extractSupplier';
import {extractTotal} from './extractTotal';
import {groupRows} from './groupRows';

export function extractReceiptFields(textBoxes: readonly TextBox[], today: IsoDate): ReceiptFields {
  const rows = groupRows(textBoxes);
  return {
    date: extractDate(rows, today),
    totalCents: extractTotal(rows),
    supplier: extractSupplier(rows),
  };
}
