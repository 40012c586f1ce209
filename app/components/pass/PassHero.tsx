import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../config/theme';
import { Ball, Card, Icon, Text } from '../common';

const BENEFITS = ['matches', 'rivalry', 'leagues', 'apps'] as const;

export function PassHero({ headline }: { headline: string }) {
  const { t } = useTranslation('pass');
  return (
    <Card background="accent" style={styles.card}>
      <View style={styles.ball}>
        <Ball size={220} seamOpacity={0.12} seamWidth={2} />
      </View>
      <Text variant="title" size={28} color="onAccent">
        {headline}
      </Text>
      {BENEFITS.map((benefit) => (
        <View key={benefit} style={styles.benefit}>
          <Icon name="checkmark-circle" color="onAccent" />
          <Text variant="bodyStrong" color="onAccent" style={styles.benefitText}>
            {t(`benefits.${benefit}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, padding: 20, borderRadius: radius.large, overflow: 'hidden' },
  ball: { position: 'absolute', top: -30, right: -70 },
  benefit: { flexDirection: 'row', gap: 8 },
  benefitText: { flex: 1 },
});
