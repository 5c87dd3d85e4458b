import {useCallback, useEffect} from 'react';
import {create} from 'zustand';
import {showErrorToast} from '../components/feedback/toasts';
import {useServices} from '../contexts/ServicesContext';
import type {PermissionStatus} from '../services/device/Permission';
import {useOnForeground} from './useOnForeground';

export interface ReminderPermission {
  status: PermissionStatus;
  /** Shows the system prompt or, once that has been answered, the system settings. */
  onChange: () => void;
}

/** The permission belongs to the device, so every screen and session shares it. */
const usePermissionStore = create<{status: PermissionStatus}>(() => ({status: 'undetermined'}));

function setPermissionStatus(status: PermissionStatus): void {
  usePermissionStore.setState({status});
}

export function useReminderPermission(): ReminderPermission {
  const {notifications, links} = useServices();
  const status = usePermissionStore(state => state.status);
  const changePermission = () =>
    status === 'undetermined'
      ? notifications.requestPermission().then(setPermissionStatus)
      : links.openSystemSettings();
  return {status, onChange: () => changePermission().catch(showErrorToast)};
}

/** Reads the permission at start, and on return from the system settings. */
export function useReminderPermissionRefresh(): void {
  const {notifications, crashReporter} = useServices();
  const refreshStatus = useCallback(() => {
    notifications
      .getPermissionStatus()
      .then(setPermissionStatus, error => crashReporter.reportError(error));
  }, [notifications, crashReporter]);
  useEffect(refreshStatus, [refreshStatus]);
  useOnForeground(refreshStatus);
}
