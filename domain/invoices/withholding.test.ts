import {getDefaultWithholdingRate} from './withholding';

test.each([
  ['ordinario', 'separata', 0.2],
  ['ordinario', 'artcom', null],
  ['forfettario', 'separata', null],
] as const)(
  'a new invoice under %s and %s has the ritenuta rate %s',
  (regime, inpsFund, expectedRate) => {
    expect(getDefaultWithholdingRate({regime, inpsFund})).toBe(expectedRate);
  },
);
