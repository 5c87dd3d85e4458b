import {useNavigation} from '@react-navigation/native';
import {getMediaKind} from '../../../domain/receipts/media';
import type {Attachment, AttachmentSource} from '../../components/receipts/Attachment';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useMediaFiles} from './useMediaFiles';
import {useMediaImage} from './useMediaImage';

/** A photo from the camera bypasses `onChange`: its screen sets the form's route parameter. */
export function useAttachment(
  mediaKey: string | null,
  onChange: (mediaKey: string | null) => void,
): Attachment {
  const navigation = useNavigation();
  const mediaFiles = useMediaFiles();
  const image = useMediaImage(mediaKey && getMediaKind(mediaKey) === 'image' ? mediaKey : null);
  const fileAction = useAsyncAction((task: () => Promise<void>) => task());

  async function attachFrom(source: AttachmentSource) {
    if (source === 'camera') {
      navigation.navigate('AttachmentCapture');
      return;
    }
    const pickedKey = await (source === 'pdf' ? mediaFiles.pickPdf() : mediaFiles.pickImage());
    if (pickedKey !== null) {
      onChange(pickedKey);
    }
  }

  return {
    mediaKey,
    image,
    isBusy: fileAction.isRunning,
    error: fileAction.error,
    onAttach: source => fileAction.run(() => attachFrom(source)),
    onOpenPdf: () => mediaKey && fileAction.run(() => mediaFiles.openPdf(mediaKey)),
    onRemove: () => onChange(null),
  };
}
