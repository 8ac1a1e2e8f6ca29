import { screen } from '@testing-library/react-native';
import { saveTrade } from '../../src/services/trades';
import {
  changeOnOtherDevice,
  createDependencies,
  launchApp,
  renderApp,
} from '../support/launchApp';
import { createAsset, createBuy, createSell } from '../support/records';
import {
  fillFields,
  getField,
  getFigure,
  listAlerts,
  pressButtons,
  selectTab,
  setSwitch,
} from '../support/screenActions';

const buy = createBuy('2025-06-02', 2, 100);
const records = { assets: [createAsset()], trades: [buy] };
const settings = { syncEnabled: true };

describe('the status', () => {
  async function syncInMode(mode) {
    const dependencies = await launchApp({ records, settings });
    await selectTab('Settings');
    dependencies.syncStore.mode = mode;
    await pressButtons('Sync now');
    return dependencies;
  }

  test('is off, with nothing uploaded, until the switch is turned on', async () => {
    const { syncStore } = await launchApp({ records });
    await selectTab('Settings');
    expect(screen.getByText('Off. Your records stay on this phone.')).toBeOnTheScreen();
    expect(syncStore.ownZone.listRecordNames()).toEqual([]);

    await setSwitch('iCloud sync', true);

    expect(screen.getByText('Up to date · just now')).toBeOnTheScreen();
  });

  test.each([
    ['stalled', 'Syncing…'],
    ['offline', 'Offline. Changes will sync later.'],
    ['noAccount', 'Not signed in'],
    ['otherAccount', 'iCloud account changed'],
    ['zoneDeleted', 'iCloud data removed'],
    ['failure', 'Couldn’t sync'],
  ])('in mode %s reads “%s”', async (mode, text) => {
    await syncInMode(mode);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('a full iCloud marks the Settings tab', async () => {
    const dependencies = await createDependencies({ records, settings });
    dependencies.syncStore.mode = 'quotaExceeded';
    await renderApp(dependencies);
    await selectTab('Settings, iCloud sync needs attention');

    expect(screen.getByText('iCloud is full')).toBeOnTheScreen();
  });

  test('a failed sync can be tried again', async () => {
    const { syncStore } = await syncInMode('failure');
    syncStore.mode = 'available';
    await pressButtons('Try again');

    expect(screen.getByText('Up to date · just now')).toBeOnTheScreen();
  });

  test('another account receives records only after Upload my data', async () => {
    const { syncStore } = await syncInMode('otherAccount');
    expect(syncStore.otherZone.listRecordNames()).toEqual([]);

    await pressButtons('Upload my data');

    expect(syncStore.otherZone.listRecordNames()).toEqual(['assets:asset', `trades:${buy.id}`]);
  });

  test('skipped iCloud records are counted', async () => {
    const { syncStore } = await syncInMode('available');
    syncStore.ownZone.writeRecord('trades:newer', '{"schemaVersion":2}');
    syncStore.ownZone.writeRecord('trades:broken', 'not JSON');
    await pressButtons('Sync now');

    expect(listAlerts()).toEqual([
      '1 record in iCloud comes from a newer version. Update Evenpace to see it.',
      '1 record in iCloud couldn’t be added. It was skipped and left as it is.',
    ]);
  });
});

test('a stored sell that exceeds holdings is flagged on Overview until it is corrected', async () => {
  await launchApp({ records: { ...records, trades: [buy, createSell('2025-06-10', 3, 150)] } });
  await pressButtons('Review the sell', 'Sell all', 'Save trade');

  expect(listAlerts()).toEqual([]);
  expect(getFigure('Realized')).toBe('+$100.00');
});

test('a change from another device keeps what is being typed', async () => {
  const dependencies = await launchApp({ records, settings });
  await pressButtons('Log trade');
  await fillFields({ Quantity: '7' });
  await changeOnOtherDevice(dependencies, context =>
    saveTrade(context, createBuy('2025-06-05', 1, 100)),
  );

  expect(screen.getByText('Bitcoin · holding 3')).toBeOnTheScreen();
  expect(getField('Quantity')).toHaveDisplayValue('7');
});
