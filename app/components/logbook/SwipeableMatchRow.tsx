import { useNavigation } from '@react-navigation/native';
import { createContext, memo, use, useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { MatchView } from '../../../models/matches';
import { sizes, useColors } from '../../config/theme';
import { Divider, Icon, Text, Touchable } from '../common';
import { MatchRow } from '../home/MatchRow';

const ACTION_WIDTH = 104;

// Swipeable recreates its worklets on each render. The match bypasses it through a context, so
// that recycling a row re-renders only the row's content.
const RowMatchContext = createContext<MatchView | null>(null);

interface RemovalProps {
  removeLabel: string;
  onRemove(match: MatchView): void;
}

interface SwipeableMatchRowProps extends RemovalProps {
  match: MatchView;
}

/** Opens the match's detail. Offers `onRemove` by a swipe, a long press and a screen reader action. */
export function SwipeableMatchRow({ match, ...removalProps }: SwipeableMatchRowProps) {
  return (
    <RowMatchContext value={match}>
      <SwipeContainer {...removalProps} />
    </RowMatchContext>
  );
}

const SwipeContainer = memo(function SwipeContainer(removalProps: RemovalProps) {
  const colors = useColors();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);
  // Stable, because Swipeable rebuilds its gestures whenever a callback changes.
  const markOpen = useCallback(() => setIsOpen(true), []);
  const markClosed = useCallback(() => setIsOpen(false), []);
  const closeRow = useCallback(() => {
    swipeableRef.current?.close();
    setIsOpen(false);
  }, []);

  const renderAction = () => (
    <View style={[styles.actionArea, { backgroundColor: colors.danger }]}>
      {isOpen && <RemoveAction {...removalProps} onClose={closeRow} />}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      renderRightActions={renderAction}
      overshootRight={false}
      onSwipeableOpenStartDrag={markOpen}
      onSwipeableClose={markClosed}
    >
      <View style={[styles.row, { backgroundColor: colors.background }]}>
        <RowContent {...removalProps} isOpen={isOpen} />
        <Divider />
      </View>
    </Swipeable>
  );
});

function useRowMatch(): MatchView {
  const match = use(RowMatchContext);
  if (!match) throw new Error('useRowMatch: RowMatchContext has no provider');
  return match;
}

function RowContent({ removeLabel, onRemove, isOpen }: RemovalProps & { isOpen: boolean }) {
  const navigation = useNavigation();
  const match = useRowMatch();
  return (
    <MatchRow
      match={match}
      onPress={() => !isOpen && navigation.navigate('MatchDetail', { matchId: match.id })}
      onLongPress={isOpen ? undefined : () => onRemove(match)}
      accessibilityActions={[{ name: 'remove', label: removeLabel }]}
      onAccessibilityAction={() => onRemove(match)}
    />
  );
}

function RemoveAction({ removeLabel, onRemove, onClose }: RemovalProps & { onClose(): void }) {
  const match = useRowMatch();
  const [swipedMatchId] = useState(match.id);

  // The list recycles rows, and another match must not inherit the open action.
  useEffect(() => {
    if (match.id !== swipedMatchId) onClose();
  }, [match.id, onClose, swipedMatchId]);

  function removeMatch() {
    onClose();
    onRemove(match);
  }

  return (
    <Touchable aria-label={removeLabel} onPress={removeMatch} style={styles.action}>
      <Icon name="trash-outline" size={20} color="background" />
      <Text variant="secondaryStrong" color="background" numberOfLines={1} adjustsFontSizeToFit>
        {removeLabel}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: sizes.pageMargin },
  actionArea: { width: ACTION_WIDTH },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 8 },
});
