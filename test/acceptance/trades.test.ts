import { screen } from '@testing-library/react-native';
import { InMemoryRepository } from '../../dev/fakes/InMemoryRepository';
import { createFakeDependencies } from '../../dev/fakes/createFakeDependencies';
import { launchApp, renderApp } from '../support/launchApp';
import { TEST_TIME } from '../support/openTestContext';
import { createAsset, createBuy, createPrice, createSell } from '../support/records';
import {
  fillFields,
  getButton,
  getFigure,
  listAlerts,
  listRowTexts,
  openAsset,
  pressButtons,
  selectChip,
  selectTab,
} from '../support/screenActions';

const assets = [createAsset()];

test('check 1: a fresh install shows the disclaimer, then the empty Overview', async () => {
  await renderApp(createFakeDependencies(new InMemoryRepository(), TEST_TIME));
  expect(screen.getByText('Records, not advice')).toBeOnTheScreen();

  await pressButtons('Start');

  expect(getButton('Add your first asset')).toBeOnTheScreen();
});

test('check 2: a buy of 0.5 at 40,000 with a fee of 10 invests 20,010', async () => {
  await launchApp();
  await pressButtons('Add your first asset');
  await fillFields({ Name: 'Bitcoin', Symbol: 'BTC' });
  await pressButtons('Save asset', 'Log trade');
  await fillFields({ Quantity: '0.5', 'Unit price': '40,000', Fee: '10' });
  await pressButtons('Save trade', 'Back');

  expect(getFigure('Total invested')).toBe('$20,010.00');
  expect(getFigure('Net contributions')).toBe('$20,010.00');
});

test('check 3: a sell consumes the oldest lot first', async () => {
  const trades = [createBuy('2025-06-01', 1, 100), createBuy('2025-06-02', 1, 200)];
  await launchApp({ records: { assets, trades } });
  await openAsset('Bitcoin');
  await pressButtons('Log trade');
  await selectTab('Sell');
  await fillFields({ Quantity: '1', 'Unit price': '300' });
  await pressButtons('Save trade');

  expect(getFigure('Realized')).toBe('+$200.00');
  expect(getFigure('Cost basis')).toBe('$200.00');
});

test('check 4: a sell of more than is held is blocked', async () => {
  const { repository } = await launchApp({
    records: { assets, trades: [createBuy('2025-06-01', 1, 100)] },
  });
  await pressButtons('Log trade');
  await selectTab('Sell');
  await fillFields({ Quantity: '2' });
  await pressButtons('Save trade');

  expect(listAlerts()).toEqual(['Exceeds holdings. You held 1 on Jun 15, 2025.']);
  expect(await repository.readRows('trades')).toHaveLength(1);
});

test('check 5: one trade date is not enough data for XIRR', async () => {
  await launchApp({ records: { assets, trades: [createBuy('2025-01-01', 1, 100)] } });

  expect(getFigure('Annual return (XIRR)')).toBe('Not enough data');
});

test('check 6: values of 100, 150 and 90 give a drawdown of 40% with its dates', async () => {
  const trades = [createBuy('2025-06-13', 1, 100)];
  const prices = [createPrice('2025-06-14', 150), createPrice('2025-06-15', 90)];
  await launchApp({ records: { assets, trades, prices } });
  expect(getFigure('Max drawdown')).toBe('40.00%');

  await selectTab('Archive');

  expect(getButton('Biggest drawdown, 40.00%, Jun 14, 2025 – Jun 15, 2025')).toBeOnTheScreen();
});

test('check 12: the totals of a tax year match its sells, under the estimate banner', async () => {
  const trades = [
    createBuy('2023-05-01', 10, 100),
    createSell('2024-02-01', 2, 150, { fee: '5' }),
    createSell('2024-11-01', 3, 80),
    createSell('2025-01-02', 1, 500),
  ];
  await launchApp({ records: { assets, trades } });
  await selectTab('Tax');
  await selectChip('2024');

  expect(getFigure('Sells')).toBe('2');
  expect(getFigure('Proceeds')).toBe('$535.00');
  expect(screen.getByText('+$35.00')).toBeOnTheScreen();
  expect(listRowTexts('Sold 2 BTC')).toEqual(['BTC', 'Sold 2 BTC', 'Feb 1 · $295.00', '+$95.00']);
  expect(listRowTexts('Sold 3 BTC')).toEqual(['BTC', 'Sold 3 BTC', 'Nov 1 · $240.00', '−$60.00']);
  expect(listAlerts()).toEqual(['Estimate only, not tax or legal advice']);
});
