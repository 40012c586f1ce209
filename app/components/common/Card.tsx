import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, useColors, type ColorName } from '../../config/theme';

interface CardProps extends ViewProps {
  background?: ColorName;
}

export function Card({ background = 'surface', style, ...props }: CardProps) {
  const colors = useColors();
  return <View {...props} style={[styles.card, { backgroundColor: colors[background] }, style]} />;
}

const styles = StyleSheet.create({ card: { gap: 12, padding: 16, borderRadius: radius.medium } });
