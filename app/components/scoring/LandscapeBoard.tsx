import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Scoreboard } from '../../hooks/scoring/useScoreboard';
import { IconButton, SetScoreChips } from '../common';
import { BoardActions } from './BoardActions';
import { BoardNotices } from './BoardNotices';
import { BoardTitle } from './BoardTitle';
import { BreakTimer } from './BreakTimer';
import { DoubleTapGuard } from './DoubleTapGuard';
import { NextSetCard } from './NextSetCard';
import { ScorePanel } from './ScorePanel';
import { StartSetButton } from './StartSetButton';

interface LandscapeBoardProps {
  board: Scoreboard;
}

/** A table scoreboard: the two panels, with the controls in a column between them. */
export function LandscapeBoard({ board }: LandscapeBoardProps) {
  const { t } = useTranslation('scoring');
  const { width, height } = useWindowDimensions();
  const { state, sides, canPlay, openSheet } = board;

  return (
    <View style={styles.board}>
      <BoardNotices board={board} />
      <View style={styles.columns}>
        {state.isSetBreak ? (
          <View style={styles.timer}>
            <BreakTimer state={state} size={Math.min(height * 0.62, width * 0.25)} />
          </View>
        ) : (
          <View style={styles.fill}>
            <ScorePanel key={sides[0]} board={board} team={sides[0]} />
          </View>
        )}

        <View style={styles.controls}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.status}>
            <BoardTitle board={board} isStacked />
            <SetScoreChips sets={state.sets.filter((set) => set.finished)} style={styles.chips} />
          </ScrollView>
          <View style={styles.buttons}>
            {canPlay && !state.isSetBreak && (
              <IconButton
                icon="timer-outline"
                label={t('board.timeout')}
                onPress={() => openSheet({ name: 'timeout' })}
                style={styles.button}
              />
            )}
            <IconButton
              icon="ellipsis-horizontal"
              label={t('board.more')}
              onPress={() => openSheet({ name: 'menu' })}
              style={styles.button}
            />
          </View>
          <View style={styles.actions}>
            <BoardActions board={board} isStacked />
          </View>
        </View>

        {state.isSetBreak ? (
          <DoubleTapGuard key="setBreak" style={styles.nextSet}>
            <ScrollView alwaysBounceVertical={false}>
              <NextSetCard board={board} />
            </ScrollView>
            {canPlay && <StartSetButton board={board} style={styles.startSet} />}
          </DoubleTapGuard>
        ) : (
          // This panel replaces Start set, so a double tap on that button would score a point.
          <DoubleTapGuard key="panel" style={styles.fill}>
            <ScorePanel key={sides[1]} board={board} team={sides[1]} />
          </DoubleTapGuard>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, gap: 8, padding: 12 },
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row', gap: 12 },
  controls: { width: 148, gap: 8 },
  status: { flexGrow: 1, gap: 8 },
  chips: { flexGrow: 2, alignContent: 'flex-start' },
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flexGrow: 1 },
  actions: { gap: 8 },
  timer: { flex: 1, justifyContent: 'center' },
  nextSet: { flex: 1, gap: 8 },
  startSet: { minHeight: 60 },
});
