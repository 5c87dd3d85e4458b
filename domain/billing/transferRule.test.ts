import {buildPosition} from '../../test/factories/tax';
import {splitExampleIncome} from './transferRule';

test('gives a new forfettario €39 of tax and €203 of INPS on €1,000', () => {
  expect(splitExampleIncome(buildPosition()).setAsideCents).toBe(24_200);
});
