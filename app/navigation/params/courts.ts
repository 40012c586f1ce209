import type { Coordinates, Court } from '../../../models/courts/court';

export type CourtsParams = {
  Courts: { addedCourt: Court } | undefined;
  AddCourt: { center: Coordinates };
};
