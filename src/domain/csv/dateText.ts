import { createDate, isValidDate } from '../dates';
import type { DateOrder } from './csvTypes';
import { listLookupKeys, normalizeWords } from './words';

/** One date if the text has one reading, else the valid date in each order that gives one. */
type DateText = string | Partial<Record<DateOrder, string>>;

const MAX_TEXT_LENGTH = 80;
const MONTH_NUMBERS = new Map(
  [
    'jan, january, januar, januari, jän, janv, janvier, ene, enero, janeiro, gen, gennaio',
    'feb, february, februar, februari, fév, févr, février, febrero, fevereiro, febbraio',
    'mar, march, mär, märz, mrz, mrt, maart, mars, marzo, março',
    'apr, april, avr, avril, abr, abril, aprile',
    'may, mai, mei, mayo, maio, mag, maggio',
    'jun, june, juni, juin, junio, junho, giu, giugno',
    'jul, july, juli, juil, juillet, julio, julho, lug, luglio',
    'aug, august, augustus, août, ago, agosto',
    'sep, sept, september, septembre, septiembre, set, setembro, settembre',
    'oct, october, okt, oktober, octobre, octubre, out, outubro, ott, ottobre',
    'nov, november, novembre, noviembre, novembro',
    'dec, december, dez, dezember, décembre, dic, diciembre, dezembro, dicembre',
  ].flatMap((names, index) => listLookupKeys(names).map(name => [name, index + 1] as const)),
);

const YEAR_FIRST = /^(\d{4}) ?[-/.年 ] ?(\d\d?) ?[-/.月 ] ?(\d\d?)(?![\d:])/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)(?:\d{6})?(?!\d)/;
const ORDER_UNKNOWN = /^(\d\d?)[-/. ] ?(\d\d?)[-/. ] ?(\d{4}|\d\d)(?![\d:])/;
const TIME = /(\d\d?):(\d\d)(?::(\d\d(?:\.\d+)?))?(?:\s?([ap])\.?m)?/i;
const COMPACT_TIME = /^\d{8}[;T ]?(\d\d)(\d\d)(\d\d)/;

type DatePart = string | number | undefined;

function toDate(year: DatePart, month: DatePart, day: DatePart): string | undefined {
  const yearNumber = Number(year);
  const century = String(year).length > 2 ? 0 : yearNumber < 50 ? 2000 : 1900;
  const date = createDate(century + yearNumber, Number(month), Number(day));
  return isValidDate(date) ? date : undefined;
}

/** Reads `07-Mar-24`, `May 5, 2020`, `Mon, 6th March 2023` or `2023-Mar-06`. */
function parseNamedMonth(text: string): string | undefined {
  const [beforeTime = ''] = text.split(TIME);
  const words = normalizeWords(beforeTime).match(/\d+|[a-z]+/g) ?? [];
  // The last match, because a weekday such as `mar.` precedes the month.
  const month = MONTH_NUMBERS.get(words.findLast(word => MONTH_NUMBERS.has(word)) ?? '');
  const [first, second, ...rest] = words.filter(word => /^\d/.test(word));
  if (!month || !first || !second || second.length === 3 || rest.length > 0) return undefined;
  if (first.length === 4) return toDate(first, month, second);
  return second.length === 1 ? undefined : toDate(second, month, first);
}

/** Reads the calendar date as written; a time zone is ignored. */
export function parseDateText(cell: string): DateText | undefined {
  if (isValidDate(cell)) return cell;
  if (cell.length > MAX_TEXT_LENGTH) return undefined;
  // In `07/15/2024 as of 07/12/2024` the second date is the day of the trade.
  const text = cell.normalize('NFKC').replace(/^.* as of |^['="]+/i, '');
  const yearFirst = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (yearFirst) return toDate(yearFirst[1], yearFirst[2], yearFirst[3]);
  const match = ORDER_UNKNOWN.exec(text);
  if (!match) return parseNamedMonth(text);
  const [, first = '', second, third = ''] = match;
  return {
    dayFirst: toDate(third, second, first),
    monthFirst: toDate(third, first, second),
    yearFirst: first.length === 2 && third.length === 2 ? toDate(first, second, third) : undefined,
  };
}

/** Returns the seconds since midnight of the time in `text`, or 0 without one. */
export function parseTimeOfDay(text: string): number {
  const match = TIME.exec(text) ?? COMPACT_TIME.exec(text);
  if (!match) return 0;
  const [, hour, minute, second = 0, meridiem] = match;
  const hours = meridiem ? (Number(hour) % 12) + (/p/i.test(meridiem) ? 12 : 0) : Number(hour);
  return hours * 3600 + Number(minute) * 60 + Number(second);
}

function isMonotonic(dates: readonly string[]): boolean {
  return (
    dates.every((date, index) => date >= (dates[index - 1] ?? date)) ||
    dates.every((date, index) => date <= (dates[index - 1] ?? date))
  );
}

/**
 * Lists the orders that can read every date of a column. `24/05/19` is also valid with the year
 * first; that order counts under a Japanese or Chinese header, or if it alone sorts the rows.
 */
export function listPossibleDateOrders(texts: readonly string[], header: string): DateOrder[] {
  const readings = texts
    .map(parseDateText)
    .filter(reading => typeof reading === 'object')
    .filter(reading => reading.dayFirst ?? reading.monthFirst ?? reading.yearFirst);
  const isPossible = (order: DateOrder) => readings.every(reading => reading[order]);
  const sortsRows = (order: DateOrder) => isMonotonic(readings.map(dates => dates[order] ?? ''));

  const orders: DateOrder[] = (['dayFirst', 'monthFirst'] as const).filter(isPossible);
  const isYearFirstLikely =
    /[\u3040-\u9fff]/.test(header) || (sortsRows('yearFirst') && !orders.some(sortsRows));
  return isYearFirstLikely && isPossible('yearFirst') ? [...orders, 'yearFirst'] : orders;
}
