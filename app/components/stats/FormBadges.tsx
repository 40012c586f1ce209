import { StyleSheet, View } from 'react-native';

import type { MatchResult } from '../../../models/stats';
import { ResultBadge } from '../common';

interface FormBadgesProps {
  form: MatchResult[];
}

export function FormBadges({ form }: FormBadgesProps) {
  return (
    <View style={styles.row}>
      {form.map((result, index) => (
        <ResultBadge key={index} result={result} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 4 } });
