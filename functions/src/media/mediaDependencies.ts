import type {CoreDependencies} from '../core/dependencies';
import {createFirestoreMediaStore} from './firestoreMediaStore';
import type {MediaStore} from './MediaStore';
import {createMediaUrlSigner, type MediaUrlSettings, type MediaUrlSigner} from './mediaUrlSigner';

export interface MediaDependencies extends CoreDependencies {
  mediaStore: MediaStore;
  mediaUrlSigner: MediaUrlSigner;
}

export function createMediaDependencies(
  core: CoreDependencies,
  settings: MediaUrlSettings,
): MediaDependencies {
  const mediaUrlSigner = createMediaUrlSigner(settings, core.getNowMs);
  const mediaStore = createFirestoreMediaStore(core.firestore, mediaUrlSigner);
  return {...core, mediaStore, mediaUrlSigner};
}
