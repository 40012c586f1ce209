import type { RateLimit } from '../rateLimit';

const MINUTE_MS = 60 * 1000;
const DAY_MS = 24 * 60 * MINUTE_MS;

export const CODE_ATTEMPT_LIMIT: RateLimit = {
  action: 'leagueCode',
  maxCount: 20,
  windowMs: 10 * MINUTE_MS,
};
export const SEARCH_LIMIT: RateLimit = {
  action: 'leagueSearch',
  maxCount: 60,
  windowMs: MINUTE_MS,
};
export const CREATION_LIMIT: RateLimit = {
  action: 'leagueCreation',
  maxCount: 20,
  windowMs: DAY_MS,
};
export const REQUEST_LIMIT: RateLimit = {
  action: 'leagueRequest',
  maxCount: 100,
  windowMs: DAY_MS,
};
export const ROUND_ROBIN_LIMIT: RateLimit = {
  action: 'roundRobin',
  maxCount: 20,
  windowMs: DAY_MS,
};
