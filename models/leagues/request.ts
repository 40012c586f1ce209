import { z } from 'zod';

import { matchFormatSchema } from '../scoring';
import { idSchema } from '../text';
import { fixtureScheduleSchema } from './fixture';

export const challengeTermsSchema = fixtureScheduleSchema.extend({ format: matchFormatSchema });

export type ChallengeTerms = z.infer<typeof challengeTermsSchema>;

const requestBaseSchema = z.object({
  id: z.string(),
  leagueId: idSchema,
  senderId: idSchema,
  recipientId: idSchema,
  /** The sender and the recipient, for one `array-contains` query. */
  userIds: z.array(idSchema),
  createdAt: z.number(),
});

/** A `leagueRequests/{id}` document: something that one player asks and another accepts. */
export const leagueRequestSchema = z.discriminatedUnion('type', [
  requestBaseSchema.extend({ type: z.literal('invitation'), leagueName: z.string() }),
  requestBaseSchema.extend({
    type: z.literal('joinRequest'),
    leagueName: z.string(),
    teamName: z.string(),
  }),
  requestBaseSchema.extend({
    type: z.literal('challenge'),
    senderName: z.string(),
    recipientName: z.string(),
    terms: challengeTermsSchema,
  }),
]);

export type LeagueRequest = z.infer<typeof leagueRequestSchema>;

export type RequestOfType<Type extends LeagueRequest['type']> = Extract<
  LeagueRequest,
  { type: Type }
>;
