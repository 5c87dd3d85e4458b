import {listAtecoCoefficients} from './ateco';
import {findOccupation, searchOccupations} from './occupations';

test('gives every occupation a coefficient that its ATECO code allows', () => {
  const mismatches = searchOccupations('').filter(
    ({atecoCode, coefficient}) => !listAtecoCoefficients(atecoCode).includes(coefficient),
  );

  expect(mismatches).toEqual([]);
});

test.each(['PLUMB', 'idraulico', '43.22'])('finds an occupation by "%s"', query => {
  expect(searchOccupations(query)).toMatchObject([{id: 'plumber', usualFund: 'artigiano'}]);
});

test('finds an occupation by a keyword', () => {
  expect(searchOccupations('programmatrice')).toMatchObject([{id: 'softwareDeveloper'}]);
});

test('matches the words of a query in any order', () => {
  expect(searchOccupations('english teacher')).toMatchObject([{id: 'languageTeacher'}]);
});

test('flags a health service', () => {
  expect(findOccupation('physiotherapist')?.isHealthService).toBe(true);
});
