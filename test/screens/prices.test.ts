import { fireEvent, screen } from '@testing-library/react-native';
import { FEED_TIMEOUT_MS } from '../../src/services/refreshPrices';
import { advanceTimers, launchApp, returnToForeground } from '../support/launchApp';
import { createAsset, createBuy, createPrice, createRate } from '../support/records';
import {
  fillFields,
  fireAndSettle,
  getButton,
  getField,
  getFigure,
  listAlerts,
  openAsset,
  pickDate,
  pressButtons,
  pullToRefresh,
  queryButton,
  selectTab,
} from '../support/screenActions';

const records = {
  assets: [createAsset()],
  trades: [createBuy('2025-06-02', 2, 100)],
};
const euroRecords = {
  assets: [createAsset({ currency: 'EUR' })],
  trades: [createBuy('2025-06-02', 10, 100, { currency: 'EUR', usdRate: '1.2' })],
};

describe('Update prices', () => {
  test('previews the new total of a price and a rate, then saves both', async () => {
    await launchApp({ records: euroRecords });
    await pressButtons('Update prices');
    await fillFields({ 'New price, Bitcoin': '105', 'New rate, Euro': '1.1' });
    expect(getFigure('New total value')).toBe('$1,155.00');

    await pressButtons('Save 2 prices');

    expect(getFigure('Unrealized')).toBe('−$45.00');
  });

  test('asks about a price ten times the last, and saves it on request', async () => {
    await launchApp({ records });
    await pressButtons('Update prices');
    await fillFields({ 'New price, Bitcoin': '1000' });
    await pressButtons('Save 1 price');
    expect(getFigure('Bitcoin')).toBe('Last $100.00, New $1,000.00');

    await pressButtons('Save anyway');

    expect(getFigure('Unrealized')).toBe('+$1,800.00');
  });

  test('asks about each of two assets that have the same name', async () => {
    await launchApp({
      records: {
        assets: [createAsset(), createAsset({ id: 'second' })],
        prices: [
          createPrice('2025-06-02', 100),
          createPrice('2025-06-02', 200, { assetId: 'second' }),
        ],
      },
    });
    await selectTab('Assets');
    await pressButtons('Update prices');
    for (const field of screen.getAllByLabelText('New price, Bitcoin'))
      await fireAndSettle(field, 'changeText', '1');
    await pressButtons('Save 2 prices');

    expect(screen.getAllByLabelText(/^Bitcoin, Last /)).toHaveLength(2);
  });
});

describe('a mistyped price', () => {
  async function openMistypedPrice() {
    const prices = [createPrice('2025-06-10', 12000), createPrice('2025-06-12', 110)];
    await launchApp({ records: { ...records, prices } });
    await openAsset('Bitcoin');
    await selectTab('Prices');
    await pressButtons('Tue, Jun 10, 2025');
  }

  async function readAllTimeHigh() {
    await pressButtons('Back');
    await selectTab('Archive');
    return getFigure('All-time high');
  }

  test('once corrected, no longer sets the all-time high', async () => {
    await openMistypedPrice();
    await fillFields({ Price: '120' });
    await pressButtons('Save price');

    expect(await readAllTimeHigh()).toBe('$240.00, Jun 10, 2025');
  });

  test('once deleted, no longer sets the all-time high', async () => {
    await openMistypedPrice();
    await pressButtons('Delete price', 'Delete price');

    expect(await readAllTimeHigh()).toBe('$220.00, Jun 12, 2025');
  });

  test('leaves its old date when it is backdated', async () => {
    await openMistypedPrice();
    await fillFields({ Price: '120' });
    await pickDate('Thu, Jun 5, 2025');
    await pressButtons('Save price');

    expect(getButton('Thu, Jun 5, 2025')).toHaveTextContent(/\$120\.00/);
    expect(queryButton('Tue, Jun 10, 2025')).toBeNull();
  });
});

describe('exchange rates', () => {
  async function openEuroHistory(fxRates = []) {
    await launchApp({ records: { ...euroRecords, fxRates } });
    await selectTab('Settings');
    await pressButtons('Exchange rates', 'Euro');
  }

  async function readUnrealizedGain() {
    await pressButtons('Back', 'Back');
    await selectTab('Overview');
    return getFigure('Unrealized');
  }

  test('an added rate revalues the portfolio', async () => {
    await openEuroHistory();
    await pressButtons('Add a rate');
    await fillFields({ 'USD rate': '1.3' });
    await pressButtons('Save rate');

    expect(await readUnrealizedGain()).toBe('+$100.00');
  });

  test('deleting a rate falls back to the one before it', async () => {
    await openEuroHistory([createRate('EUR', '2025-06-10', 1.5)]);
    await pressButtons('Tue, Jun 10, 2025', 'Delete rate', 'Delete rate');

    expect(await readUnrealizedGain()).toBe('$0.00');
  });

  test('a rate that comes from a trade opens that trade', async () => {
    await openEuroHistory();
    await pressButtons('From a trade');

    expect(screen.getByRole('heading', { name: 'Edit trade' })).toBeOnTheScreen();
  });
});

describe('refresh', () => {
  const bitcoin = createAsset({ priceMode: 'feed', feedId: 'bitcoin' });
  const feedRecords = { ...records, assets: [bitcoin] };

  async function readRefreshUsage() {
    await selectTab('Settings');
    return screen.getByText(/^\d+ of \d+ today$/).props.children;
  }

  test('updates the prices and counts once', async () => {
    await launchApp({ records: feedRecords });
    await pullToRefresh();

    expect(getFigure('Unrealized')).toBe('+$159,800.00');
    expect(await readRefreshUsage()).toBe('1 of 5 today');
  });

  test('counts once when pulled while the button’s refresh runs', async () => {
    await launchApp({ records: feedRecords });
    fireEvent.press(getButton('Refresh prices'));
    await pullToRefresh();

    expect(await readRefreshUsage()).toBe('1 of 5 today');
  });

  test('allows Pro a sixth refresh', async () => {
    const settings = { refreshDate: '2025-06-15', refreshesUsed: 5 };
    await launchApp({ records: feedRecords, settings, isPro: true });
    await pullToRefresh();

    expect(await readRefreshUsage()).toBe('6 of 50 today');
  });

  test('drops the limit message on the next day', async () => {
    const settings = { refreshDate: '2025-06-15', refreshesUsed: 5 };
    const { clock } = await launchApp({ records: feedRecords, settings });
    await pullToRefresh();
    clock.setTime('2025-06-16T08:00');
    await returnToForeground();

    expect(listAlerts()).toEqual([]);
  });

  test('names the coin that failed beside one that updated', async () => {
    const unknownCoin = createAsset({
      id: 'other',
      name: 'Oddcoin',
      priceMode: 'feed',
      feedId: 'odd',
    });
    await launchApp({ records: { ...records, assets: [bitcoin, unknownCoin] } });
    await pullToRefresh();

    expect(listAlerts()).toEqual(['Couldn’t get a price for Oddcoin, so the last one is kept.']);
    expect(screen.getByText('1 price updated')).toBeOnTheScreen();
  });

  test('reports a timeout without counting it', async () => {
    const { priceFeed } = await launchApp({ records: feedRecords });
    priceFeed.mode = 'timeout';
    await pullToRefresh();
    await advanceTimers(FEED_TIMEOUT_MS);

    expect(listAlerts()).toEqual(['Couldn’t get a price for Bitcoin, so the last one is kept.']);
    expect(await readRefreshUsage()).toBe('0 of 5 today');
  });

  test('says that the build has no feed and offers manual entry', async () => {
    const { priceFeed } = await launchApp({ records: feedRecords });
    priceFeed.mode = 'absent';
    await pullToRefresh();
    expect(screen.getByText(/^This version has no live price feed/)).toBeOnTheScreen();

    await pressButtons('Enter prices');

    expect(getField('New price, Bitcoin')).toBeOnTheScreen();
  });

  test('reports a failed write', async () => {
    const { repository } = await launchApp({ records: feedRecords });
    repository.isFailing = true;
    await pullToRefresh();

    expect(screen.getByText(/^Couldn’t save, so nothing was changed/)).toBeOnTheScreen();
  });

  test('leads to Update prices when no asset uses the feed', async () => {
    await launchApp({ records });
    await pullToRefresh();

    expect(getField('New price, Bitcoin')).toBeOnTheScreen();
  });
});
