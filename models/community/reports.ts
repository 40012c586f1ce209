import { z } from 'zod';
import { defineCallable } from '../callable';
import { idSchema } from '../text';

export const MAX_REPORT_DETAILS_LENGTH = 500;

export const REPORT_REASONS = ['spam', 'harassment', 'offensive', 'inaccurate', 'other'] as const;

const reportSubjectSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('player'), userId: idSchema }),
  z.object({ kind: z.literal('match'), matchId: idSchema }),
  z.object({ kind: z.literal('comment'), matchId: idSchema, commentId: idSchema }),
  z.object({ kind: z.literal('court'), courtId: idSchema }),
]);
export type ReportSubject = z.infer<typeof reportSubjectSchema>;

export const reportInputSchema = z.object({
  reason: z.enum(REPORT_REASONS),
  details: z.string().trim().max(MAX_REPORT_DETAILS_LENGTH),
});
export type ReportInput = z.infer<typeof reportInputSchema>;

export const submitReportCallable = defineCallable({
  name: 'submitReport',
  request: reportInputSchema.extend({ subject: reportSubjectSchema }),
  response: z.null(),
});
