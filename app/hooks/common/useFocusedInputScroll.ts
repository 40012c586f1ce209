import { useRef } from 'react';
import { TextInput, type LayoutChangeEvent, type ScrollView, type View } from 'react-native';

const INPUT_MARGIN = 12;

/** Keeps the focused input in view when the keyboard shrinks the scroll view around it. */
export function useFocusedInputScroll(isKeyboardVisible: boolean) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function scrollToFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!isKeyboardVisible || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const offset = Math.max(0, top + height + INPUT_MARGIN - layout.height);
        scrollViewRef.current?.scrollTo({ y: offset, animated: false });
      },
    );
  }

  return { scrollViewRef, contentRef, scrollToFocusedInput };
}
