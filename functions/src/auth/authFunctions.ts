import {issueCodeContract, verifyCodeContract} from '../../../domain/auth/contracts';
import {createPublicCallable} from '../core/callable';
import type {AuthDependencies} from './AuthDependencies';
import {getCallerAddress} from './getCallerAddress';
import {issueCode} from './issueCode';
import {verifyCode} from './verifyCode';

export function createAuthFunctions(getDependencies: () => AuthDependencies) {
  return {
    issueCode: createPublicCallable(issueCodeContract, (input, request) =>
      issueCode(getDependencies(), getCallerAddress(request), input),
    ),
    verifyCode: createPublicCallable(verifyCodeContract, (input, request) =>
      verifyCode(getDependencies(), getCallerAddress(request), input),
    ),
  };
}
