import {ContentInfo, EncapsulatedContentInfo} from 'pkijs';

const ASN1_SEQUENCE_TAG = 0x30;
const PEM_BOUNDARY_PATTERN = /-----[A-Z0-9 ]+-----/g;

/** Returns the document inside a DER, BER, PEM or base64 CMS envelope. No signature is verified. */
export function extractSignedContent(bytes: Buffer): Buffer {
  const envelope =
    bytes[0] === ASN1_SEQUENCE_TAG
      ? bytes
      : Buffer.from(bytes.toString().replace(PEM_BOUNDARY_PATTERN, ''), 'base64');
  const {content} = ContentInfo.fromBER(new Uint8Array(envelope));
  // Decoding the whole SignedData would also decode its certificates, which dominate the cost.
  const [_version, _digestAlgorithms, encapContentInfo] = content.valueBlock.value;
  const {eContent} = new EncapsulatedContentInfo({schema: encapContentInfo});
  if (!eContent) {
    throw new Error('CMS envelope has a detached signature and no content');
  }
  return Buffer.from(eContent.getValue());
}
