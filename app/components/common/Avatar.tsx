import { StyleSheet, View } from 'react-native';
import { radius, useColors, type ColorName } from '../../config/theme';
import { useFormatters } from '../../hooks/common/useFormatters';
import { Icon } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  /** Null draws an anonymous figure. */
  name: string | null;
  size?: number;
  background?: ColorName;
  color?: ColorName;
}

function getInitials(name: string): string {
  const words = name.split(/[\s_@]+/).filter(Boolean);
  return words
    .slice(0, 2)
    .map((word) => [...word][0])
    .join('');
}

export function Avatar({ name, size = 40, background = 'border', color = 'text' }: AvatarProps) {
  const colors = useColors();
  const { formatUpperCase } = useFormatters();
  const initials = getInitials(name ?? '');
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      {initials ? (
        <Text variant="bodyStrong" size={size * 0.37} color={color} allowFontScaling={false}>
          {formatUpperCase(initials)}
        </Text>
      ) : (
        <Icon name="person" size={size * 0.45} color={color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
