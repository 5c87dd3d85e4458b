import {buildImportContext, buildRow, buildStatementFile} from '../../../test/factories/imports';
import {buildImportPlan} from './buildImportPlan';
import {listOmissionEntries} from './omissions';

test('lists failed files first, then the rarest reason', () => {
  const dollarRow = buildRow('2026-04-20', -9_00, {currency: 'USD'});
  const plan = buildImportPlan(
    [
      buildStatementFile([dollarRow, dollarRow, buildRow('2026-12-01', -9_00)]),
      {
        fileName: 'a.zip',
        content: {kind: 'failure', error: {code: 'importFileCorrupt', params: {}}},
      },
    ],
    buildImportContext(),
  );

  expect(listOmissionEntries(plan).filter(({kind}) => kind === 'heading')).toMatchObject([
    {reason: 'failedFile', count: 1},
    {reason: 'futureDate', count: 1},
    {reason: 'foreignCurrency', count: 2},
  ]);
});
