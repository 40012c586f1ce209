import { createStore } from 'zustand';
import type { Network } from '../../app/services/core/network';

/** Reports the state that it is given. It does not block any traffic. */
export function createFakeNetwork(): Network & { setConnected(isConnected: boolean): void } {
  const connection = createStore(() => true);
  return {
    subscribe(listener) {
      listener(connection.getState());
      return connection.subscribe((isConnected) => listener(isConnected));
    },
    setConnected: (isConnected) => connection.setState(isConnected),
  };
}
