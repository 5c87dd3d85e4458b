import type {Mailer} from '../mail/Mailer';
import type {PackageDependencies} from '../packages/packageFile';

export interface AccountantDependencies extends PackageDependencies {
  mailer: Mailer;
  /** The public URL of the `serveShare` function. */
  shareBaseUrl: string;
}
