import {sign, verify, type KeyObject} from 'node:crypto';

// ES256 signatures are the two raw integers, and not the DER structure that Node defaults to.
const dsaEncoding = 'ieee-p1363';

function encodePart(value: object): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

function decodePart(part = ''): unknown {
  return JSON.parse(Buffer.from(part, 'base64url').toString());
}

/** Returns a compact JWS that is signed with ES256. */
export function signJws(header: object, payload: object, privateKey: KeyObject): string {
  const signedText = `${encodePart({alg: 'ES256', ...header})}.${encodePart(payload)}`;
  const signature = sign('sha256', Buffer.from(signedText), {key: privateKey, dsaEncoding});
  return `${signedText}.${signature.toString('base64url')}`;
}

/** Does not verify the signature. */
export function decodeJws(jws: string): {header: unknown; payload: unknown} {
  const [header, payload] = jws.split('.');
  return {header: decodePart(header), payload: decodePart(payload)};
}

/** Verifies an ES256 signature, whatever algorithm the header names. */
export function hasValidSignature(jws: string, publicKey: KeyObject): boolean {
  const [header, payload, signature = ''] = jws.split('.');
  return verify(
    'sha256',
    Buffer.from(`${header}.${payload}`),
    {key: publicKey, dsaEncoding},
    Buffer.from(signature, 'base64url'),
  );
}
