import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { Court, CourtFields } from '../../../models/courts/court';
import { ApiError } from '../../api/apiError';
import { addCourt } from '../../api/courts/courts';
import { useServices } from '../../context/ServicesContext';
import { useAccount } from '../account/useAccount';
import { NEARBY_COURTS_KEY } from './useCourtSearch';
import { useSavedCourts } from './useSavedCourts';

/** Publishes one court and saves it for its creator. */
export function useAddCourt() {
  const { backend, createId } = useServices();
  const { userId } = useAccount();
  const { setCourtSaved } = useSavedCourts();
  const queryClient = useQueryClient();
  // One id for every attempt, so that a retry after a lost response adds no duplicate.
  const [courtId] = useState(createId);

  return useMutation({
    async mutationFn(fields: CourtFields): Promise<Court> {
      if (!userId) throw new ApiError('signed-out', 'addCourt: userId is null');
      const court = { ...fields, id: courtId, createdBy: userId };
      await addCourt(backend, court, userId);
      return court;
    },
    onSuccess(court) {
      setCourtSaved(court, true);
      void queryClient.invalidateQueries({ queryKey: [NEARBY_COURTS_KEY] });
    },
  });
}
