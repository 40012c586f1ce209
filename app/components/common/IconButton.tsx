import { StyleSheet, View } from 'react-native';
import { radius, sizes, useColors, type ColorName } from '../../config/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  background?: ColorName | null;
  hasBadge?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  background = 'surface',
  hasBadge,
  style,
  ...props
}: IconButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      {...props}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon} color={color} />
      {hasBadge && <View style={[styles.badge, { backgroundColor: colors.danger }]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  badge: { position: 'absolute', top: 9, right: 9, width: 9, height: 9, borderRadius: radius.pill },
});
