import {
  buildCertificateChain,
  signWithChain,
  type CertificateChain,
} from '../../../../test/factories/appStore';
import {verifyAppStoreJws} from './verifyAppStoreJws';

let trusted: CertificateChain;
let untrusted: CertificateChain;

beforeAll(async () => {
  trusted = await buildCertificateChain();
  untrusted = await buildCertificateChain();
});

function verifyJws(jws: string, {root} = trusted) {
  return verifyAppStoreJws(jws, root.certificate.fingerprint256);
}

test('returns the payload of a trusted chain', () => {
  const jws = signWithChain(trusted, {transactionId: '1'});

  expect(verifyJws(jws)).toMatchObject({transactionId: '1'});
});

test('rejects another root', () => {
  expect(() => verifyJws(signWithChain(untrusted, {}))).toThrow('not trusted');
});

test('rejects an intermediate that the root did not sign', () => {
  const jws = signWithChain({...untrusted, root: trusted.root}, {});

  expect(() => verifyJws(jws)).toThrow('root did not sign');
});

test('rejects a leaf that the intermediate did not sign', () => {
  const jws = signWithChain({...trusted, leaf: untrusted.leaf}, {});

  expect(() => verifyJws(jws)).toThrow('intermediate did not sign');
});

test.each([{leafOid: '1.2.3'}, {intermediateOid: '1.2.3'}])(
  'rejects a chain that was issued for another purpose: %j',
  async oids => {
    const chain = await buildCertificateChain(oids);

    expect(() => verifyJws(signWithChain(chain, {}), chain)).toThrow('lacks its extension');
  },
);

test('rejects a payload that was signed after the certificates expired', () => {
  const jws = signWithChain(trusted, {signedDate: Date.parse('2027-01-02T00:00:00Z')});

  expect(() => verifyJws(jws)).toThrow('not valid at signedDate');
});

test('rejects a changed payload', () => {
  const [header, , signature] = signWithChain(trusted, {transactionId: '1'}).split('.');
  const [, payload] = signWithChain(untrusted, {transactionId: '2'}).split('.');

  expect(() => verifyJws(`${header}.${payload}.${signature}`)).toThrow('does not match');
});
