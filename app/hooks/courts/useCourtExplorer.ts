import { useMemo, useState } from 'react';
import type { Coordinates, Court } from '../../../models/courts/court';
import { getDistanceKm, sortCourtsByDistance } from '../../api/courts/distance';
import type { MapCamera } from '../../services/courts/mapView';
import { useCourtSearch } from './useCourtSearch';
import { useSavedCourts } from './useSavedCourts';

export type CourtsTab = 'nearby' | 'saved';

const COURT_RADIUS_KM = 1;
const DEFAULT_RADIUS_KM = 3;
const FRAMED_COURT_COUNT = 5;
/** Keeps the outermost framed pin clear of the map's edge. */
const FRAME_MARGIN = 1.15;
/** A smaller move, as a share of the camera's radius, shows the same courts. */
const MIN_MOVE_RATIO = 0.2;

function isOffCenter(camera: MapCamera | null, center: Coordinates): boolean {
  return camera !== null && getDistanceKm(camera.center, center) > camera.radiusKm * MIN_MOVE_RATIO;
}

/** Returns a radius around `center` that holds the nearest few of `courts`, which are sorted. */
function getFramingRadius(center: Coordinates, courts: Court[]): number {
  const farthestCourt = courts.slice(0, FRAMED_COURT_COUNT).at(-1);
  if (!farthestCourt) return DEFAULT_RADIUS_KM;
  return Math.max(COURT_RADIUS_KM, getDistanceKm(center, farthestCourt) * FRAME_MARGIN);
}

/** The state that the Courts screen's map, list and details share. */
export function useCourtExplorer() {
  const { savedCourts } = useSavedCourts();
  const [tab, setTab] = useState<CourtsTab>('nearby');
  const [selectedCourt, selectCourt] = useState<Court | null>(null);
  const [lastMove, setLastMove] = useState<{
    camera: MapCamera | null;
    center: Coordinates;
  } | null>(null);
  const search = useCourtSearch(() => {
    setTab('nearby');
    selectCourt(null);
  });
  const { area, distanceOrigin } = search;
  const nearbyCourts = search.nearbyCourts.data;

  const center = selectedCourt ?? area?.center ?? null;
  const radiusKm =
    selectedCourt || !center ? COURT_RADIUS_KM : getFramingRadius(center, nearbyCourts ?? []);
  const camera = useMemo<MapCamera | null>(
    () => center && { center, radiusKm },
    [center, radiusKm],
  );

  const tabCourts = tab === 'saved' ? savedCourts : (nearbyCourts ?? []);
  const courts = distanceOrigin ? sortCourtsByDistance(tabCourts, distanceOrigin) : tabCourts;

  return {
    ...search,
    tab,
    setTab,
    courts,
    selectedCourt,
    selectCourt,
    camera,
    /** Where the user has dragged the map since the camera last moved it. */
    movedCenter:
      lastMove?.camera === camera && isOffCenter(camera, lastMove.center) ? lastMove.center : null,
    setMovedCenter: (movedCenter: Coordinates) => setLastMove({ camera, center: movedCenter }),
  };
}

export type CourtExplorer = ReturnType<typeof useCourtExplorer>;
