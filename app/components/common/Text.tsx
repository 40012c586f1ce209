import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { typography, useColors, type ColorName } from '../../config/theme';

const MAX_FONT_SCALE = 1.6;
const LINE_HEIGHT_RATIO = 1.2;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Replaces the variant's font size, and its line height to match. */
  size?: number;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  size,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  const sizeStyle = size
    ? { fontSize: size, lineHeight: Math.ceil(size * LINE_HEIGHT_RATIO) }
    : null;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[typography[variant], { color: colors[color], textAlign: align }, sizeStyle, style]}
    />
  );
}
