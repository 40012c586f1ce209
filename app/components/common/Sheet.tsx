import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ColorsContext, radius, sizes, useColors } from '../../config/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

const SLIDE_DURATION_MS = 220;

interface SheetProps {
  isVisible: boolean;
  title: string;
  /** Called by the close button, the backdrop and Android's back button. */
  onClose(): void;
  /** Called on iOS once the sheet has left the screen. */
  onDismiss?(): void;
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet as high as its content, for a choice or a short form. */
export function Sheet({ isVisible, onDismiss, ...props }: SheetProps) {
  return (
    <Modal
      visible={isVisible}
      aria-label={props.title}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={props.onClose}
      onDismiss={onDismiss}
    >
      <ColorsContext value={null}>
        <SheetPanel {...props} />
      </ColorsContext>
    </Modal>
  );
}

function SheetPanel({ title, onClose, footer, children }: Omit<SheetProps, 'isVisible'>) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.backdrop, { backgroundColor: colors.scrim, paddingTop: insets.top + 16 }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View
        entering={SlideInDown.duration(SLIDE_DURATION_MS)}
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          {
            backgroundColor: colors.background,
            borderColor: colors.border,
            paddingBottom: Math.max(insets.bottom, 16),
          },
        ]}
      >
        <View style={styles.header}>
          <Text variant="heading" role="heading" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label={t('close')} onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer ? <View style={styles.content}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    gap: 12,
    paddingTop: 16,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.large,
    borderTopRightRadius: radius.large,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: sizes.pageMargin,
  },
  title: { flex: 1 },
  content: { gap: 16, paddingHorizontal: sizes.pageMargin },
});
