import {buildInvoiceContext, buildIssuer} from '../../test/factories/invoices';
import {getIssuerFormValues, issuerFormSchema} from './validIssuer';

function parseForm(lastUsedNumber: string) {
  return issuerFormSchema.safeParse({...buildIssuer(), lastUsedNumberYear: 2026, lastUsedNumber});
}

it('reads a blank last number as zero', () => {
  expect(parseForm('').data?.lastUsedNumber).toBe(0);
});

it('refuses a last number that includes the year', () => {
  expect(parseForm('14/2026').error?.issues[0]?.message).toBe('lastUsedNumberInvalid');
});

it('preselects health services for a health occupation', () => {
  const context = {...buildInvoiceContext({occupationId: 'physiotherapist'}), issuer: null};
  expect(getIssuerFormValues(context, '2026-10-15').isHealthProvider).toBe(true);
});

it('does not carry the last number into a new year', () => {
  const issuer = buildIssuer({lastUsedNumber: 14, lastUsedNumberYear: 2026});
  expect(getIssuerFormValues({...buildInvoiceContext(), issuer}, '2027-01-02').lastUsedNumber).toBe(
    '',
  );
});
