import type {ShareReference} from '../../../domain/accountant/contracts';
import type {CoreDependencies} from '../core/dependencies';
import {recordShareEvent} from './recordShareEvent';

/** Works on every plan, so that a user whose subscription ended can still close a link. */
export async function revokeShare(
  dependencies: CoreDependencies,
  userId: string,
  reference: ShareReference,
): Promise<null> {
  await recordShareEvent(dependencies, userId, reference, 'shareRevokedAt');
  return null;
}
