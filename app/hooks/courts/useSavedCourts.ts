import { useStore } from 'zustand';
import type { Court } from '../../../models/courts/court';
import { useStores } from '../../context/StoresContext';
import { NO_SAVED_COURTS } from '../../stores/courts/savedCourtsStore';
import { useAccount } from '../account/useAccount';
import { useToast } from '../common/useToast';

export function useSavedCourts() {
  const store = useStores().savedCourts;
  const { userId } = useAccount();
  const { showError } = useToast();
  const { courts } = useStore(
    store.byUserId,
    ({ value }) => (userId && value[userId]) || NO_SAVED_COURTS,
  );

  return {
    savedCourts: courts,
    isCourtSaved: (courtId: string) => courts.some(({ id }) => id === courtId),
    setCourtSaved(court: Court, isSaved: boolean): void {
      if (userId) store.setCourtSaved(userId, court, isSaved).catch(showError);
    },
  };
}
