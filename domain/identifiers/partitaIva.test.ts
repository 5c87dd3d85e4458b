import {partitaIvaSchema} from './partitaIva';

test.each(['76543210017', 'it 765 432 100 17', ' IT76543210017\n'])('accepts %j', text => {
  expect(partitaIvaSchema.parse(text)).toBe('76543210017');
});

test.each([
  ['12345', 'partitaIvaLength'],
  ['7654321001A', 'partitaIvaLength'],
  ['76543210018', 'partitaIvaCheckDigit'],
  ['00000000000', 'partitaIvaCheckDigit'],
  ['00000000018', 'partitaIvaCheckDigit'],
])('rejects %j with %s', (text, errorCode) => {
  expect(partitaIvaSchema.safeParse(text).error?.issues).toMatchObject([{message: errorCode}]);
});
