import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {showErrorToast} from '../../components/feedback/toasts';
import {useServices} from '../../contexts/ServicesContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {CameraScreen} from '../../screens/receipts/CameraScreen';
import {CameraUnavailableScreen} from '../../screens/receipts/CameraUnavailableScreen';
import {PhotoCheckScreen} from '../../screens/receipts/PhotoCheckScreen';
import type {CameraViewHandle} from '../../services/device/Camera';
import {useCameraPermission} from './useCameraPermission';
import {useMediaFiles} from './useMediaFiles';
import {Viewfinder} from './Viewfinder';

interface Props {
  title: string;
  /** Receives the key of the compressed, stored image. */
  onCapture: (imageKey: string) => unknown;
}

/** Obtains one photo from the camera or the gallery. */
export function PhotoCapture({title, onCapture}: Props) {
  const navigation = useNavigation();
  const {links} = useServices();
  const mediaFiles = useMediaFiles();
  const permission = useCameraPermission();
  const camera = useRef<CameraViewHandle>(null);
  const [hasCamera, setHasCamera] = useState(true);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [photoUri, setPhotoUri] = useState<string | null>(null);
  const step = useAsyncAction((task: () => Promise<void>) => task());
  const stepProps = {title, isBusy: step.isRunning, error: step.error, onClose: navigation.goBack};

  async function takePhoto() {
    setPhotoUri((await camera.current?.takePhoto()) ?? null);
  }

  async function submitImage(imageKey: string | null) {
    // The user can close the screen while the image is being compressed.
    if (imageKey !== null && navigation.isFocused()) {
      await onCapture(imageKey);
    }
  }

  const openGallery = () => step.run(() => mediaFiles.pickImage().then(submitImage));

  if (permission === 'denied' || !hasCamera) {
    return (
      <CameraUnavailableScreen
        {...stepProps}
        reason={hasCamera ? 'denied' : 'missing'}
        onOpenGallery={openGallery}
        onOpenSettings={() => links.openSystemSettings().catch(showErrorToast)}
      />
    );
  }
  if (photoUri !== null) {
    return (
      <PhotoCheckScreen
        {...stepProps}
        uri={photoUri}
        onRetake={() => setPhotoUri(null)}
        onAccept={() => step.run(() => mediaFiles.importImage(photoUri).then(submitImage))}
      />
    );
  }
  return (
    <CameraScreen
      {...stepProps}
      viewfinder={
        permission === 'granted' && (
          <Viewfinder
            ref={camera}
            isTorchOn={isTorchOn}
            onDeviceMissing={() => setHasCamera(false)}
          />
        )
      }
      isTorchOn={isTorchOn}
      onToggleTorch={() => setIsTorchOn(!isTorchOn)}
      onTakePhoto={() => step.run(takePhoto)}
      onOpenGallery={openGallery}
    />
  );
}
