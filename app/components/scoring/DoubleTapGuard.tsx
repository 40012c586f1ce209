import { useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { DOUBLE_TAP_WINDOW_MS } from '../../hooks/scoring/useScoreboardEffects';

/** Ignores touches at first, so that a second tap on the control that it replaces lands on nothing. */
export function DoubleTapGuard({ style, ...props }: ViewProps) {
  const [isGuarding, setIsGuarding] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsGuarding(false), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return <View {...props} style={[style, styles[isGuarding ? 'guarding' : 'open']]} />;
}

const styles = StyleSheet.create({
  guarding: { pointerEvents: 'none' },
  open: { pointerEvents: 'auto' },
});
