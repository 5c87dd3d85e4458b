import {toSearchText} from './toSearchText';

test('ignores case, accents and the apostrophe style', () => {
  expect(toSearchText(' Caffè dell’Università ')).toBe("caffe dell'universita");
});
