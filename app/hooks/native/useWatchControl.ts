import { useStore } from 'zustand';
import { useStores } from '../../context/StoresContext';
import { hasWatchControl } from '../../stores/native/relayRecord';

/** While the watch is scoring, the phone shows the match without score buttons. */
export function useWatchControl(matchId: string) {
  const { watch } = useStores();
  const isScoredOnWatch = useStore(watch, ({ record }) => hasWatchControl(record, matchId));
  return { isScoredOnWatch, takeBackControl: () => watch.getState().takeBackControl(matchId) };
}
