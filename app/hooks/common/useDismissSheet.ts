import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useCallback, useContext } from 'react';

/**
 * Returns a function that goes back to the tabs if a sheet route is on top. Call it before opening
 * a screen from outside the app, because iOS presents every screen above a sheet as another sheet.
 */
export function useDismissSheet(): () => void {
  const container = useContext(NavigationContainerRefContext);
  return useCallback(() => {
    const options: NativeStackNavigationOptions | undefined = container?.getCurrentOptions();
    if (options?.presentation === 'modal') container?.dispatch(StackActions.popToTop());
  }, [container]);
}
