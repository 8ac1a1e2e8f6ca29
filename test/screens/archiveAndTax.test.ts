import { screen } from '@testing-library/react-native';
import { launchApp } from '../support/launchApp';
import { createAsset, createBuy, createSell } from '../support/records';
import {
  fillFields,
  getButton,
  getFigure,
  listAlerts,
  listRowTexts,
  pressButtons,
  selectChip,
  selectTab,
} from '../support/screenActions';

const records = {
  assets: [createAsset()],
  trades: [
    createBuy('2024-01-10', 2, 100),
    createBuy('2025-06-02', 2, 200),
    createSell('2025-06-10', 3, 300),
    createSell('2025-06-12', 0.5, 150),
  ],
};

async function openTab(name, options = { records }) {
  const dependencies = await launchApp(options);
  await selectTab(name);
  return dependencies;
}

describe('Archive', () => {
  test('without trades leads to Assets', async () => {
    await openTab('Archive', {});
    await pressButtons('Go to Assets');

    expect(screen.getByText('No assets yet')).toBeOnTheScreen();
  });

  test('a calendar day shows its figures, its trades and its source', async () => {
    await openTab('Archive');
    await pressButtons('Mon, Jun 2, 2025, +$200.00, Buy day');

    expect(['Net worth', 'Profit / loss', 'Drawdown'].map(getFigure)).toEqual([
      '$800.00',
      '+$200.00',
      '0.00%',
    ]);
    expect(listRowTexts('Buy')).toEqual(['Buy', 'Bitcoin', '$400.00', '2 at $200.00']);
    expect(screen.getByText('From last known prices')).toBeOnTheScreen();
  });

  test('the year and month jump selects the end of that month', async () => {
    await openTab('Archive');
    await pressButtons('June 2025');
    await selectChip('2024');
    await selectChip('Feb');

    expect(screen.getByRole('heading', { name: 'Thu, Feb 29, 2024' })).toBeOnTheScreen();
  });

  test('the list opens a day, which steps to the day before', async () => {
    await openTab('Archive');
    await selectTab('List');
    await pressButtons('Mon, Jun 2', 'Previous day');

    expect(getFigure('Net worth')).toBe('$200.00');
  });

  test('the biggest drawdown opens its trough', async () => {
    await openTab('Archive');
    await pressButtons('Biggest drawdown');

    expect(screen.getByRole('heading', { name: 'Thu, Jun 12, 2025' })).toBeOnTheScreen();
  });

  test('the worst trade opens its sell', async () => {
    await openTab('Archive');
    await pressButtons('Worst trade, −$25.00, BTC · Jun 12, 2025');

    expect(screen.getByRole('heading', { name: 'Sold 0.5 BTC' })).toBeOnTheScreen();
  });

  test('shows a trade that was logged on another tab', async () => {
    await openTab('Archive');
    await selectTab('Overview');
    await pressButtons('Log trade');
    await fillFields({ Quantity: '1' });
    await pressButtons('Save trade');
    await selectTab('Archive');

    expect(getFigure('Net worth')).toBe('$225.00');
  });
});

describe('Tax', () => {
  test('without sells keeps the estimate banner', async () => {
    await openTab('Tax', {});

    expect(screen.getByText('No sells yet')).toBeOnTheScreen();
    expect(listAlerts()).toEqual(['Estimate only, not tax or legal advice']);
  });

  test('a sell expands to its lots, oldest first', async () => {
    await openTab('Tax');
    await pressButtons('Sold 0.5 BTC', 'Sold 3 BTC');

    const lotCosts = screen.getAllByText(/^cost /).map(text => text.props.children);
    expect(lotCosts).toEqual(['cost $200.00', 'cost $200.00']);
    expect(screen.getAllByText(/^\w{3} \d+, \d{4}$/).map(text => text.props.children)).toEqual([
      'Jan 10, 2024',
      'Jun 2, 2025',
    ]);
  });

  test('on the free tier, export leads to the upgrade', async () => {
    const { files } = await openTab('Tax');
    expect(screen.queryByText('Short term')).toBeNull();

    await pressButtons('Export CSV');

    expect(getButton('Subscribe for $19.99 a year')).toBeOnTheScreen();
    expect(files.sharedFiles).toEqual([]);
  });

  test('Pro shows holding periods and totals by asset', async () => {
    await openTab('Tax', { records, isPro: true });

    expect(getFigure('Short term')).toBe('+$75.00, Held a year or less');
    expect(getFigure('Long term')).toBe('+$400.00, Held over a year');
    expect(listRowTexts('2 sells')).toEqual(['BTC', 'Bitcoin', '2 sells', '+$475.00']);
  });

  test('Pro exports one row per matched lot', async () => {
    const { files } = await openTab('Tax', { records, isPro: true });
    await pressButtons('Export CSV');

    expect(files.sharedFiles[0].text.replaceAll('"', '').trim().split(/\r?\n/).slice(1)).toEqual([
      'Bitcoin,BTC,2,2024-01-10,2025-06-10,600.00,200.00,400.00,long,',
      'Bitcoin,BTC,1,2025-06-02,2025-06-10,300.00,200.00,100.00,short,',
      'Bitcoin,BTC,0.5,2025-06-02,2025-06-12,75.00,100.00,-25.00,short,',
    ]);
  });
});
