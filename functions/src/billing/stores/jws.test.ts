import {createPublicKey} from 'node:crypto';
import {decodeJws, hasValidSignature} from './jws';

// The ES256 example of RFC 7515, appendix A.3.
const EXAMPLE_JWS = [
  'eyJhbGciOiJFUzI1NiJ9',
  'eyJpc3MiOiJqb2UiLA0KICJleHAiOjEzMDA4MTkzODAsDQogImh0dHA6Ly9leGFtcGxlLmNvbS9pc19yb290Ijp0cnVlfQ',
  'DtEhU3ljbEg8L38VWAfUAqOyKAM6-Xx-F4GawxaepmXFCgfTjDxw5djxLa8ISlSApmWQxfKTUJqPP3-Kg6NU1Q',
].join('.');

const EXAMPLE_KEY = {
  kty: 'EC',
  crv: 'P-256',
  x: 'f83OJ3D2xF1Bg8vub9tLe1gHMzV76e8Tus9uPHvRVEU',
  y: 'x_FEzRu9m36HLN_tue659LNpXW6pCyStikYjKIWI5a0',
};

test('verifies the published example', () => {
  const publicKey = createPublicKey({format: 'jwk', key: EXAMPLE_KEY});

  expect(hasValidSignature(EXAMPLE_JWS, publicKey)).toBe(true);
});

test('decodes the published example', () => {
  expect(decodeJws(EXAMPLE_JWS)).toMatchObject({header: {alg: 'ES256'}, payload: {iss: 'joe'}});
});
