import {
  commitImportContract,
  parseImportContract,
  revertImportContract,
} from '../../../domain/imports/contracts';
import {createCallable} from '../core/callable';
import type {CoreDependencies} from '../core/dependencies';
import {commitImport} from './commitImport';
import {parseUploads} from './parseUploads';
import {revertImport} from './revertImport';

/** One request may hold 100 MB of unpacked files. */
const RUNTIME_OPTIONS = {memory: '2GiB', concurrency: 2} as const;

export function createImportFunctions(getDependencies: () => CoreDependencies) {
  return {
    parseImport: createCallable(
      getDependencies,
      parseImportContract,
      async (_dependencies, _userId, {files, answersByFileName}) => ({
        files: await parseUploads(files, {answersByFileName}),
      }),
      RUNTIME_OPTIONS,
    ),
    commitImport: createCallable(
      getDependencies,
      commitImportContract,
      commitImport,
      RUNTIME_OPTIONS,
    ),
    revertImport: createCallable(
      getDependencies,
      revertImportContract,
      revertImport,
      RUNTIME_OPTIONS,
    ),
  };
}
