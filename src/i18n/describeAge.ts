import type { TFunction } from 'i18next';

const MINUTE_MS = 60_000;

/** Returns a short age such as "2h", or with `isRelative` a phrase such as "2h ago". */
export function describeAge(t: TFunction, instant: Date, now: Date, isRelative = false): string {
  const minuteCount = Math.floor((now.getTime() - instant.getTime()) / MINUTE_MS);
  if (minuteCount < 1) return t('age.now');
  const hourCount = Math.floor(minuteCount / 60);
  let age: string = t('age.days', { value: Math.floor(hourCount / 24) });
  if (hourCount < 1) age = t('age.minutes', { value: minuteCount });
  else if (hourCount < 24) age = t('age.hours', { value: hourCount });
  return isRelative ? t('age.ago', { age }) : age;
}
