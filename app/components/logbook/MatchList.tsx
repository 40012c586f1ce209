import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildLogbookItems, type LogbookItem } from '../../../models/logbook/listItems';
import type { MatchView } from '../../../models/matches';
import { sizes } from '../../config/theme';
import { useMatchActions } from '../../hooks/matches/useMatchActions';
import { PullToRefresh } from '../common';
import { MonthHeading } from './MonthHeading';
import { SwipeableMatchRow } from './SwipeableMatchRow';

// Half of FlashList's default. A filter change re-renders every row within twice this distance.
const DRAW_DISTANCE = 125;

export type MatchListRef = FlashListRef<LogbookItem<MatchView>>;

interface MatchListProps {
  /** Newest first. */
  matches: readonly MatchView[];
  removeLabel: string;
  onRemove(match: MatchView): void;
  header?: ReactElement;
  emptyState: ReactElement;
  ref?: Ref<MatchListRef>;
}

export function MatchList({
  matches,
  removeLabel,
  onRemove,
  header,
  emptyState,
  ref,
}: MatchListProps) {
  const { refresh } = useMatchActions();
  const items = useMemo(() => buildLogbookItems(matches), [matches]);

  function renderItem({ item }: { item: LogbookItem<MatchView> }) {
    if (item.type === 'month')
      return <MonthHeading monthStart={item.monthStart} matchCount={item.matchCount} />;
    return <SwipeableMatchRow match={item.match} removeLabel={removeLabel} onRemove={onRemove} />;
  }

  return (
    <FlashList
      ref={ref}
      testID="match-list"
      data={items}
      renderItem={renderItem}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      ListHeaderComponent={header}
      ListEmptyComponent={<View style={styles.empty}>{emptyState}</View>}
      refreshControl={<PullToRefresh onRefresh={refresh} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: 24 },
  empty: { flexGrow: 1, paddingHorizontal: sizes.pageMargin, paddingTop: 12 },
});
