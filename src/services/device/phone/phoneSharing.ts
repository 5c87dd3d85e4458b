import Share, {type ShareOptions} from 'react-native-share';
import {runWithErrorCode} from '../runWithErrorCode';
import type {ShareResult, Sharing} from '../Sharing';
import {phoneFiles} from './phoneFiles';

function openShareSheet(options: ShareOptions): Promise<ShareResult> {
  return runWithErrorCode('shareSheetFailed', async () => {
    const {success} = await Share.open({...options, failOnCancel: false});
    return success ? 'shared' : 'cancelled';
  });
}

export const phoneSharing: Sharing = {
  shareText: message => openShareSheet({message}),

  async shareFiles(sharedFiles) {
    const urls = await Promise.all(sharedFiles.map(({path}) => phoneFiles.getUri(path)));
    const firstMimeType = sharedFiles[0]?.mimeType;
    const hasOneMimeType = sharedFiles.every(({mimeType}) => mimeType === firstMimeType);
    return openShareSheet({urls, type: hasOneMimeType ? firstMimeType : '*/*'});
  },
};
