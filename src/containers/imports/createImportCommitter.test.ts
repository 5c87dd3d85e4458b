import {AppError} from '../../../domain/errors/AppError';
import {buildImportPlan} from '../../../domain/imports/plan/buildImportPlan';
import {buildImportContext, buildRow, buildStatementFile} from '../../../test/factories/imports';
import {createImportCommitter} from './createImportCommitter';

async function failFirstCommit() {
  const context = buildImportContext();
  const statement = buildStatementFile([
    buildRow('2026-04-20', 50_00),
    buildRow('2026-04-21', 9_00),
  ]);
  const {items} = buildImportPlan([statement], context);
  const callFunction = jest
    .fn()
    .mockRejectedValueOnce(new AppError('networkUnavailable', 'offline'));
  const commitItems = createImportCommitter({callFunction}, [], context);
  await expect(commitItems(items)).rejects.toThrow('offline');
  const listLaterCalls = () =>
    callFunction.mock.calls.slice(1).map(([{name}, {importId}]) => [name, importId]);
  return {items, callFunction, commitItems, listLaterCalls};
}

test('resumes a failed import when the items are the same', async () => {
  const {items, commitItems, listLaterCalls} = await failFirstCommit();

  await commitItems(items);

  expect(listLaterCalls()).toEqual([['commitImport', 'import-1']]);
});

test('replaces a failed import when the items have changed', async () => {
  const {items, commitItems, listLaterCalls} = await failFirstCommit();

  await commitItems(items.slice(1));

  expect(listLaterCalls()).toEqual([
    ['revertImport', 'import-1'],
    ['commitImport', expect.not.stringMatching('import-1')],
  ]);
});

test('commits changed items when the failed import never reached the server', async () => {
  const {items, callFunction, commitItems} = await failFirstCommit();
  callFunction.mockRejectedValueOnce(new AppError('notFound', 'import-1 does not exist'));

  await expect(commitItems(items.slice(1))).resolves.toBeUndefined();
});
