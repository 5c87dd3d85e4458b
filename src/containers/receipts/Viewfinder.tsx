import {useIsFocused} from '@react-navigation/native';
import {useEffect, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../../contexts/ServicesContext';
import type {CameraViewProps} from '../../services/device/Camera';

function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function MountReporter({onMount}: {onMount: () => void}) {
  useEffect(() => {
    onMount();
  }, [onMount]);
  return null;
}

interface Props extends Pick<CameraViewProps, 'ref' | 'isTorchOn'> {
  onDeviceMissing: () => void;
}

/** Holds the camera only while its screen is focused and the app is in the foreground. */
export function Viewfinder({onDeviceMissing, ...cameraProps}: Props) {
  const {CameraView} = useServices().camera;
  const isFocused = useIsFocused();
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  return (
    <CameraView
      {...cameraProps}
      isActive={isFocused && appState === 'active'}
      noDeviceFallback={<MountReporter onMount={onDeviceMissing} />}
    />
  );
}
