const MIN_CORRECTION_MS = 1000;

interface ClockSample {
  /** Device time at which the request left. */
  sentAt: number;
  /** Device time at which the response arrived. */
  receivedAt: number;
  serverTime: number;
}

/**
 * Returns the offset to add to the device clock. The server read its clock between `sentAt` and
 * `receivedAt`, which bounds the offset; an offset within those bounds is kept, so that running
 * timers do not jitter. A slow request is slow mostly before the server reads its clock (a cold
 * start), so the new estimate leans on `receivedAt`.
 */
export function estimateClockOffset(
  currentOffsetMs: number,
  { sentAt, receivedAt, serverTime }: ClockSample,
): number {
  const minOffsetMs = serverTime - receivedAt;
  const maxOffsetMs = serverTime - sentAt;
  const isPlausible =
    currentOffsetMs > minOffsetMs - MIN_CORRECTION_MS &&
    currentOffsetMs < maxOffsetMs + MIN_CORRECTION_MS;
  return isPlausible ? currentOffsetMs : minOffsetMs;
}
