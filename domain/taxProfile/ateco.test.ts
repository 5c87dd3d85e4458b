import {atecoCodeSchema, listAtecoCoefficients} from './ateco';

test.each(['62.10.00', '621000', ' 62 10 00 ', '62,10,00', '62-10-00', 'ATECO: K 62.10.00'])(
  'reads "%s" as 62.10.00',
  text => {
    expect(atecoCodeSchema.parse(text)).toBe('62.10.00');
  },
);

test.each(['', '62', '6210001', '00.00.00', 'developer'])('refuses "%s"', text => {
  expect(atecoCodeSchema.safeParse(text).error?.issues).toMatchObject([
    {message: 'atecoCodeInvalid'},
  ]);
});

test.each([
  ['the division', '74.12.01', [0.78]],
  ['the longest prefix', '43.31.01', [0.86]],
  ['67% for an unlisted code', '62.10.00', [0.67]],
  ['every candidate of a merged code', '68.31.00', [0.4, 0.67, 0.86]],
])('uses %s', (_title, code, expected) => {
  expect(listAtecoCoefficients(code)).toEqual(expected);
});
