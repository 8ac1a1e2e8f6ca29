import { screen } from '@testing-library/react-native';
import { FREE_ENTITLEMENT, PRO_ENTITLEMENT } from '../../dev/fakes/FakeBilling';
import { saveAsset } from '../../src/services/assets';
import { createAssets } from '../support/createAssets';
import { changeOnOtherDevice, launchApp, returnToForeground } from '../support/launchApp';
import { createAsset } from '../support/records';
import {
  fillFields,
  getButton,
  getFigure,
  openAsset,
  pressButtons,
  selectTab,
} from '../support/screenActions';

const SUBSCRIBE = 'Subscribe for $19.99 a year';

async function openUpgrade(billingState = {}, feedMode = 'prices') {
  const dependencies = await launchApp();
  Object.assign(dependencies.billing, billingState);
  dependencies.priceFeed.mode = feedMode;
  await selectTab('Settings');
  await pressButtons('Evenpace Pro');
  return dependencies;
}

describe('the upgrade screen', () => {
  test('a purchase activates Pro', async () => {
    await openUpgrade();
    await pressButtons(SUBSCRIBE);
    expect(screen.getByText('Welcome to Pro')).toBeOnTheScreen();

    await pressButtons('Done');

    expect(screen.getByText('0 of 50 today')).toBeOnTheScreen();
  });

  test.each([
    ['cancel', 'Cancelled'],
    ['pending', 'Waiting for approval'],
    ['failure', 'The App Store had a problem'],
  ])('a purchase that ends in %s shows “%s”', async (mode, title) => {
    await openUpgrade({ mode });
    await pressButtons(SUBSCRIBE);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  test.each([
    ['Pro restored', PRO_ENTITLEMENT],
    ['Nothing to restore', FREE_ENTITLEMENT],
  ])('a restore can show “%s”', async (title, entitlement) => {
    await openUpgrade({ entitlement });
    await pressButtons('Restore purchase');

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  test('cannot subscribe while the price loads', async () => {
    await openUpgrade({ mode: 'loading' });

    expect(getButton('Subscribe')).toBeDisabled();
  });

  test('an unavailable product can be requested again', async () => {
    const { billing } = await openUpgrade({ mode: 'unavailable' });
    billing.mode = 'success';
    await pressButtons('Try again');

    expect(getButton(SUBSCRIBE)).toBeEnabled();
  });

  test('lists no refresh limit in a build without a feed', async () => {
    await openUpgrade({}, 'absent');

    expect(getFigure('Assets')).toBe('Free 10, Pro Unlimited');
    expect(screen.queryByText('Price refreshes a day')).toBeNull();
  });
});

describe('the eleventh asset', () => {
  const records = { assets: createAssets(10) };

  test('from the Overview’s asset chooser shows the upgrade prompt', async () => {
    await launchApp({ records });
    await pressButtons('Log trade', 'Add asset');

    expect(screen.getByText(/^You’re using all 10 free assets/)).toBeOnTheScreen();
  });

  test('from a CSV file is blocked until the upgrade', async () => {
    const { files } = await launchApp({ records });
    files.setPickedText(
      'trades.csv',
      'Date,Side,Symbol,Quantity,Price,Currency\n2025-06-13,Buy,ETH,1,10,USD',
    );
    await selectTab('Settings');
    await pressButtons('Import trades from CSV');
    expect(getButton('Import 1 trade')).toBeDisabled();

    await pressButtons('See Pro', SUBSCRIBE, 'Done');

    expect(getButton('Import 1 trade')).toBeEnabled();
  });

  test('from a form opened before a tenth synced in shows the prompt and keeps the input', async () => {
    const dependencies = await launchApp({
      records: { assets: createAssets(9) },
      settings: { syncEnabled: true },
    });
    await selectTab('Assets');
    await pressButtons('Add asset');
    await fillFields({ Name: 'Eleventh' });
    await changeOnOtherDevice(dependencies, context => saveAsset(context, createAsset()));
    await pressButtons('Save asset');
    expect(screen.getByText(/^You’re using all 10 free assets/)).toBeOnTheScreen();

    await pressButtons(SUBSCRIBE, 'Done', 'Save asset');

    expect(screen.getByRole('heading', { name: 'Eleventh' })).toBeOnTheScreen();
  });

  test('stays editable after a downgrade', async () => {
    const { billing } = await launchApp({ records: { assets: createAssets(11) }, isPro: true });
    billing.entitlement = FREE_ENTITLEMENT;
    await returnToForeground();
    await openAsset('Coin 11');
    await pressButtons('More', 'Edit asset');
    await fillFields({ Name: 'Renamed' });
    await pressButtons('Save asset', 'Back');

    expect(getButton('Renamed')).toBeOnTheScreen();
    expect(screen.getByText('11 assets. The free plan adds up to 10.')).toBeOnTheScreen();
  });
});
