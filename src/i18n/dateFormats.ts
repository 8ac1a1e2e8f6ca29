import once from 'lodash-es/once';
import { toLocalDate } from '../domain/dates';
import type { Locale } from './locale';

export function createDateFormats({ tag }: Locale) {
  /** Each `Intl` constructor builds a native formatter, so it runs once and only when needed. */
  function createFormat(options: Intl.DateTimeFormatOptions): (instant: Date) => string {
    const getFormat = once(() => new Intl.DateTimeFormat(tag, options));
    return instant => getFormat().format(instant);
  }

  /** A calendar date is parsed and formatted in UTC, so that no time zone shifts it. */
  function createDateFormat(options: Intl.DateTimeFormatOptions): (date: string) => string {
    const format = createFormat({ ...options, timeZone: 'UTC' });
    return date => format(new Date(date));
  }

  const formatTime = createFormat({ hour: 'numeric', minute: '2-digit' });
  const formatDateTime = createFormat({
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });

  return {
    formatDate: createDateFormat({ year: 'numeric', month: 'short', day: 'numeric' }),
    formatFullDate: createDateFormat({
      weekday: 'short',
      year: 'numeric',
      month: 'short',
      day: 'numeric',
    }),
    formatMonthDay: createDateFormat({ month: 'short', day: 'numeric' }),
    formatWeekdayDate: createDateFormat({ weekday: 'short', month: 'short', day: 'numeric' }),
    formatMonth: createDateFormat({ year: 'numeric', month: 'long' }),
    formatShortMonth: createDateFormat({ year: 'numeric', month: 'short' }),
    formatMonthName: createDateFormat({ month: 'short' }),
    formatMonthInitial: createDateFormat({ month: 'narrow' }),
    formatWeekdayInitial: createDateFormat({ weekday: 'narrow' }),
    /** Shows the time alone when `instant` is on `today`. */
    formatInstant: (instant: Date, today: string) =>
      (toLocalDate(instant) === today ? formatTime : formatDateTime)(instant),
  };
}
