import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ColorsContext, radius, sizes, useColors } from '../../config/theme';
import { useFocusedInputScroll } from '../../hooks/common/useFocusedInputScroll';
import { IconButton } from './IconButton';
import { Text } from './Text';

const SLIDE_DURATION_MS = 220;
const PANEL_PADDING = 16;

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
  const { width, height } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const { scrollViewRef, contentRef, scrollToFocusedInput } =
    useFocusedInputScroll(isKeyboardVisible);
  const bottomPadding = Math.max(insets.bottom, PANEL_PADDING);
  // In landscape the keyboard leaves room for a field and the footer, but not for the header too.
  const hasHeader = !isKeyboardVisible || height > width;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, so it may also cover the padding that clears it.
      keyboardVerticalOffset={PANEL_PADDING - bottomPadding}
      style={[
        styles.backdrop,
        { backgroundColor: colors.scrim, paddingTop: hasHeader ? insets.top + 16 : insets.top },
      ]}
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
            paddingBottom: bottomPadding,
          },
        ]}
      >
        {hasHeader && (
          <View style={styles.header}>
            <Text variant="heading" role="heading" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('close')} onPress={onClose} />
          </View>
        )}
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          onLayout={scrollToFocusedInput}
        >
          <View ref={contentRef} collapsable={false} style={styles.content}>
            {children}
          </View>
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
    paddingTop: PANEL_PADDING,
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
