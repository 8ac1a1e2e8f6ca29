import { screen } from '@testing-library/react-native';
import { deleteAsset } from '../../src/services/assets';
import { deletePlan } from '../../src/services/plans';
import { savePrices } from '../../src/services/prices';
import { deleteLedgerEvent } from '../../src/services/trades';
import { changeOnOtherDevice, launchApp } from '../support/launchApp';
import {
  ASSET_ID,
  createAsset,
  createBuy,
  createPlan,
  createPrice,
  createRate,
  createSell,
  createSplit,
} from '../support/records';
import {
  fillFields,
  getFigure,
  openAsset,
  openAssetRow,
  pressButtons,
  selectTab,
} from '../support/screenActions';

const sell = createSell('2025-06-10', 1, 150);
const split = createSplit('2025-06-12', 2, 1);
const plan = createPlan('2025-06-08', 'weekly');
const price = createPrice('2025-06-11', 160);
const rate = createRate('EUR', '2025-06-11', 1.1);
const records = {
  assets: [createAsset({ assetClass: 'stock', name: 'Acme' })],
  trades: [createBuy('2025-06-02', 2, 100), sell],
  splits: [split],
  plans: [plan],
  prices: [price],
  fxRates: [rate],
};

const removeAsset = context => deleteAsset(context, ASSET_ID);
const removeSell = context => deleteLedgerEvent(context, 'trades', sell.id);
const removePlan = context => deletePlan(context, plan.id);

const CASES = {
  'asset detail': { openScreen: () => openAsset('Acme'), removeRecord: removeAsset },
  'asset form': {
    async openScreen() {
      await openAsset('Acme');
      await pressButtons('More', 'Edit asset');
    },
    removeRecord: removeAsset,
  },
  'trade form': {
    openScreen: () => openAssetRow('Acme', 'Jun 10, 2025'),
    removeRecord: removeSell,
  },
  'sell detail': {
    async openScreen() {
      await selectTab('Tax');
      await pressButtons('Open this sell');
    },
    removeRecord: removeSell,
  },
  'split form': {
    openScreen: () => openAssetRow('Acme', 'Split'),
    removeRecord: context => deleteLedgerEvent(context, 'splits', split.id),
  },
  'plan form': { openScreen: () => pressButtons('2 buys due · Acme'), removeRecord: removePlan },
  'catch-up form': { openScreen: () => pressButtons('Catch up'), removeRecord: removePlan },
  'price form': {
    async openScreen() {
      await openAsset('Acme');
      await selectTab('Prices');
      await pressButtons('Wed, Jun 11, 2025');
    },
    removeRecord: context => savePrices(context, { replaced: price }),
  },
  'rate form': {
    async openScreen() {
      await selectTab('Settings');
      await pressButtons('Exchange rates', 'Euro', 'Wed, Jun 11, 2025');
    },
    removeRecord: context => savePrices(context, { replaced: rate }),
  },
};

test.each(Object.keys(CASES))('the %s says that another device deleted its record', async name => {
  const { openScreen, removeRecord } = CASES[name];
  const dependencies = await launchApp({ records, settings: { syncEnabled: true } });
  await openScreen();
  await changeOnOtherDevice(dependencies, removeRecord);

  expect(screen.getByText('This has been deleted or changed.')).toBeOnTheScreen();
});

test('an edited form whose record was deleted is left without a question', async () => {
  const dependencies = await launchApp({ records, settings: { syncEnabled: true } });
  await openAssetRow('Acme', 'Jun 10, 2025');
  await fillFields({ Note: 'Edited' });
  await changeOnOtherDevice(dependencies, removeSell);
  await pressButtons('Back');

  expect(getFigure('Realized')).toBe('$0.00');
});
