import {
  createShareContract,
  createShareLinkContract,
  revokeShareContract,
} from '../../../domain/accountant/contracts';
import {createCallable} from '../core/callable';
import {createDownloadFunction, PACKAGE_RUNTIME_OPTIONS} from '../packages/downloads';
import type {AccountantDependencies} from './AccountantDependencies';
import {createShare} from './createShare';
import {createShareLink} from './createShareLink';
import {revokeShare} from './revokeShare';
import {buildErrorResponse, serveShare} from './serveShare';

export function createAccountantFunctions(getDependencies: () => AccountantDependencies) {
  return {
    createShare: createCallable(
      getDependencies,
      createShareContract,
      createShare,
      PACKAGE_RUNTIME_OPTIONS,
    ),
    createShareLink: createCallable(getDependencies, createShareLinkContract, createShareLink),
    revokeShare: createCallable(getDependencies, revokeShareContract, revokeShare),
    serveShare: createDownloadFunction(
      async request => serveShare(getDependencies(), request),
      () => buildErrorResponse('failure'),
    ),
  };
}
