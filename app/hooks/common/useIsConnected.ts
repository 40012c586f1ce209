import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';

export function useIsConnected(): boolean {
  const { network } = useServices();
  const [isConnected, setIsConnected] = useState(true);
  useEffect(() => network.subscribe(setIsConnected), [network]);
  return isConnected;
}
