import {compareNewestFirst, sortByDate} from './ordering';

const MARCH = {id: 'b', date: '2026-03-01'};
const APRIL = {id: 'a', date: '2026-04-01'};

describe('compareNewestFirst', () => {
  test('puts the later date first', () => {
    expect([MARCH, APRIL].sort(compareNewestFirst)).toEqual([APRIL, MARCH]);
  });

  test('puts the greater id first within one date', () => {
    const addedLater = {...MARCH, id: 'c'};
    expect([MARCH, addedLater].sort(compareNewestFirst)).toEqual([addedLater, MARCH]);
  });
});

describe('sortByDate', () => {
  test('puts the earlier date first', () => {
    expect(sortByDate([APRIL, MARCH])).toEqual([MARCH, APRIL]);
  });

  test('does not mutate its argument', () => {
    const records = [APRIL, MARCH];
    sortByDate(records);
    expect(records).toEqual([APRIL, MARCH]);
  });
});
