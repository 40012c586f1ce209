import { StyleSheet, View } from 'react-native';
import { radius, useColors } from '../../config/theme';
import { Icon, Text, type IconName } from '../common';

interface FeatureListProps {
  features: { icon: IconName; title: string; text?: string }[];
}

export function FeatureList({ features }: FeatureListProps) {
  const colors = useColors();
  return (
    <View style={styles.list}>
      {features.map(({ icon, title, text }) => (
        <View key={title} style={styles.row}>
          <View style={[styles.badge, { backgroundColor: colors.accentSurface }]}>
            <Icon name={icon} size={20} color="accentText" />
          </View>
          <View style={styles.texts}>
            <Text variant="bodyStrong">{title}</Text>
            {text ? <Text color="textMuted">{text}</Text> : null}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 16 },
  row: { flexDirection: 'row', gap: 12 },
  badge: {
    width: 40,
    height: 40,
    borderRadius: radius.medium,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: { flex: 1, justifyContent: 'center' },
});
