import assert from 'node:assert';
import {X509Certificate} from 'node:crypto';
import {Certificate} from 'pkijs';
import * as z from 'zod';
import {decodeJws, hasValidSignature} from './jws';

// Apple's root also signs developers' certificates. These extensions mark the App Store's own.
const RECEIPT_SIGNING_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';

const certificateSchema = z
  .string()
  .transform(base64 => new X509Certificate(Buffer.from(base64, 'base64')));

const headerSchema = z.object({
  x5c: z.tuple([certificateSchema, certificateSchema, certificateSchema]),
});

function hasExtension(certificate: X509Certificate, oid: string): boolean {
  const {extensions = []} = Certificate.fromBER(new Uint8Array(certificate.raw));
  return extensions.some(extension => extension.extnID === oid);
}

function isValidAt({validFrom, validTo}: X509Certificate, epochMs: number): boolean {
  return Date.parse(validFrom) <= epochMs && epochMs <= Date.parse(validTo);
}

/** Returns the payload of a JWS that the App Store signed, and throws for any other text. */
export function verifyAppStoreJws(jws: string, rootFingerprint: string): unknown {
  const {header, payload} = decodeJws(jws);
  const {signedDate} = z.object({signedDate: z.number()}).parse(payload);
  const chain = headerSchema.parse(header).x5c;
  const [leaf, intermediate, root] = chain;

  assert(root.fingerprint256 === rootFingerprint, 'root certificate is not trusted');
  assert(intermediate.verify(root.publicKey), 'root did not sign the intermediate certificate');
  assert(leaf.verify(intermediate.publicKey), 'intermediate did not sign the leaf certificate');
  assert(hasExtension(intermediate, INTERMEDIATE_OID), 'intermediate lacks its extension');
  assert(hasExtension(leaf, RECEIPT_SIGNING_OID), 'leaf lacks its extension');
  assert(
    chain.every(certificate => isValidAt(certificate, signedDate)),
    'a certificate is not valid at signedDate',
  );
  assert(hasValidSignature(jws, leaf.publicKey), 'signature does not match the leaf certificate');
  return payload;
}
