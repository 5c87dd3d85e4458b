import {createTaxContext} from '../../../../domain/tax/taxContext';
import {buildPaidDeadline, buildTaxInput} from '../../../../test/factories/tax';
import {createPaymentCsv} from './paymentCsv';

test.each([
  {paymentKind: 'q3', expectedCells: 'IVA, 3° trimestre;6033'},
  {paymentKind: 'acconto1', expectedCells: 'IVA, acconto;6035'},
  {paymentKind: 'q4', expectedCells: 'IVA, saldo annuale;6099'},
] as const)('describes VAT $paymentKind as "$expectedCells"', ({paymentKind, expectedCells}) => {
  const payment = buildPaidDeadline('2027-03-16', {
    taxYear: 2026,
    levy: 'vat',
    paymentKind,
    amountCents: 100_00,
  });

  const {source} = createPaymentCsv(createTaxContext(buildTaxInput()), [payment]);

  expect(source).toMatchObject({content: expect.stringContaining(expectedCells)});
});
