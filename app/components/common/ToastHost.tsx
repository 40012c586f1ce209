import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { ToastProvider } from 'react-native-toast-notifications';
import { Banner } from './Banner';

const TOAST_DURATION_MS = 3500;

interface ToastHostProps {
  children: ReactNode;
}

export function ToastHost({ children }: ToastHostProps) {
  const topOffset = useSafeAreaInsets().top + 8;
  return (
    <ToastProvider
      placement="top"
      offsetTop={topOffset}
      duration={TOAST_DURATION_MS}
      renderToast={({ type, message }) => (
        <ToastBanner message={String(message)} isError={type === 'danger'} topOffset={topOffset} />
      )}
    >
      {children}
    </ToastProvider>
  );
}

interface ToastBannerProps {
  message: string;
  isError: boolean;
  topOffset: number;
}

function ToastBanner({ message, isError, topOffset }: ToastBannerProps) {
  const banner = (
    <View role="alert" style={styles.toast}>
      <Banner tone="inverse" icon={isError ? 'alert-circle' : 'checkmark-circle'} title={message} />
    </View>
  );
  if (Platform.OS !== 'ios') return banner;

  // iOS presents sheets above the root view. An overlay mounted with the toast is above them too.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      <View style={[styles.overlay, { top: topOffset }]}>{banner}</View>
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', pointerEvents: 'none' },
  toast: { width: '92%', maxWidth: 420 },
});
