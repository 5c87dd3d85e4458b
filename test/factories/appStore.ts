import {KeyObject, webcrypto, X509Certificate} from 'node:crypto';
import {Integer, Null} from 'asn1js';
import {Certificate, Extension} from 'pkijs';
import {signJws} from '../../functions/src/billing/stores/jws';

interface Signer {
  certificate: X509Certificate;
  privateKey: webcrypto.CryptoKey;
}

export type CertificateChain = Record<'leaf' | 'intermediate' | 'root', Signer>;

/** Creates a certificate that is valid in 2026. Without an `issuer` it is self-signed. */
async function createSigner(extensionOid: string, issuer?: Signer): Promise<Signer> {
  const {publicKey, privateKey} = await webcrypto.subtle.generateKey(
    {name: 'ECDSA', namedCurve: 'P-256'},
    true,
    ['sign', 'verify'],
  );
  const certificate = new Certificate({
    version: 2,
    serialNumber: new Integer({value: 1}),
    extensions: [new Extension({extnID: extensionOid, extnValue: new Null().toBER()})],
  });
  certificate.notBefore.value = new Date('2026-01-01T00:00:00Z');
  certificate.notAfter.value = new Date('2027-01-01T00:00:00Z');
  await certificate.subjectPublicKeyInfo.importKey(publicKey);
  await certificate.sign(issuer?.privateKey ?? privateKey, 'SHA-256');
  return {
    certificate: new X509Certificate(Buffer.from(certificate.toSchema().toBER())),
    privateKey,
  };
}

/** Creates a chain with the structure of the App Store's, under a new root. */
export async function buildCertificateChain({
  leafOid = '1.2.840.113635.100.6.11.1',
  intermediateOid = '1.2.840.113635.100.6.2.1',
} = {}): Promise<CertificateChain> {
  const root = await createSigner('1.2.3');
  const intermediate = await createSigner(intermediateOid, root);
  return {leaf: await createSigner(leafOid, intermediate), intermediate, root};
}

export function signWithChain({leaf, intermediate, root}: CertificateChain, payload: object) {
  const x5c = [leaf, intermediate, root].map(signer => signer.certificate.raw.toString('base64'));
  const signedDate = Date.parse('2026-10-15T10:00:00Z');
  return signJws({x5c}, {signedDate, ...payload}, KeyObject.from(leaf.privateKey));
}
