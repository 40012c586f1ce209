import { useEffect, useRef, useState } from 'react';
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
  onPress(): void;
  onRemove(): void;
}

/** Offers `onRemove` by a swipe, a long press and a screen reader action. */
export function SwipeableMatchRow({
  match,
  removeLabel,
  onPress,
  onRemove,
}: SwipeableMatchRowProps) {
  const colors = useColors();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [openMatchId, setOpenMatchId] = useState<string | null>(null);
  const isOpen = openMatchId === match.id;
  const closeRow = () => swipeableRef.current?.close();

  // The list recycles rows, and another match must not inherit the open action.
  useEffect(() => {
    if (openMatchId !== null && !isOpen) swipeableRef.current?.close();
  }, [isOpen, openMatchId]);

  function removeMatch() {
    closeRow();
    onRemove();
  }

  const renderAction = () => (
    <Touchable
      aria-label={removeLabel}
      aria-hidden={!isOpen}
      onPress={removeMatch}
      style={[styles.action, { backgroundColor: colors.danger }]}
    >
      <Icon name="trash-outline" size={20} color="background" />
      <Text variant="secondaryStrong" color="background" numberOfLines={1} adjustsFontSizeToFit>
        {removeLabel}
      </Text>
    </Touchable>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      renderRightActions={renderAction}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setOpenMatchId(match.id)}
      onSwipeableClose={() => setOpenMatchId(null)}
    >
      <View style={[styles.row, { backgroundColor: colors.background }]}>
        <MatchRow
          match={match}
          onPress={isOpen ? () => undefined : onPress}
          onLongPress={isOpen ? undefined : onRemove}
          accessibilityActions={[{ name: 'remove', label: removeLabel }]}
          onAccessibilityAction={onRemove}
        />
        <Divider />
      </View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: sizes.pageMargin },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
  },
});
