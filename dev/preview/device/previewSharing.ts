import type {Sharing} from '../../../src/services/device/Sharing';
import {startDownload} from './browserFiles';
import {previewFiles} from './previewFiles';

/** Downloads what the phone would pass to its share sheet. */
export const previewSharing: Sharing = {
  async shareText(text) {
    startDownload(URL.createObjectURL(new Blob([text])), 'daparte.txt');
    return 'shared';
  },

  async shareFiles(sharedFiles) {
    for (const {path} of sharedFiles) {
      startDownload(await previewFiles.getUri(path), path.slice(path.lastIndexOf('/') + 1));
    }
    return 'shared';
  },
};
