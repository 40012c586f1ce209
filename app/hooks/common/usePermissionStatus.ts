import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Permission } from '../../services/core/permission';

type PermissionStatus = 'pending' | 'granted' | 'denied';

/** Requests `permission` on mount, and checks it again when the user returns from Settings. */
export function usePermissionStatus(permission: Permission): PermissionStatus {
  const [status, setStatus] = useState<PermissionStatus>('pending');

  useEffect(() => {
    const updateStatus = (isGranted: boolean) => setStatus(isGranted ? 'granted' : 'denied');
    void permission.requestPermission().then(updateStatus);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void permission.hasPermission().then(updateStatus);
    });
    return () => subscription.remove();
  }, [permission]);

  return status;
}
