import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import type { ColorName } from '../../config/theme';
import { Text } from '../common';

// Proportions of Barlow Condensed Bold, relative to the font size.
const DIGIT_WIDTH = 0.58;
const DIGIT_HEIGHT = 0.72;
const LINE_HEIGHT = 1.22;
const MIN_FONT_SIZE = 40;

interface ScoreDigitsProps {
  value: number;
  color: ColorName;
  panelSize: { width: number; height: number };
  /** The height that the panel's name and serve pill take together. */
  reservedHeight: number;
}

/** The score, as large as its panel allows. It pulses when it changes. */
export function ScoreDigits({ value, color, panelSize, reservedHeight }: ScoreDigitsProps) {
  const scale = useSharedValue(1);
  const shownValue = useRef(value);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (shownValue.current === value) return;
    shownValue.current = value;
    scale.set(withSequence(withTiming(1.1, { duration: 70 }), withTiming(1, { duration: 150 })));
  }, [value, scale]);

  const digitCount = Math.max(2, String(value).length);
  const fittingSize = Math.min(
    panelSize.width / (digitCount * DIGIT_WIDTH),
    (panelSize.height - reservedHeight) / DIGIT_HEIGHT,
    panelSize.height / LINE_HEIGHT,
  );

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.digits, animatedStyle]}>
      <Text
        variant="number"
        size={Math.floor(Math.max(MIN_FONT_SIZE, fittingSize))}
        color={color}
        allowFontScaling={false}
      >
        {value}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  digits: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
