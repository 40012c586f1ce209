import { useEffect, useState } from 'react';
import { listenToRallyTimes } from '../../api/matches/listeners';
import { useServices } from '../../context/ServicesContext';
import { useMatchActions } from './useMatchActions';
import { useMatchStore } from './useMatchStore';

const NO_TIMES: ReadonlyMap<number, number> = new Map();

/** Returns the time of each rally by its seq. Offline, uploaded rallies have none. */
export function useRallyTimes(matchId: string): ReadonlyMap<number, number> {
  const { backend } = useServices();
  const { getUnsentRallyTimes } = useMatchActions();
  const match = useMatchStore((state) => state.matches.get(matchId));
  const isUploaded = match?.isUploaded ?? false;
  const [uploadedTimes, setUploadedTimes] = useState(NO_TIMES);

  useEffect(() => {
    if (!isUploaded) return undefined;
    return listenToRallyTimes(backend, matchId, {
      onNext: setUploadedTimes,
      onError: () => setUploadedTimes(NO_TIMES),
    });
  }, [backend, isUploaded, matchId]);

  return new Map([...uploadedTimes, ...getUnsentRallyTimes(matchId)]);
}
