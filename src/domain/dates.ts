/** Calendar arithmetic on `YYYY-MM-DD` strings. UTC serves only as a calendar without DST. */

export const DAY_MS = 86_400_000;

export function toDayNumber(date: string): number {
  return Date.parse(date) / DAY_MS;
}

export function fromDayNumber(dayNumber: number): string {
  return new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
}

export function addDays(date: string, dayCount: number): string {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

export function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

/** Returns `YYYY-MM`. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function countDaysInMonth(date: string): number {
  return new Date(Date.UTC(getYear(date), Number(date.slice(5, 7)), 0)).getUTCDate();
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

export function createDate(year: number, month: number, day: number): string {
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

/** Keeps the day of the month, or uses the last day of a shorter month. */
export function addMonths(date: string, monthCount: number): string {
  const monthIndex = getYear(date) * 12 + Number(date.slice(5, 7)) - 1 + monthCount;
  const year = Math.floor(monthIndex / 12);
  const month = (monthIndex % 12) + 1;
  const lastDay = countDaysInMonth(createDate(year, month, 1));
  return createDate(year, month, Math.min(Number(date.slice(8)), lastDay));
}

export function isValidDate(text: string): boolean {
  if (!/^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text)) return false;
  const day = Number(text.slice(8));
  return day <= 28 || day <= countDaysInMonth(text);
}

/** Returns the date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date): string {
  return createDate(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

/** Returns the last millisecond of `date` in the device's time zone. */
export function getLocalEndOfDay(date: string): Date {
  return new Date(
    getYear(date),
    Number(date.slice(5, 7)) - 1,
    Number(date.slice(8)),
    23,
    59,
    59,
    999,
  );
}

export function getEarlierDate(left: string, right: string): string {
  return left < right ? left : right;
}

export function getLaterDate(left: string, right: string): string {
  return left > right ? left : right;
}
