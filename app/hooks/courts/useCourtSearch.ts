import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { Coordinates } from '../../../models/courts/court';
import type { Place } from '../../../models/courts/places';
import { fetchNearbyCourts } from '../../api/courts/courts';
import { getDistanceKm } from '../../api/courts/distance';
import { MAX_SEARCH_RADIUS_KM } from '../../api/courts/nearbySearch';
import { useServices } from '../../context/ServicesContext';
import { useUserPosition } from './useUserPosition';

export const NEARBY_COURTS_KEY = 'nearbyCourts';

type SearchArea = { center: Coordinates } & (
  { kind: 'user' | 'map' } | { kind: 'place'; name: string }
);

/** Finds the courts around the user, or around a place or map area once one is chosen. */
export function useCourtSearch(onAreaChosen: () => void) {
  const { backend } = useServices();
  const { status: positionStatus, position, refreshPosition } = useUserPosition();
  const [chosenArea, setChosenArea] = useState<SearchArea | null>(null);
  const area: SearchArea | null = chosenArea ?? (position && { kind: 'user', center: position });
  const center = area?.center ?? null;

  const nearbyCourts = useQuery({
    queryKey: [NEARBY_COURTS_KEY, center],
    queryFn: center ? () => fetchNearbyCourts(backend, center) : skipToken,
    gcTime: 0,
  });

  function chooseArea(nextArea: SearchArea | null): void {
    setChosenArea(nextArea);
    onAreaChosen();
  }

  const isUserInArea =
    position && center && getDistanceKm(position, center) <= MAX_SEARCH_RADIUS_KM;
  return {
    area,
    nearbyCourts,
    position,
    positionStatus,
    /** Distances from the user would all be alike in a far-away city. */
    distanceOrigin: isUserInArea ? position : center,
    searchAroundPlace: ({ name, lat, lon }: Place) =>
      chooseArea({ kind: 'place', name, center: { lat, lon } }),
    searchAroundPoint: ({ lat, lon }: Coordinates) =>
      chooseArea({ kind: 'map', center: { lat, lon } }),
    searchAroundUser(): void {
      chooseArea(null);
      void refreshPosition();
    },
  };
}
