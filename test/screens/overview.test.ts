import { act, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { createCash, createLoan } from '../support/buildTestPortfolio';
import { launchApp } from '../support/launchApp';
import { createAsset, createBuy } from '../support/records';
import {
  fillFields,
  fireAndSettle,
  getField,
  getFigure,
  pressButtons,
  selectTab,
} from '../support/screenActions';

const records = {
  assets: [createAsset()],
  trades: [
    createBuy('2025-04-01', 10, 100),
    createBuy('2025-05-01', 5, 70),
    createBuy('2025-06-01', 5, 70),
  ],
};

function measureChart() {
  const [plot] = screen.getByRole('img', { name: /^Value chart/ }).children;
  return fireAndSettle(plot, 'layout', { nativeEvent: { layout: { width: 308 } } });
}

function dragChart(x) {
  const drag = createGestureController('chartScrubber');
  act(() => {
    drag.begin({ x: 150 });
    drag.activate({ x: 150 });
    drag.update({ x });
  });
}

describe('figures', () => {
  test('the habit card counts DCA days, buy days and months in a row', async () => {
    await launchApp({ records });

    expect(['DCA days', 'Buy days', 'Months in a row'].map(getFigure)).toEqual(['76', '3', '3']);
  });

  test('the drawdown sheet shows the market drawdown that buys hide', async () => {
    await launchApp({ records });
    await pressButtons('Max drawdown');

    expect(['Max drawdown', 'Market drawdown'].map(getFigure)).toEqual(['0.00%', '30.00%']);
  });

  test('the XIRR sheet shows the time-weighted return', async () => {
    await launchApp({ records });
    await pressButtons('Annual return (XIRR)');

    expect(getFigure('Time-weighted return')).toBe('−30.00%');
  });

  test('the donut leaves out a liability, which is listed below it', async () => {
    await launchApp({
      records: {
        assets: [createAsset(), createCash(), createLoan()],
        trades: [
          createBuy('2025-06-01', 3, 100),
          createBuy('2025-06-01', 100, 1, { assetId: 'cash' }),
          createBuy('2025-06-01', 900, 1, { assetId: 'loan' }),
        ],
      },
    });

    expect(getFigure('Allocation')).toBe('Crypto 75.0%, Custom 25.0%');
    expect(getFigure('Liabilities')).toBe('−$900.00');
    expect(getFigure('Net contributions')).toBe('−$500.00');
  });
});

describe('the chart', () => {
  test('a range starts that many months ago', async () => {
    await launchApp({ records });
    await selectTab('1M');

    expect(
      screen.getByRole('img', { name: /From \$1,050\.00 on May 15, 2025 to \$1,400\.00 today/ }),
    ).toBeOnTheScreen();
  });

  test('a drag reads the day under the finger', async () => {
    await launchApp({ records });
    await measureChart();
    dragChart(120);

    expect(screen.getByText('Thu, May 1, 2025')).toBeOnTheScreen();
    expect(screen.getByText('$1,050.00')).toBeOnTheScreen();
  });
});

// A host element receives a new props object whenever the component that creates it renders.
describe('rendering', () => {
  test('a drag does not render the chart again', async () => {
    await launchApp({ records });
    await measureChart();
    const getChartProps = () => screen.getByRole('img', { name: /^Value chart/ }).props;
    const propsBefore = getChartProps();
    dragChart(120);

    expect(getChartProps() === propsBefore).toBe(true);
  });

  test('typing in a trade does not render the other fields again', async () => {
    await launchApp({ records });
    await pressButtons('Log trade');
    const propsBefore = getField('Note').props;
    await fillFields({ Quantity: '2' });

    expect(getFigure('You pay')).toBe('$140.00');
    expect(getField('Note').props === propsBefore).toBe(true);
  });
});
