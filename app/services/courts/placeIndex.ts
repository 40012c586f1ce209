import type { PlaceIndex } from '../../../models/courts/places';

/** The 1.6 MB module is evaluated by the first call, not at app start. */
export function loadPlaceIndex(): PlaceIndex {
  return require('../../../assets/data/places.json');
}
