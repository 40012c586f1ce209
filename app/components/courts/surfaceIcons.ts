import type { CourtSurface } from '../../../models/courts/court';
import type { IconName } from '../common';

export const SURFACE_ICONS: Record<CourtSurface, IconName> = {
  indoor: 'home',
  beach: 'sunny',
  grass: 'leaf',
  other: 'location',
};
