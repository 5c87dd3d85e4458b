import {describeRejectReason} from './rejectReasons';

test('explains a client’s mismatched partita IVA and codice fiscale', () => {
  expect(describeRejectReason({code: '00324', description: ''}).code).toBe(
    'sdiClientIdentifiersMismatch',
  );
});

test('passes on SdI’s description of an uncommon control', () => {
  const reason = {code: '00477', description: 'Dichiarazione di intento invalidata'};
  expect(describeRejectReason(reason)).toEqual({code: 'sdiRejected', params: reason});
});
