import { useFocusEffect } from '@react-navigation/native';
import { startOfToday } from 'date-fns/startOfToday';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

const getToday = () => startOfToday().getTime();

/** Returns the start of the local day. A tab stays mounted for days, so it is read on each return. */
export function useToday(): number {
  const [today, setToday] = useState(getToday);
  useFocusEffect(
    useCallback(() => {
      const updateToday = () => setToday(getToday());
      updateToday();
      const subscription = AppState.addEventListener('change', updateToday);
      return () => subscription.remove();
    }, []),
  );
  return today;
}
