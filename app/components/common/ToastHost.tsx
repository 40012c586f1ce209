import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastProvider } from 'react-native-toast-notifications';
import { Banner } from './Banner';

interface ToastHostProps {
  children: ReactNode;
}

export function ToastHost({ children }: ToastHostProps) {
  const insets = useSafeAreaInsets();
  return (
    <ToastProvider
      placement="top"
      offsetTop={insets.top + 8}
      duration={3500}
      renderToast={({ type, message }) => (
        <View role="alert" style={styles.toast}>
          <Banner
            tone="inverse"
            icon={type === 'danger' ? 'alert-circle' : 'checkmark-circle'}
            title={String(message)}
          />
        </View>
      )}
    >
      {children}
    </ToastProvider>
  );
}

const styles = StyleSheet.create({ toast: { width: '92%', maxWidth: 420, marginBottom: 4 } });
