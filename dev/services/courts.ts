import type { CourtsServices } from '../../app/services/courts';
import type { Coordinates } from '../../models/courts/court';
import { StandInMap } from './courtsMap/StandInMap';
import { createFakePermission } from './fakePermission';

/** Central Hamburg, where most sample courts are. */
const SAMPLE_POSITION = { lat: 53.55, lon: 10 };

function createFakeLocation() {
  let position: Coordinates | null = SAMPLE_POSITION;
  return {
    ...createFakePermission(),
    async getPosition() {
      if (!position) throw new Error('Fake DeviceLocation: position is null');
      return position;
    },
    /** Null acts as location services that are switched off. */
    setPosition(value: Coordinates | null) {
      position = value;
    },
  };
}

export function createCourtsStandIns() {
  const maps: CourtsServices['maps'] = { MapView: StandInMap };
  return { location: createFakeLocation(), maps } satisfies CourtsServices;
}
