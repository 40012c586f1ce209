import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { isLineupEmpty } from '../../../models/scoring';
import { sizes } from '../../config/theme';
import type { Scoreboard } from '../../hooks/scoring/useScoreboard';
import { useScoreboardNavigation } from '../../hooks/scoring/useScoreboardNavigation';
import { IconButton, SetScoreChips } from '../common';
import { BoardActions } from './BoardActions';
import { BoardNotices } from './BoardNotices';
import { BoardTitle } from './BoardTitle';
import { BreakTimer } from './BreakTimer';
import { CourtView } from './CourtView';
import { DoubleTapGuard } from './DoubleTapGuard';
import { NextSetCard } from './NextSetCard';
import { ScorePanel } from './ScorePanel';
import { TimeoutButton } from './TimeoutButton';

/** Below this window height the court is only in its sheet. */
const MIN_HEIGHT_FOR_COURT = 740;

interface PortraitBoardProps {
  board: Scoreboard;
}

export function PortraitBoard({ board }: PortraitBoardProps) {
  const { t } = useTranslation('scoring');
  const { width, height } = useWindowDimensions();
  const { closeBoard } = useScoreboardNavigation(board);
  const { state, sides, canPlay, openSheet } = board;
  const finishedSets = state.sets.filter((set) => set.finished);
  const isInPlay = state.winner === null;
  const hasCourt =
    isInPlay &&
    height >= MIN_HEIGHT_FOR_COURT &&
    sides.some((team) => !isLineupEmpty(state.lineups[team]));

  return (
    <View style={styles.board}>
      <View style={styles.row}>
        <IconButton icon="chevron-down" label={t('board.close')} onPress={closeBoard} />
        <BoardTitle board={board} />
        <IconButton
          icon="ellipsis-horizontal"
          label={t('board.more')}
          onPress={() => openSheet({ name: 'menu' })}
        />
      </View>
      <BoardNotices board={board} />
      {finishedSets.length > 0 && <SetScoreChips sets={finishedSets} />}

      {state.isSetBreak ? (
        <DoubleTapGuard style={styles.fill}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.setBreak}>
            <BreakTimer state={state} size={Math.min(width * 0.68, height * 0.56 - 180)} />
            <NextSetCard board={board} />
          </ScrollView>
        </DoubleTapGuard>
      ) : (
        <>
          <View style={styles.panels}>
            {sides.map((team) => (
              <ScorePanel key={team} board={board} team={team} />
            ))}
          </View>
          {isInPlay && (
            <View style={styles.row}>
              {sides.map((team) => (
                <TimeoutButton key={team} board={board} team={team} />
              ))}
            </View>
          )}
          {hasCourt && (
            <CourtView
              board={board}
              onSelectPlayer={
                canPlay ? (player) => openSheet({ name: 'court', player }) : undefined
              }
            />
          )}
        </>
      )}

      <View style={[styles.row, styles.actions]}>
        <BoardActions board={board} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, gap: 8, paddingHorizontal: sizes.pageMargin, paddingVertical: 8 },
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  panels: { flex: 1, flexDirection: 'row', gap: 8 },
  setBreak: { flexGrow: 1, justifyContent: 'space-evenly', gap: 8 },
  actions: { minHeight: 64, justifyContent: 'center' },
});
