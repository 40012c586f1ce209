import { StyleSheet, View } from 'react-native';
import { radius, sizes, useColors } from '../../config/theme';
import { Icon, Text, Touchable, type IconName } from '../common';

interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  /** Makes the button a switch. */
  isChecked?: boolean;
  onPress(): void;
}

export function ToolbarButton({ icon, label, isChecked, onPress }: ToolbarButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View
        style={[
          styles.circle,
          { backgroundColor: isChecked ? colors.accentSurface : colors.surface },
        ]}
      >
        <Icon name={icon} color={isChecked ? 'accentText' : 'text'} />
      </View>
      <Text variant="caption" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: sizes.touchTarget, alignItems: 'center', gap: 2 },
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
