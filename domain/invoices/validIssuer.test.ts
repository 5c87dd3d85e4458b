import {buildInvoiceContext, buildIssuedInvoice, buildIssuer} from '../../test/factories/invoices';
import {getIssuerFormValues, issuerFormSchema, needsIssuerForm} from './validIssuer';

function parseForm(lastUsedNumber: string) {
  return issuerFormSchema.safeParse({...buildIssuer(), lastUsedNumberYear: 2026, lastUsedNumber});
}

test('reads a blank last number as zero', () => {
  expect(parseForm('').data?.lastUsedNumber).toBe(0);
});

test('refuses a last number that includes the year', () => {
  expect(parseForm('14/2026').error?.issues[0]?.message).toBe('lastUsedNumberInvalid');
});

test('preselects health services for a health occupation', () => {
  const context = {...buildInvoiceContext({occupationId: 'physiotherapist'}), issuer: null};
  expect(getIssuerFormValues(context, '2026-10-15').isHealthProvider).toBe(true);
});

test('does not carry the last number into a new year', () => {
  const issuer = buildIssuer({lastUsedNumber: 14, lastUsedNumberYear: 2026});
  expect(getIssuerFormValues({...buildInvoiceContext(), issuer}, '2027-01-02').lastUsedNumber).toBe(
    '',
  );
});

describe('after declaring the last number of 2027', () => {
  const context = {...buildInvoiceContext(), issuer: buildIssuer({lastUsedNumberYear: 2027})};

  test('asks for that of 2026 before the first invoice dated in 2026', () => {
    expect(needsIssuerForm(context, '2026-12-30')).toBe(true);
  });

  test('asks nothing if 2026 already has a numbered invoice', () => {
    expect(needsIssuerForm({...context, invoices: [buildIssuedInvoice()]}, '2026-12-30')).toBe(
      false,
    );
  });

  test('asks nothing in 2028', () => {
    expect(needsIssuerForm(context, '2028-01-03')).toBe(false);
  });
});
