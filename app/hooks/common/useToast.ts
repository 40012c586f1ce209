import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Toast } from 'react-native-toast-notifications';
import { useErrorMessage } from './useErrorMessage';

function showToast(message: string, type: 'success' | 'danger'): void {
  Toast.hideAll();
  Toast.show(message, { type });
  AccessibilityInfo.announceForAccessibility(message);
}

export function useToast() {
  const getErrorMessage = useErrorMessage();
  return useMemo(
    () => ({
      showMessage: (message: string) => showToast(message, 'success'),
      showError: (error: unknown) => showToast(getErrorMessage(error), 'danger'),
    }),
    [getErrorMessage],
  );
}
