import {assertFails} from '@firebase/rules-unit-testing';
import {receiptCase} from './cases/receipts';
import {setUpRules} from './setUpRules';

const {openRecord} = setUpRules();

test('denies a change of imageKey', async () => {
  const {writeAsClient} = openRecord(receiptCase);
  await writeAsClient();

  await assertFails(writeAsClient({imageKey: 'receipt-2-jpg'}));
});

test.each(['other/receipt-1-jpg', 'receipt-1-html'])('denies the imageKey %s', async imageKey => {
  await assertFails(openRecord(receiptCase).writeAsClient({imageKey}));
});
