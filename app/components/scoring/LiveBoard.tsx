import { useWindowDimensions } from 'react-native';
import type { MatchView } from '../../../models/matches';
import { useScoreboard } from '../../hooks/scoring/useScoreboard';
import { useScoreboardEffects } from '../../hooks/scoring/useScoreboardEffects';
import { BoardSheets } from './BoardSheets';
import { LandscapeBoard } from './LandscapeBoard';
import { PortraitBoard } from './PortraitBoard';

interface LiveBoardProps {
  match: MatchView;
}

/** The scoreboard. The scorer and viewers share it, and differ only in the controls they get. */
export function LiveBoard({ match }: LiveBoardProps) {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const board = useScoreboard(match);
  useScoreboardEffects(board);

  return (
    <>
      {isLandscape ? <LandscapeBoard board={board} /> : <PortraitBoard board={board} />}
      <BoardSheets board={board} isLandscape={isLandscape} />
    </>
  );
}
