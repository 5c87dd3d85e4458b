import type {Mailer} from '../mail/Mailer';
import type {MediaDependencies} from '../media/mediaDependencies';

export function createAccountantFunctions(
  _getDependencies: () => MediaDependencies & {mailer: Mailer; shareBaseUrl: string},
) {
  return {};
}
