import fc from 'fast-check';
import { solveXirr } from '../../src/domain/xirr';
import { SEED } from './operations';

const OPTIONS = { seed: SEED, numRuns: 500 };

function listPresentValues(flows, rate) {
  return flows.map(({ day, amount }) => amount / (1 + rate) ** (day / 365));
}

function sumNumbers(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

const flowsArbitrary = fc
  .uniqueArray(
    fc.record({ month: fc.nat(120), amount: fc.integer({ min: -10_000, max: 10_000 }) }),
    {
      minLength: 2,
      maxLength: 12,
      selector: flow => flow.month,
    },
  )
  .map(flows =>
    flows
      .map(({ month, amount }) => ({ day: month * 30, amount }))
      .sort((left, right) => left.day - right.day),
  );

it('returns a rate with zero net present value', () => {
  const property = fc.property(flowsArbitrary, flows => {
    const rate = solveXirr(flows);
    // Close to -100%, 1 + rate has too few digits to check; far above, the present values vanish.
    fc.pre(rate !== null && rate > -0.999 && rate < 1e6);
    const values = listPresentValues(flows, rate);
    expect(Math.abs(sumNumbers(values)) / sumNumbers(values.map(Math.abs))).toBeLessThan(1e-9);
  });
  fc.assert(property, OPTIONS);
});

it('misses no root nearer to zero than the rate it returns', () => {
  const gridRates = Array.from({ length: 1099 }, (_, index) => (index - 99) / 100);
  const property = fc.property(flowsArbitrary, flows => {
    const bound = Math.abs(solveXirr(flows) ?? Infinity) - 1e-9;
    const signs = gridRates
      .filter(rate => Math.abs(rate) < bound)
      .map(rate => Math.sign(sumNumbers(listPresentValues(flows, rate))));
    expect(signs.includes(1) && signs.includes(-1)).toBe(false);
  });
  fc.assert(property, OPTIONS);
});

it('returns the nearer to zero of two constructed roots', () => {
  const percentArbitrary = fc.integer({ min: -90, max: 300 });
  const property = fc.property(percentArbitrary, percentArbitrary, (first, second) => {
    fc.pre(Math.abs(first) < Math.abs(second));
    const [a, b] = [1 + first / 100, 1 + second / 100];
    const flows = [-1, a + b, -a * b].map((amount, year) => ({ day: year * 365, amount }));
    expect(solveXirr(flows)).toBeCloseTo(first / 100, 8);
  });
  fc.assert(property, OPTIONS);
});
