import { useEffect } from 'react';
import { useStores } from '../../context/StoresContext';
import { useLiveStatus } from './useLiveStatus';

export function useNativeLifecycle(): void {
  const { startNativeSync } = useStores();
  useEffect(() => startNativeSync(), [startNativeSync]);
  useLiveStatus();
}
