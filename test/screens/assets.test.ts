import { act, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { addDays } from '../../src/domain/dates';
import { createCash, createLoan } from '../support/buildTestPortfolio';
import { launchApp } from '../support/launchApp';
import {
  ASSET_ID,
  createAsset,
  createBuy,
  createPrice,
  createSell,
  createSplit,
} from '../support/records';
import {
  fillFields,
  fireAndSettle,
  getButton,
  getField,
  getFigure,
  listAlerts,
  listRowTexts,
  pickCurrency,
  pressButtons,
  queryButton,
  selectChip,
  selectTab,
} from '../support/screenActions';

const records = {
  assets: [
    createAsset(),
    createAsset({ id: 'acme', assetClass: 'stock', name: 'Acme', symbol: 'ACME' }),
  ],
  trades: [createBuy('2025-06-02', 1, 100), createBuy('2025-06-03', 1, 200)],
  prices: [createPrice('2025-06-15', 250)],
};

async function openAssetList(options = { records }) {
  const dependencies = await launchApp(options);
  await selectTab('Assets');
  return dependencies;
}

describe('the list', () => {
  test('a row shows the quantity, price age, value and unrealized gain', async () => {
    await openAssetList();

    expect(listRowTexts('Bitcoin')).toEqual([
      'BTC',
      'Bitcoin',
      '2 BTC ·',
      '3h',
      '$500.00',
      '+$200.00',
    ]);
  });

  test('a price older than a day is flagged', async () => {
    await openAssetList({ records, time: '2025-06-17T12:00' });

    expect(screen.getByLabelText('out of date, updated 2d ago')).toBeOnTheScreen();
  });

  test('a search matches symbols in any case', async () => {
    await openAssetList();
    await fillFields({ 'Search assets': 'btc' });

    expect(getButton('Bitcoin')).toBeOnTheScreen();
    expect(queryButton('Acme')).toBeNull();
  });

  test('a currency without a rate is flagged and left out', async () => {
    await openAssetList({ records: { ...records, assets: [createAsset({ currency: 'EUR' })] } });

    expect(listRowTexts('Bitcoin')).toEqual(['BTC', 'Bitcoin', 'No EUR rate', '–']);
  });
});

describe('deleting', () => {
  test('the accessibility action says what is lost, then deletes', async () => {
    await openAssetList();
    await fireAndSettle(getButton('Bitcoin'), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    expect(screen.getByText(/^Its 2 trades, prices and plans are deleted too/)).toBeOnTheScreen();

    await pressButtons('Delete asset');

    expect(queryButton('Bitcoin')).toBeNull();
  });

  test('a swipe reveals Delete, and Cancel keeps the asset', async () => {
    await openAssetList({ records: { assets: [createAsset()] } });
    const swipe = createGestureController('swipeToDelete');
    act(() => {
      swipe.begin();
      swipe.activate();
      swipe.end({ translationX: -70 });
    });
    await pressButtons('Delete', 'Cancel');

    expect(getButton('Bitcoin')).toBeOnTheScreen();
  });

  test('the detail menu deletes and returns to the list', async () => {
    await openAssetList();
    await pressButtons('Bitcoin', 'More', 'Delete asset', 'Delete asset');

    expect(screen.getByText('1 of 10 free assets')).toBeOnTheScreen();
  });
});

describe('the form', () => {
  test('a first currency other than USD requires its rate', async () => {
    await launchApp();
    await pressButtons('Add your first asset');
    await fillFields({ Name: 'World fund' });
    await pickCurrency('EUR');
    await pressButtons('Save asset');
    expect(listAlerts()).toEqual(['This is required.']);

    await fillFields({ 'USD rate': '1.1' });
    await pressButtons('Save asset', 'Log trade');

    expect(getField('USD rate')).toHaveDisplayValue('1.1');
  });

  test('the Loan preset saves a liability', async () => {
    await launchApp();
    await pressButtons('Add your first asset');
    await selectTab('Custom');
    await selectChip('Loan');
    await fillFields({ Name: 'Mortgage' });
    await pressButtons('Save asset');

    expect(screen.getByText('You owe $0.00')).toBeOnTheScreen();
  });

  test('trades lock the currency and the liability flag', async () => {
    await openAssetList({
      records: { ...records, assets: [createAsset({ assetClass: 'custom', customType: 'fund' })] },
    });
    await pressButtons('Bitcoin', 'More', 'Edit asset');

    expect(getButton('Currency, USD')).toBeDisabled();
    expect(screen.getByRole('switch', { name: 'Liability' })).toHaveProp('disabled', true);
  });

  test('renaming imported cash keeps its symbol', async () => {
    const { repository } = await openAssetList({
      records: { assets: [createCash({ name: 'Savings', symbol: 'SAV' })] },
    });
    await pressButtons('Savings', 'More', 'Edit asset');
    await fillFields({ Name: 'Reserve' });
    await pressButtons('Save asset');

    expect(await repository.readRows('assets')).toMatchObject([{ name: 'Reserve', symbol: 'SAV' }]);
  });

  test('an imported loan of type cash can be renamed despite its trades', async () => {
    const loan = createLoan({ id: ASSET_ID, name: 'Overdraft', customType: 'cash' });
    await openAssetList({ records: { assets: [loan], trades: [createBuy('2025-06-02', 50, 1)] } });
    await pressButtons('Overdraft', 'More', 'Edit asset');
    await fillFields({ Name: 'Card' });
    await pressButtons('Save asset');

    expect(screen.getByRole('heading', { name: 'Card' })).toBeOnTheScreen();
  });

  test('the price feed option says when the build has no feed', async () => {
    const { priceFeed } = await launchApp();
    priceFeed.mode = 'absent';
    await pressButtons('Add your first asset');
    await selectTab('Price feed');

    expect(screen.getByText(/^This version has no live price feed/)).toBeOnTheScreen();
  });
});

describe('the detail screen', () => {
  test('shows the price against the average cost, and each open lot', async () => {
    await openAssetList();
    await pressButtons('Bitcoin');
    await selectTab('Open lots');

    expect(getFigure('Price · 3h ago')).toBe('$250.00');
    expect(getFigure('Average cost')).toBe('$150.00');
    expect(listRowTexts('Jun 3, 2025')).toEqual([
      'Jun 3, 2025',
      '1 BTC',
      '+$50.00',
      'cost $200.00',
    ]);
  });

  test('renders only a window of 3,000 trades, newest first', async () => {
    const trades = Array.from({ length: 3000 }, (_, index) =>
      createBuy(addDays('2025-06-15', -Math.floor(index / 10)), 1, 100),
    );
    await openAssetList({ records: { assets: [createAsset()], trades } });
    await pressButtons('Bitcoin');

    expect(screen.getAllByText('1 at $100.00')).toHaveLength(10);
    expect(screen.getAllByText('Jun 15, 2025')).toHaveLength(10);
  });
});

describe('splits', () => {
  const stock = {
    assets: [createAsset({ assetClass: 'stock', name: 'Acme', symbol: 'ACME' })],
    trades: [createBuy('2025-06-02', 6, 90)],
  };

  test('a split is previewed, then listed with the cost unchanged', async () => {
    await openAssetList({ records: stock });
    await pressButtons('Acme', 'More', 'Record a split');
    await fillFields({ 'New shares': '3' });
    expect(getFigure('Shares')).toBe('Before 6, After 18');
    expect(getFigure('Price')).toBe('Before $90.00, After $30.00');

    await pressButtons('Save split');

    expect(listRowTexts('Split')).toEqual(['Split', 'Jun 15, 2025', '3 for 1']);
    expect(getFigure('Cost basis')).toBe('$540.00');
  });

  test('deleting a split restores the quantity', async () => {
    await openAssetList({ records: { ...stock, splits: [createSplit('2025-06-10', 3, 1)] } });
    await pressButtons('Acme', 'Split', 'Delete split', 'Delete split');

    expect(screen.getByText('6 ACME')).toBeOnTheScreen();
  });

  test('a reverse split that breaks a later sell is refused', async () => {
    const trades = [...stock.trades, createSell('2025-06-15', 5, 90)];
    await openAssetList({ records: { ...stock, trades } });
    await pressButtons('Acme', 'More', 'Record a split');
    await fillFields({ 'New shares': '1', 'For old shares': '2' });
    await pressButtons('Save split');

    expect(
      screen.getByText(/Your sell of 5 on Jun 15, 2025 would be more than the 3 /),
    ).toBeOnTheScreen();
  });
});
