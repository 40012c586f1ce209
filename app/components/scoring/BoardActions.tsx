import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Scoreboard } from '../../hooks/scoring/useScoreboard';
import { useScoreboardNavigation } from '../../hooks/scoring/useScoreboardNavigation';
import { useVoiceSetting } from '../../hooks/scoring/useVoiceSetting';
import { Button } from '../common';
import { TakeOverButton } from '../matches/TakeOverButton';
import { ScorerLabel } from './ScorerLabel';
import { StartSetButton } from './StartSetButton';
import { ToolbarButton } from './ToolbarButton';
import { UndoButton } from './UndoButton';

interface BoardActionsProps {
  board: Scoreboard;
  /** Stacks the essential actions for the landscape board, whose menu holds the others. */
  isStacked?: boolean;
}

/** The actions at the foot of the board, for the phone's role and the match's status. */
export function BoardActions({ board, isStacked }: BoardActionsProps) {
  const { t } = useTranslation('scoring');
  const { openSummary } = useScoreboardNavigation(board);
  const { match, state, isScorer, sendCommand } = board;
  const fillStyle = !isStacked && styles.fill;

  if (!match.isController) {
    if (state.status === 'finished')
      return <Button label={t('board.summary')} onPress={openSummary} style={fillStyle} />;
    return (
      <View style={[styles.viewerActions, fillStyle]}>
        <ScorerLabel match={match} />
        <TakeOverButton match={match} />
      </View>
    );
  }
  // The watch is scoring through this phone, and its banner offers Take over.
  if (!isScorer) return isStacked ? null : <Toolbar board={board} />;

  if (state.status === 'paused' || state.status === 'abandoned') {
    return (
      <Button
        label={t('board.resume')}
        icon={isStacked ? undefined : 'play'}
        onPress={() => sendCommand({ type: 'resumeMatch' })}
        style={fillStyle}
      />
    );
  }

  return (
    <>
      <UndoButton board={board} style={fillStyle} />
      {!isStacked && state.isSetBreak && <StartSetButton board={board} style={styles.startSet} />}
      {!isStacked && !state.isSetBreak && <Toolbar board={board} />}
    </>
  );
}

function Toolbar({ board }: Pick<BoardActionsProps, 'board'>) {
  const { t } = useTranslation('scoring');
  const { isVoiceEnabled, setVoiceEnabled } = useVoiceSetting();
  const { canShare, openShare, pauseMatch } = useScoreboardNavigation(board);
  return (
    <>
      <ToolbarButton
        icon={isVoiceEnabled ? 'volume-high' : 'volume-mute-outline'}
        label={t('board.voice')}
        isChecked={isVoiceEnabled}
        onPress={() => setVoiceEnabled(!isVoiceEnabled)}
      />
      {canShare && (
        <ToolbarButton icon="qr-code-outline" label={t('board.share')} onPress={openShare} />
      )}
      {board.canPlay && (
        <ToolbarButton icon="pause" label={t('board.pause')} onPress={pauseMatch} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  viewerActions: { gap: 8 },
  startSet: { flex: 1, minHeight: 60 },
});
