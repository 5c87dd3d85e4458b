import {buildCmsEnvelope, buildFatturaPaXml} from '../../../../test/factories/importFiles';
import {extractSignedContent} from './extractSignedContent';

const XML = buildFatturaPaXml();
const BASE64 = buildCmsEnvelope(XML).toString('base64').replace(/.{64}/g, '$&\r\n');

test.each([
  ['DER', buildCmsEnvelope(XML)],
  ['BER', buildCmsEnvelope(XML, 'ber')],
  ['PEM', Buffer.from(`-----BEGIN PKCS7-----\n${BASE64}\n-----END PKCS7-----\n`)],
  ['base64', Buffer.from(BASE64)],
])('extracts the XML from a %s envelope', (_encoding, bytes) => {
  expect(extractSignedContent(bytes).toString()).toBe(XML);
});
