import {commitImportContract} from '../../domain/imports/contracts';
import type {ParsedFile} from '../../domain/imports/parsedFile';
import {buildImportPlan} from '../../domain/imports/plan/buildImportPlan';
import {buildImportChanges} from '../../domain/imports/plan/previewImport';
import type {CollectionName} from '../../domain/records/collections';
import {openCollection} from '../../functions/src/core/records';
import {commitImport} from '../../functions/src/imports/commitImport';
import {revertImport} from '../../functions/src/imports/revertImport';
import {getCounterReference, getLastNumber} from '../../functions/src/invoices/invoiceCounters';
import {setUpBackend} from '../server/setUpBackend';
import {buildImportContext} from './imports';
import {buildTaxProfile} from './tax';

/** Creates accounts in the emulator that import files as the app does. */
export function setUpImportAccounts() {
  const {dependencies, createUser} = setUpBackend();
  const {firestore} = dependencies;

  async function createAccount() {
    const userId = await createUser();
    const openRecords = <Name extends CollectionName>(name: Name) =>
      openCollection(firestore, userId, name);
    const commitInput = (input: Parameters<typeof commitImport>[2]) =>
      commitImport(dependencies, userId, input);
    await openRecords('taxProfile').setRecord(buildTaxProfile());

    async function buildInput(importId: string, files: ParsedFile[]) {
      const context = buildImportContext({
        userId,
        importId,
        transactions: await openRecords('transactions').listRecords(),
        invoices: await openRecords('invoices').listRecords(),
        deadlines: await openRecords('deadlines').listRecords(),
        setAsides: await openRecords('setAsides').listRecords(),
      });
      return commitImportContract.inputSchema.parse({
        importId,
        files: files.map(({fileName}) => ({name: fileName, base64: ''})),
        changes: buildImportChanges(buildImportPlan(files, context).items, context),
      });
    }

    return {
      userId,
      openRecords,
      buildInput,
      commitInput,
      importFiles: async (importId: string, files: ParsedFile[]) =>
        commitInput(await buildInput(importId, files)),
      revertImport: (importId: string) => revertImport(dependencies, userId, {importId}),
      getLastNumber: async (year: number) =>
        getLastNumber(await getCounterReference(firestore, userId, year).get()),
    };
  }

  return {firestore, createAccount};
}
