import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColorsContext, darkColors, radius, useColors } from '../../config/theme';
import { Ball } from '../common';

interface HeroCardProps {
  children: ReactNode;
}

/** A card that is dark in both themes, with the ball's seams in its corner. */
export function HeroCard({ children }: HeroCardProps) {
  const colors = useColors();
  return (
    <View style={[styles.card, { backgroundColor: colors.hero }]}>
      <ColorsContext value={darkColors}>
        <View style={styles.ball}>
          <Ball size={180} color="white" seamWidth={2.5} />
        </View>
        {children}
      </ColorsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 16, borderRadius: radius.large, overflow: 'hidden' },
  ball: { position: 'absolute', top: -48, right: -40, opacity: 0.07 },
});
