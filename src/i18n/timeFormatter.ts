import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ru } from 'date-fns/locale/ru';
import { uz } from 'date-fns/locale/uz';
import type { TFunction } from 'i18next';
import type { Language } from '../domain/settings';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../domain/time';
import { joinQuantity, type Quantity } from './numberFormatter';

const DATE_LOCALES = { en: enUS, ru, uz };

const UNIT_DURATIONS_MS = { day: DAY_MS, hour: HOUR_MS, minute: MINUTE_MS, second: SECOND_MS };
const UNITS_BY_DESCENDING_DURATION = ['day', 'hour', 'minute', 'second'] as const;
type TimeUnit = keyof typeof UNIT_DURATIONS_MS;

const MINUTES_PER_HOUR = HOUR_MS / MINUTE_MS;
/** Shorter tunnel times keep one decimal place. */
const MIN_WHOLE_HOUR_COUNT = 10;

export function createTimeFormatter(
  t: TFunction,
  language: Language,
  formatNumber: (value: number) => string,
) {
  function formatPattern(timestampMs: number, pattern: string): string {
    return format(timestampMs, pattern, { locale: DATE_LOCALES[language] });
  }

  function getTimeQuantity(amount: number, unit: TimeUnit): Quantity {
    return { amount: formatNumber(amount), unit: t(`unit.time.${unit}`) };
  }

  /** Rounds down to the largest whole unit, as in "2 h". */
  function formatTimeSpan(durationMs: number): string {
    const unit =
      UNITS_BY_DESCENDING_DURATION.find(name => durationMs >= UNIT_DURATIONS_MS[name]) ?? 'second';
    return joinQuantity(getTimeQuantity(Math.floor(durationMs / UNIT_DURATIONS_MS[unit]), unit));
  }

  /** Reads "just now" below `resolutionMs`, and "2 h ago" from there on. */
  function formatTimeAgo(elapsedMs: number, resolutionMs: number): string {
    return elapsedMs < resolutionMs
      ? t('time.justNow')
      : t('time.ago', { duration: formatTimeSpan(elapsedMs) });
  }

  function getTunnelTimeQuantity(seconds: number): Quantity {
    const minuteCount = Math.round((seconds * SECOND_MS) / MINUTE_MS);
    if (minuteCount < MINUTES_PER_HOUR) {
      return getTimeQuantity(minuteCount, 'minute');
    }
    const hourCount = minuteCount / MINUTES_PER_HOUR;
    const fractionDigits = hourCount < MIN_WHOLE_HOUR_COUNT ? 1 : 0;
    return getTimeQuantity(Number(hourCount.toFixed(fractionDigits)), 'hour');
  }

  /** Hours and minutes, as in "61 h 20 min". */
  function formatTunnelTime(seconds: number): string {
    const minuteCount = Math.round((seconds * SECOND_MS) / MINUTE_MS);
    const hours = getTimeQuantity(Math.floor(minuteCount / MINUTES_PER_HOUR), 'hour');
    const minutes = getTimeQuantity(minuteCount % MINUTES_PER_HOUR, 'minute');
    const quantities = minuteCount < MINUTES_PER_HOUR ? [minutes] : [hours, minutes];
    return quantities.map(joinQuantity).join(' ');
  }

  function formatClockTime(timestampMs: number): string {
    return formatPattern(timestampMs, 'HH:mm');
  }

  /** The time of day, preceded by the date unless that is today. */
  function formatTimestamp(timestampMs: number, nowMs: number): string {
    const isToday = differenceInCalendarDays(nowMs, timestampMs) === 0;
    return isToday ? formatClockTime(timestampMs) : formatPattern(timestampMs, 'd MMM, HH:mm');
  }

  /** Like `formatTimestamp`, but with the words "Today" and "Yesterday". */
  function formatCalendarTime(timestampMs: number, nowMs: number): string {
    const time = formatClockTime(timestampMs);
    switch (differenceInCalendarDays(nowMs, timestampMs)) {
      case 0:
        return t('time.today', { time });
      case 1:
        return t('time.yesterday', { time });
      default:
        return formatTimestamp(timestampMs, nowMs);
    }
  }

  return {
    formatTimeSpan,
    formatTimeAgo,
    getTunnelTimeQuantity,
    formatTunnelTime,
    formatClockTime,
    formatTimestamp,
    formatCalendarTime,
    formatDayAndMonth: (timestampMs: number) => formatPattern(timestampMs, 'd MMM'),
    formatFullDate: (timestampMs: number) => formatPattern(timestampMs, 'd MMM yyyy'),
  };
}
