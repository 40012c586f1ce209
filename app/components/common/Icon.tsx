import Ionicons from '@expo/vector-icons/Ionicons';
import { useColors, type ColorName } from '../../config/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon; the control around it carries the label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
