import type { Scoreboard } from '../../hooks/scoring/useScoreboard';
import { BoardMenu } from './BoardMenu';
import { CourtSheet } from './CourtSheet';
import { FirstServerSheet } from './FirstServerSheet';
import { LineupSheet } from './LineupSheet';
import { RallyLogSheet } from './RallyLogSheet';
import { TimeoutSheet } from './TimeoutSheet';

interface BoardSheetsProps {
  board: Scoreboard;
  isLandscape: boolean;
}

export function BoardSheets({ board, isLandscape }: BoardSheetsProps) {
  const { sheet } = board;
  return (
    <>
      <BoardMenu board={board} isLandscape={isLandscape} />
      {sheet?.name === 'rallyLog' && <RallyLogSheet board={board} />}
      {sheet?.name === 'court' && <CourtSheet board={board} initialPlayer={sheet.player} />}
      {sheet?.name === 'timeout' && <TimeoutSheet board={board} />}
      {sheet?.name === 'lineups' && <LineupSheet board={board} />}
      {sheet?.name === 'firstServer' && <FirstServerSheet board={board} />}
    </>
  );
}
