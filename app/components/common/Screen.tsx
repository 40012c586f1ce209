import { useContext, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, useColors } from '../../config/theme';
import { PresentationContext } from '../../context/PresentationContext';
import { PullToRefresh } from './PullToRefresh';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

const FOOTER_PADDING = 12;

interface ScreenProps extends ScreenHeaderProps {
  /** Replaces the standard header; null leaves it out. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls itself or fills the screen. It then gets no page margin. */
  isScrollable?: boolean;
  onRefresh?(): Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  onRefresh,
  contentStyle,
  children,
  ...headerProps
}: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const presentation = useContext(PresentationContext);
  const [footerHeight, setFooterHeight] = useState(0);
  // An iOS page sheet starts below the status bar, and the tab bar covers the home indicator.
  const topInset = presentation === 'sheet' && Platform.OS === 'ios' ? 8 : insets.top;
  const bottomInset = presentation === 'tab' ? 0 : insets.bottom;

  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: topInset,
          paddingBottom: bottomInset,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {header === undefined ? <ScreenHeader {...headerProps} /> : header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + 32}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
          style={styles.fill}
          contentContainerStyle={[styles.content, contentStyle]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { backgroundColor: colors.background }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: 16,
    paddingHorizontal: sizes.pageMargin,
    paddingTop: 4,
    paddingBottom: 24,
  },
  footer: { gap: 8, paddingHorizontal: sizes.pageMargin, paddingVertical: FOOTER_PADDING },
});
