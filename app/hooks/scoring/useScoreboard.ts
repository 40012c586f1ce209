import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { MatchView } from '../../../models/matches';
import {
  deriveMatchState,
  getOpposingTeam,
  type MatchCommandInput,
  type Team,
} from '../../../models/scoring';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { useToast } from '../common/useToast';
import { useMatchActions } from '../matches/useMatchActions';
import { useWatchControl } from '../native/useWatchControl';
import { getTeamNames } from './teamNames';
import { useSideChangeNotice } from './useSideChangeNotice';

export type ScoreboardSheet =
  | { name: 'menu' | 'timeout' | 'rallyLog' | 'lineups' | 'firstServer' }
  | { name: 'court'; player?: CourtPlayer };

/** These sheets close when this phone can no longer score. */
const EDITING_SHEET_NAMES: ScoreboardSheet['name'][] = ['timeout', 'lineups', 'firstServer'];

export interface CourtPlayer {
  team: Team;
  slot: number;
}

/** Everything that the parts of the live screen show and do. */
export function useScoreboard(match: MatchView) {
  const { applyCommand } = useMatchActions();
  const { haptics } = useServices();
  const { showError } = useToast();
  const { isScoredOnWatch } = useWatchControl(match.id);
  const mirroredMatchId = useStore(useStores().mirroredMatchId);
  const [sheet, setSheet] = useState<ScoreboardSheet | null>(null);
  const state = useMemo(() => deriveMatchState(match.log), [match.log]);
  const sideChangeNotice = useSideChangeNotice(state);

  const isScorer = match.isController && !isScoredOnWatch;
  const canPlay = isScorer && state.status === 'live';
  if (sheet && !canPlay && EDITING_SHEET_NAMES.includes(sheet.name)) setSheet(null);

  const isMirrored = mirroredMatchId.value === match.id;
  const leftTeam = isMirrored ? getOpposingTeam(state.leftTeam) : state.leftTeam;

  /** Returns whether `input` was applied. Nothing is awaited between the tap and the score. */
  function sendCommand(input: MatchCommandInput): boolean {
    try {
      applyCommand(match.id, input);
      const winsSet = input.type === 'addRally' && input.winner === state.pointToWin?.team;
      if (winsSet) haptics.playSuccess();
      else haptics.playTick();
      return true;
    } catch (error) {
      haptics.playWarning();
      showError(error);
      return false;
    }
  }

  return {
    match,
    state,
    names: getTeamNames(match),
    /** The left team, then the right one. */
    sides: [leftTeam, getOpposingTeam(leftTeam)] as const,
    /** True while this phone, not another phone or the watch, keeps the score. */
    isScorer,
    canPlay,
    sideChangeNotice,
    sheet,
    openSheet: (nextSheet: ScoreboardSheet) => setSheet(nextSheet),
    closeSheet: () => setSheet(null),
    sendCommand,
    swapSides: () => void mirroredMatchId.setValue(isMirrored ? null : match.id).catch(showError),
  };
}

export type Scoreboard = ReturnType<typeof useScoreboard>;
