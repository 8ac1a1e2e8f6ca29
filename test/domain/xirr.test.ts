import { solveXirr } from '../../src/domain/xirr';

function solveYearlyFlows(...amounts) {
  return solveXirr(amounts.map((amount, year) => ({ day: year * 365, amount })));
}

it.each([
  ['a gain', [-1000, 1100], 0.1],
  ['a near-total loss', [-1000, 5], -0.995],
  ['no change', [-1000, 400, 600], 0],
  ['a loan', [1000, -1050], 0.05],
  ['flows that start with a zero', [0, -100, 0, 121], 0.1],
  ['the lower of 10% and 20%', [-100, 230, -132], 0.1],
  ['-10% rather than 50%', [-100, 240, -135], -0.1],
  ['10% rather than -50%', [-100, 160, -55], 0.1],
])('solves %s', (_, amounts, expectedRate) => {
  expect(solveYearlyFlows(...amounts)).toBeCloseTo(expectedRate, 9);
});

it.each([
  ['no flows', []],
  ['only payments', [-100, -100]],
  ['a total loss', [-100, 0]],
  ['flows without a root', [-100, 100, -100]],
])('finds no rate for %s', (_, amounts) => {
  expect(solveYearlyFlows(...amounts)).toBeNull();
});

it('finds the nearer of two close roots that Newton steps past', () => {
  const amounts = [-1391, -1855, -7793, 2912, 5549, 4709, -6691];
  const days = [150, 390, 2250, 2370, 3180, 3270, 3450];
  const flows = days.map((day, index) => ({ day, amount: amounts[index] }));
  expect(solveXirr(flows)).toBeCloseTo(-0.3296807, 6);
});
