import type {Permission, PermissionStatus} from '../../../src/services/device/Permission';

export function createPreviewPermission(storageKey: string): Permission {
  function readStatus(): PermissionStatus {
    const status = localStorage.getItem(storageKey);
    return status === 'granted' || status === 'denied' ? status : 'undetermined';
  }

  return {
    getPermissionStatus: async () => readStatus(),
    async requestPermission() {
      const status = readStatus() === 'denied' ? 'denied' : 'granted';
      localStorage.setItem(storageKey, status);
      return status;
    },
  };
}
