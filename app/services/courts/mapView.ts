import type { ReactNode } from 'react';
import type { Coordinates } from '../../../models/courts/court';

export interface MapCamera {
  center: Coordinates;
  /** Everything within this distance of `center` is in view. */
  radiusKm: number;
}

export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  label: string;
  isSelected: boolean;
  /** Drawn centred on `coordinates`. */
  content: ReactNode;
}

/** The props of a map that fills its parent. */
export interface MapViewProps {
  /** The map moves here whenever this object is replaced; in between, the user moves it freely. */
  camera: MapCamera;
  markers?: MapMarker[];
  userPosition: Coordinates | null;
  onMarkerPress?(id: string): void;
  /** Called when the map comes to rest, possibly also after a move to `camera`. */
  onMove(center: Coordinates): void;
}
