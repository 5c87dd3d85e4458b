import {getTransferWarning} from './transferWarning';

const transfer = {destinationIban: 'IT60X0542811101000000123456', amountCents: 24_200};
const unchanged = {savingsIban: 'IT60X0542811101000000123456', targetCents: 24_200};

test('gives no warning for a transfer that meets the target exactly', () => {
  expect(getTransferWarning(transfer, unchanged)).toBeNull();
});

test('warns after the savings IBAN has changed', () => {
  const savingsIban = 'IT29V0542811101000000000001';

  expect(getTransferWarning(transfer, {...unchanged, savingsIban})).toBe('previousAccount');
});

test('warns after the target has fallen below the amount', () => {
  expect(getTransferWarning(transfer, {...unchanged, targetCents: 24_199})).toBe('aboveTarget');
});
