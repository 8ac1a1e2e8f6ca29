import { screen } from '@testing-library/react-native';
import { createAssets } from '../support/createAssets';
import { createDependencies, launchApp, relaunchApp } from '../support/launchApp';
import { createAsset, createBuy, createPrice, createRate, createSell } from '../support/records';
import {
  getButton,
  getFigure,
  listAlerts,
  pressButtons,
  pullToRefresh,
  selectTab,
} from '../support/screenActions';

const records = {
  assets: [createAsset({ priceMode: 'feed', feedId: 'bitcoin' })],
  trades: [createBuy('2025-06-01', 2, 100)],
  prices: [createPrice('2025-06-14', 150)],
};

test('check 7: adding an eleventh free asset shows the upgrade prompt and no form', async () => {
  await launchApp({ records: { assets: createAssets(10) } });
  await selectTab('Assets');
  await pressButtons('Add asset');

  expect(screen.getByText(/^You’re using all 10 free assets/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('check 8: a sixth free refresh shows the limit and keeps the prices', async () => {
  await launchApp({ records, settings: { refreshDate: '2025-06-15', refreshesUsed: 5 } });
  await pullToRefresh();

  expect(listAlerts()).toEqual([
    'You’ve used all 5 refreshes for today. You can still enter prices by hand.',
  ]);
  expect(screen.getByText('$300.00')).toBeOnTheScreen();
});

test('check 9: an offline refresh shows a notice, keeps the figures and is not counted', async () => {
  const { network } = await launchApp({ records });
  network.isConnected = false;
  await pressButtons('Refresh prices');

  expect(screen.getByText('Offline, showing prices from Jun 14, 2025, 9:00 AM')).toBeOnTheScreen();
  expect(screen.getByText('$300.00')).toBeOnTheScreen();
  await selectTab('Settings');
  expect(screen.getByText('0 of 5 today')).toBeOnTheScreen();
});

test('check 10: an exported backup restores the same records and totals after a reinstall', async () => {
  const inEuros = { assetId: 'fund', currency: 'EUR', usdRate: '1.2' };
  const original = await launchApp({
    records: {
      ...records,
      assets: [...records.assets, createAsset({ id: 'fund', name: 'World', currency: 'EUR' })],
      trades: [
        ...records.trades,
        createSell('2025-06-03', 1, 130),
        createBuy('2025-06-02', 10, 100, inEuros),
      ],
      fxRates: [createRate('EUR', '2025-06-10', 1.1)],
    },
  });
  await selectTab('Settings');
  await pressButtons('Export backup');

  const reinstalled = await relaunchApp(await createDependencies());
  reinstalled.files.setPickedText('backup.json', original.files.sharedFiles[0].text);
  await pressButtons('Restore a backup', 'Restore');

  expect(screen.getByText('$1,250.00')).toBeOnTheScreen();
  expect(getFigure('Total invested')).toBe('$1,400.00');
  expect(getFigure('Realized')).toBe('+$30.00');
  for (const table of ['assets', 'trades']) {
    const originalRows = await original.repository.readRows(table);
    expect(new Set(await reinstalled.repository.readRows(table))).toEqual(new Set(originalRows));
  }
});

test('check 11: a corrupt backup shows an error and leaves the data intact', async () => {
  const { files } = await launchApp({ records });
  files.setPickedText('backup.json', '{"schemaVersion": 1, "assets": [');
  await selectTab('Settings');
  await pressButtons('Import backup');
  expect(
    screen.getByText('The file is damaged or isn’t JSON. Nothing was changed.'),
  ).toBeOnTheScreen();

  await pressButtons('OK');
  await selectTab('Assets');

  expect(getButton('Bitcoin')).toHaveTextContent(/\$300\.00/);
});
