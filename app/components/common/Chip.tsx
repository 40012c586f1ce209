import { StyleSheet, View } from 'react-native';
import { radius, sizes, useColors, type ColorName } from '../../config/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  onPress(): void;
  /** With `role="radio"` or `role="checkbox"`, screen readers also get this state. */
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  background?: ColorName;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  trailingIcon,
  background = 'surface',
  style,
  ...props
}: ChipProps) {
  const colors = useColors();
  const color = isSelected ? 'accentText' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-checked={props.role ? isSelected : undefined}
      onPress={() => onPress()}
      {...props}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.chip,
          { backgroundColor: colors[isSelected ? 'accentSurface' : background] },
          isSelected && { borderColor: colors.accent },
        ]}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="secondaryStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
