/** `day` is any day count, such as days since the first flow. */
export type CashFlow = { day: number; amount: number };

const DAYS_PER_YEAR = 365;
const MAX_NEWTON_ITERATIONS = 30;
const MAX_BISECTION_ITERATIONS = 200;
const TOLERANCE = 1e-13;
/** The solver works on x = ln(1 + rate); exp(x) overflows a double just above this bound. */
const MAX_LOG_RATE = 700;
const TOTAL_LOSS_RATE = -0.999999;
const FIRST_SCAN_STEP = 0.01;
const SCAN_STEP_GROWTH = 1.06;
/** A scan stops just short of a known root, so that it does not bisect that root again. */
const KNOWN_ROOT_MARGIN = 1 - 1e-9;

/**
 * Returns the net present value and its derivative in `logRate`. Discounting to the first flow for
 * a gain and to the last for a loss keeps every exponent at or below zero, so nothing overflows.
 */
function evaluateNpv(flows: readonly CashFlow[], logRate: number): { npv: number; slope: number } {
  const referenceDay = (logRate < 0 ? flows.at(-1) : flows[0])?.day ?? 0;
  let npv = 0;
  let slope = 0;
  for (const { day, amount } of flows) {
    const years = (referenceDay - day) / DAYS_PER_YEAR;
    const presentValue = amount * Math.exp(logRate * years);
    npv += presentValue;
    slope += presentValue * years;
  }
  return { npv, slope };
}

function solveByNewton(flows: readonly CashFlow[]): number | null {
  let logRate = 0;
  for (let iteration = 0; iteration < MAX_NEWTON_ITERATIONS; iteration++) {
    const { npv, slope } = evaluateNpv(flows, logRate);
    if (npv === 0) return logRate;
    const step = npv / slope;
    logRate -= step;
    if (!(Math.abs(logRate) < MAX_LOG_RATE)) return null;
    if (Math.abs(step) < TOLERANCE * (1 + Math.abs(logRate))) return logRate;
  }
  return null;
}

/** Returns the point between `start` and `end` at which `getValue` changes sign. */
function solveByBisection(getValue: (x: number) => number, start: number, end: number): number {
  const startSign = Math.sign(getValue(start));
  for (
    let iteration = 0;
    iteration < MAX_BISECTION_ITERATIONS && Math.abs(end - start) > TOLERANCE;
    iteration++
  ) {
    const middle = (start + end) / 2;
    if (Math.sign(getValue(middle)) === startSign) start = middle;
    else end = middle;
  }
  return (start + end) / 2;
}

/** Scans from zero toward `limit` in growing steps, and bisects the first sign change. */
function findFirstRoot(flows: readonly CashFlow[], limit: number): number | null {
  const getNpv = (logRate: number) => evaluateNpv(flows, logRate).npv;
  const getSlope = (logRate: number) => evaluateNpv(flows, logRate).slope;
  const direction = Math.sign(limit);
  // Starting just off zero gives the whole scan one reference day, so that its slopes compare.
  let start = direction * TOLERANCE;
  let atStart = evaluateNpv(flows, start);
  const startSign = Math.sign(atStart.npv);
  const isNearingZero = (slope: number) => slope * direction * startSign < 0;
  for (let step = FIRST_SCAN_STEP; start !== limit; step *= SCAN_STEP_GROWTH) {
    const end = direction * Math.min(Math.abs(start) + step, Math.abs(limit));
    const atEnd = evaluateNpv(flows, end);
    // Two roots within one step leave the same sign at both ends, with a turning point between.
    if (isNearingZero(atStart.slope) && !isNearingZero(atEnd.slope)) {
      const turningPoint = solveByBisection(getSlope, start, end);
      if (Math.sign(getNpv(turningPoint)) !== startSign)
        return solveByBisection(getNpv, start, turningPoint);
    }
    if (Math.sign(atEnd.npv) !== startSign) return solveByBisection(getNpv, start, end);
    start = end;
    atStart = atEnd;
  }
  return null;
}

/**
 * Counts the sign changes of the running total. This bounds the number of positive roots for flows
 * in date order, and of negative roots for flows in reverse order (Norström's criterion).
 */
function countBalanceSignChanges(flows: readonly CashFlow[]): number {
  let balance = 0;
  let sign = 0;
  let changeCount = 0;
  for (const { amount } of flows) {
    balance += amount;
    if (balance * sign < 0) changeCount++;
    if (balance !== 0) sign = Math.sign(balance);
  }
  return changeCount;
}

/** A root at -100% only reflects the last few flows, so every other root is preferred to it. */
function getRateMagnitude(logRate: number): number {
  const rate = Math.expm1(logRate);
  return rate <= TOTAL_LOSS_RATE ? Number.MAX_VALUE : Math.abs(rate);
}

/**
 * Returns the annual rate (actual/365) at which `cashFlows` have zero net present value, the one
 * nearest zero if there are several, or null if there is none. Flows are one a day, in date order.
 */
export function solveXirr(cashFlows: readonly CashFlow[]): number | null {
  const flows = cashFlows.filter(flow => flow.amount !== 0);
  if (!flows.some(flow => flow.amount > 0) || !flows.some(flow => flow.amount < 0)) return null;

  let nearest = solveByNewton(flows);
  const sides = [
    { direction: 1, maxRootCount: countBalanceSignChanges(flows) },
    { direction: -1, maxRootCount: countBalanceSignChanges([...flows].reverse()) },
  ];
  for (const { direction, maxRootCount } of sides) {
    const knownRootCount = nearest !== null && Math.sign(nearest) === direction ? 1 : 0;
    if (maxRootCount <= knownRootCount) continue;
    const rateBound = nearest === null ? Infinity : getRateMagnitude(nearest) * KNOWN_ROOT_MARGIN;
    const limit =
      direction * Math.min(Math.abs(Math.log1p(Math.max(direction * rateBound, -1))), MAX_LOG_RATE);
    const root = findFirstRoot(flows, limit);
    if (root !== null && getRateMagnitude(root) < rateBound) nearest = root;
  }
  return nearest === null ? null : Math.expm1(nearest);
}
