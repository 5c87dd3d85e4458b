import {launchImageLibrary} from 'react-native-image-picker';
import {AppError} from '../../../../domain/errors/AppError';
import type {ImagePicker} from '../ImagePicker';

export const phoneImagePicker: ImagePicker = {
  async pickImage() {
    const {didCancel, assets, errorCode, errorMessage} = await launchImageLibrary({
      mediaType: 'photo',
      // Converts HEIC to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (didCancel) {
      return null;
    }
    const uri = assets?.[0]?.uri;
    if (!uri) {
      throw new AppError('fileSelectionFailed', `Image picker error ${errorCode}: ${errorMessage}`);
    }
    return uri;
  },
};
