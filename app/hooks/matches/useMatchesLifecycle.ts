import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useMatchActions } from './useMatchActions';

export function useMatchesLifecycle(): void {
  const { start, refresh } = useMatchActions();

  useEffect(() => start(), [start]);

  // The system may have closed the app's connections while it was in the background.
  useEffect(() => {
    let wasInBackground = false;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') wasInBackground = true;
      if (appState !== 'active' || !wasInBackground) return;
      wasInBackground = false;
      void refresh();
    });
    return () => subscription.remove();
  }, [refresh]);
}
