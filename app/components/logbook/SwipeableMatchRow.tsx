import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { MatchView } from '../../../models/matches';
import { sizes, useColors } from '../../config/theme';
import { Divider, Icon, Text, Touchable } from '../common';
import { MatchRow } from '../home/MatchRow';

const ACTION_WIDTH = 104;

interface SwipeableMatchRowProps {
  match: MatchView;
  removeLabel: string;
  onRemove(match: MatchView): void;
}

/** Opens the match's detail. Offers `onRemove` by a swipe, a long press and a screen reader action. */
export const SwipeableMatchRow = memo(function SwipeableMatchRow({
  match,
  removeLabel,
  onRemove,
}: SwipeableMatchRowProps) {
  const navigation = useNavigation();
  const colors = useColors();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);
  // Stable, because Swipeable rebuilds its gestures whenever a callback changes.
  const markOpen = useCallback(() => setIsOpen(true), []);
  const markClosed = useCallback(() => setIsOpen(false), []);

  // The list recycles rows, and another match must not inherit the open action.
  useEffect(() => {
    const swipeable = swipeableRef.current;
    return isOpen ? () => swipeable?.close() : undefined;
  }, [isOpen, match.id]);

  function removeMatch() {
    markClosed();
    onRemove(match);
  }

  const renderAction = () => (
    <View style={[styles.actionArea, { backgroundColor: colors.danger }]}>
      {isOpen && (
        <Touchable aria-label={removeLabel} onPress={removeMatch} style={styles.action}>
          <Icon name="trash-outline" size={20} color="background" />
          <Text variant="secondaryStrong" color="background" numberOfLines={1} adjustsFontSizeToFit>
            {removeLabel}
          </Text>
        </Touchable>
      )}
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
        <MatchRow
          match={match}
          onPress={() => !isOpen && navigation.navigate('MatchDetail', { matchId: match.id })}
          onLongPress={isOpen ? undefined : removeMatch}
          accessibilityActions={[{ name: 'remove', label: removeLabel }]}
          onAccessibilityAction={removeMatch}
        />
        <Divider />
      </View>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: sizes.pageMargin },
  actionArea: { width: ACTION_WIDTH },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 8 },
});
