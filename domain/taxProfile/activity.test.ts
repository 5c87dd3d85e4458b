import {getActivityPresets, searchActivities} from './activity';

test('finds the occupation of a code typed without dots', () => {
  expect(searchActivities('621000')).toMatchObject({
    atecoCode: '62.10.00',
    occupations: [{id: 'softwareDeveloper'}],
  });
});

test('presets the coefficient, split and fund of an occupation', () => {
  expect(getActivityPresets({occupationId: 'plumber', atecoCode: '43.22.05'})).toEqual({
    coefficient: 0.86,
    hasIsa: true,
    fund: 'artigiano',
  });
});

test('presets only the coefficient of an unlisted code', () => {
  expect(getActivityPresets({occupationId: null, atecoCode: '41.00.00'})).toEqual({
    coefficient: 0.86,
    hasIsa: false,
    fund: null,
  });
});

test('leaves the coefficient of an ambiguous code to the user', () => {
  expect(getActivityPresets({occupationId: null, atecoCode: '86.99.09'}).coefficient).toBeNull();
});
