import { useStore } from 'zustand';
import { toMatchLog } from '../../../models/native';
import { useStores } from '../../context/StoresContext';
import { useToast } from '../common/useToast';

/** Returns the open choice between the phone's and the watch's score: `matchId`'s, or else any. */
export function useWatchConflict(matchId?: string) {
  const { watch, matches } = useStores();
  const { showError } = useToast();
  const conflict = useStore(watch, ({ conflicts }) =>
    conflicts.find(({ draft }) => !matchId || draft.matchId === matchId),
  );
  const match = useStore(matches, (state) => conflict && state.matches.get(conflict.draft.matchId));
  if (!conflict || !match) return null;

  return {
    match,
    watchLog: toMatchLog(conflict.draft.log),
    keepPhoneScore: () => watch.getState().keepPhoneScore(conflict),
    keepWatchScore: () => void watch.getState().keepWatchScore(conflict).catch(showError),
  };
}
