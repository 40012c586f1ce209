export { type MatchResult, type StatsMatch, summarizeLog } from './logSummary';
export { computeRivalries, getOpponentKey, groupByOpponent, type Rivalry } from './opponents';
export { computeOverview, type StatsOverview } from './overview';
export { filterByPeriod, type Period, PERIODS } from './periods';
export { getFraction, type Ratio } from './ratio';
export { computeRotationStats, findWeakestRotation, type RotationStats } from './rotations';
export { computeTrend, TREND_METRICS, type TrendMetric, type TrendPoint } from './trend';
