import { z } from 'zod';

import { idSchema, nameSchema } from '../text';

export const COURT_SURFACES = ['indoor', 'beach', 'grass', 'other'] as const;
export type CourtSurface = (typeof COURT_SURFACES)[number];

const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

export const courtFormSchema = z.object({ name: nameSchema, surface: z.enum(COURT_SURFACES) });
export type CourtForm = z.infer<typeof courtFormSchema>;

/** The fields that both a court and a user's saved copy of it hold. */
export const courtFieldsSchema = courtFormSchema.extend(coordinatesSchema.shape);
export type CourtFields = z.infer<typeof courtFieldsSchema>;

/** `createdBy` is absent from other users' saved copies, which outlive the creator's account. */
export const courtSchema = courtFieldsSchema.extend({
  id: idSchema,
  createdBy: idSchema.optional(),
});
export type Court = z.infer<typeof courtSchema>;
