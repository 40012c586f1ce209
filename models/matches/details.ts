import { z } from 'zod';
import { idSchema, MAX_NAME_LENGTH, nameSchema } from '../text';

export const MAX_NOTE_LENGTH = 2000;

export const visibilitySchema = z.enum(['private', 'followers', 'public']);
export type Visibility = z.infer<typeof visibilitySchema>;

/** The fields of a match that its owner edits. Blank `venueText` becomes null. */
export const matchDetailsSchema = z.object({
  teamAName: nameSchema,
  teamBName: nameSchema,
  opponent: nameSchema,
  venueCourtId: idSchema.nullable(),
  venueText: z
    .string()
    .trim()
    .max(MAX_NAME_LENGTH)
    .nullable()
    .transform((text) => text || null),
  visibility: visibilitySchema,
});
export type MatchDetails = z.infer<typeof matchDetailsSchema>;

export const noteTextSchema = z.string().trim().max(MAX_NOTE_LENGTH);

/** Private to the owner. Rules cannot hide a field, so these are not on the match document. */
export const matchNotesSchema = z.object({ notes: noteTextSchema, goals: noteTextSchema });
export type MatchNotes = z.infer<typeof matchNotesSchema>;

/** `profiles/{uid}/matchNotes/{matchId}`; a field that was never written is absent. */
export const matchNotesDocumentSchema = matchNotesSchema
  .partial()
  .extend({ updatedAt: z.number() });
export type MatchNotesDocument = z.infer<typeof matchNotesDocumentSchema>;
