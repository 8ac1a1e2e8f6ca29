export type Drawdown = { drawdownPct: number; peakDate: string; troughDate: string };

/** Relative differences below this are floating-point error, not a new peak or trough. */
const TOLERANCE = 1e-12;

export function getDrawdownPct(peak: number, value: number): number {
  return peak > 0 ? ((peak - value) * 100) / peak : 0;
}

/** Returns the largest fall from a running peak, dated by the first days that reached each end. */
export function findMaxDrawdown<Day extends { date: string }>(
  days: readonly Day[],
  getValue: (day: Day) => number,
): Drawdown | null {
  let largest: Drawdown | null = null;
  let largestPct = 0;
  let peak = 0;
  let peakDate = '';
  for (const day of days) {
    const value = getValue(day);
    if (value > peak * (1 + TOLERANCE)) {
      peak = value;
      peakDate = day.date;
      continue;
    }
    const drawdownPct = getDrawdownPct(peak, value);
    if (drawdownPct > largestPct + TOLERANCE * 100) {
      largestPct = drawdownPct;
      largest = { drawdownPct, peakDate, troughDate: day.date };
    }
  }
  return largest;
}
