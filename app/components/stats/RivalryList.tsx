import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { computeRivalries, type Period, type StatsMatch } from '../../../models/stats';
import { sizes } from '../../config/theme';
import { RivalryCard } from './RivalryCard';

interface RivalryListProps {
  matches: readonly StatsMatch[];
  period: Period;
}

export function RivalryList({ matches, period }: RivalryListProps) {
  const navigation = useNavigation();
  const rivalries = useMemo(() => computeRivalries(matches), [matches]);
  return (
    <FlashList
      data={rivalries}
      keyExtractor={({ key }) => key}
      renderItem={({ item }) => (
        <RivalryCard
          rivalry={item}
          onPress={() => navigation.navigate('Rivalry', { opponentKey: item.key, period })}
        />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.pageMargin, paddingTop: 4, paddingBottom: 12 },
});
