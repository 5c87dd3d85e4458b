import {useCallback, useEffect, useState} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {useOnForeground} from '../../hooks/useOnForeground';
import type {PermissionStatus} from '../../services/device/Permission';

/** Asks for the permission on mount, and reads it again on each return from the settings. */
export function useCameraPermission(): PermissionStatus {
  const {camera} = useServices();
  const [status, setStatus] = useState<PermissionStatus>('undetermined');

  // Android reports `undetermined` again after a first refusal, which must not prompt in a loop.
  const applyStatus = useCallback((request: Promise<PermissionStatus>) => {
    request.then(
      result => setStatus(result === 'granted' ? 'granted' : 'denied'),
      () => setStatus('denied'),
    );
  }, []);

  useEffect(() => {
    async function ensurePermission() {
      const currentStatus = await camera.getPermissionStatus();
      return currentStatus === 'undetermined' ? camera.requestPermission() : currentStatus;
    }
    applyStatus(ensurePermission());
  }, [camera, applyStatus]);
  useOnForeground(
    useCallback(() => applyStatus(camera.getPermissionStatus()), [camera, applyStatus]),
  );

  return status;
}
