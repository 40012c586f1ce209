import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { TFunction } from 'i18next';

const MINUTE_MS = 60_000;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const DAYS_PER_WEEK = 7;
const MAX_DAYS_WITHOUT_YEAR = 180;
const NO_DATA = '–';

/** Creates the number and date formatters of one locale. Times are epoch milliseconds. */
export function createFormatters(locale: string, t: TFunction) {
  const numberFormat = new Intl.NumberFormat(locale);
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });
  // Constructing a DateTimeFormat is slow on a phone, so each one is kept.
  const dateFormats = new Map<string, Intl.DateTimeFormat>();

  function formatDate(time: number, options: Intl.DateTimeFormatOptions): string {
    const cacheKey = JSON.stringify(options);
    const format = dateFormats.get(cacheKey) ?? new Intl.DateTimeFormat(locale, options);
    dateFormats.set(cacheKey, format);
    return format.format(time);
  }

  /** "Today", "Yesterday", a weekday within the last week, and otherwise a date. */
  function formatDay(time: number, now = Date.now()): string {
    const ageInDays = differenceInCalendarDays(now, time);
    if (ageInDays === -1) return t('time.tomorrow');
    if (ageInDays === 0) return t('time.today');
    if (ageInDays === 1) return t('time.yesterday');
    if (ageInDays > 0 && ageInDays < DAYS_PER_WEEK) return formatDate(time, { weekday: 'short' });
    return formatDate(time, {
      day: 'numeric',
      month: 'short',
      year: Math.abs(ageInDays) <= MAX_DAYS_WITHOUT_YEAR ? undefined : 'numeric',
    });
  }

  function formatAge(time: number, now = Date.now()): string {
    const minutes = Math.floor((now - time) / MINUTE_MS);
    if (minutes < 1) return t('time.justNow');
    if (minutes < MINUTES_PER_HOUR) return t('time.minutesAgo', { minutes });
    if (minutes < MINUTES_PER_DAY)
      return t('time.hoursAgo', { hours: Math.floor(minutes / MINUTES_PER_HOUR) });
    return formatDay(time, now);
  }

  function formatDuration(durationMs: number): string {
    const minutes = Math.max(1, Math.round(durationMs / MINUTE_MS));
    if (minutes < MINUTES_PER_HOUR) return t('time.minutes', { minutes });
    return t('time.hoursAndMinutes', {
      hours: Math.floor(minutes / MINUTES_PER_HOUR),
      minutes: minutes % MINUTES_PER_HOUR,
    });
  }

  return {
    locale,
    formatDate,
    formatDay,
    formatAge,
    formatDuration,
    formatTime: (time: number) => formatDate(time, { hour: 'numeric', minute: '2-digit' }),
    formatNumber: (value: number) => numberFormat.format(value),
    formatPercent: (count: number, total: number) =>
      total === 0 ? NO_DATA : percentFormat.format(count / total),
    formatUpperCase: (text: string) => text.toLocaleUpperCase(locale),
  };
}
