import {listSectionFractions, type PageName} from './progress';

const SHORTEST_SETUP: PageName[] = ['business', 'activity', 'pension', 'currentYear', 'result'];

const LONGER_SETUP: PageName[] = [
  'business',
  'activity',
  'startupRate',
  'pension',
  'priorYear',
  'currentYear',
  'pastDeadlines',
  'result',
];

test.each([[SHORTEST_SETUP], [LONGER_SETUP]])('starts every setup alike: %j', pages => {
  expect(listSectionFractions('setup', pages, 0)).toEqual([0.5, 0, 0, 0]);
});

test('fills a section by the pages that apply', () => {
  expect(listSectionFractions('setup', LONGER_SETUP, 4)).toEqual([1, 1, 0.5, 0]);
});

test('divides an edit into its questions and its result', () => {
  expect(listSectionFractions('regime', ['regime', 'activity', 'result'], 0)).toEqual([0.5, 0]);
});
