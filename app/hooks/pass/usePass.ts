import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { getRemainingFreeMatchCount, isPassActive } from '../../../models/pass';
import { useStores } from '../../context/StoresContext';

export function usePass() {
  return useStore(
    useStores().account,
    useShallow(({ entitlement, matchesStarted }) => ({
      entitlement,
      isActive: isPassActive(entitlement, Date.now()),
      remainingFreeMatchCount: getRemainingFreeMatchCount(matchesStarted),
    })),
  );
}
