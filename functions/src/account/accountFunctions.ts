import type {MediaDependencies} from '../media/mediaDependencies';

export function createAccountFunctions(_getDependencies: () => MediaDependencies) {
  return {};
}
