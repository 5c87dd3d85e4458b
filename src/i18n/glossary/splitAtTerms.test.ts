import {splitAtTerms} from './splitAtTerms';

function listTermIds(text: string) {
  return splitAtTerms(text).flatMap(segment => segment.termId ?? []);
}

test('keeps the text around a term', () => {
  expect(splitAtTerms('Unpaid acconti so far')).toEqual([
    {text: 'Unpaid ', termId: null},
    {text: 'acconti', termId: 'acconto'},
    {text: ' so far', termId: null},
  ]);
});

test('prefers the longest term', () => {
  expect(listTermIds('Partita IVA and ritenuta d’acconto')).toEqual(['partitaIva', 'ritenuta']);
});

test('marks a repeated term once', () => {
  expect(listTermIds('INPS on top of INPS')).toEqual(['inps']);
});

test('ignores a term inside another word', () => {
  expect(listTermIds('A private visa')).toEqual([]);
});

test('matches a term that ends with an accented letter', () => {
  expect(splitAtTerms('Coefficiente di redditività')).toHaveLength(1);
});
