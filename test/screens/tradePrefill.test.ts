import { launchApp } from '../support/launchApp';
import { createAsset, createBuy, createPrice, createRate } from '../support/records';
import {
  fillFields,
  getField,
  getFigure,
  listAlerts,
  openAssetRow,
  pickCurrency,
  pickDate,
  pressButtons,
} from '../support/screenActions';

const records = {
  assets: [createAsset({ currency: 'EUR' })],
  prices: [createPrice('2025-06-02', 100), createPrice('2025-06-10', 120.5)],
  fxRates: [createRate('EUR', '2025-06-02', 1.1), createRate('EUR', '2025-06-10', 1.2)],
};

function listPriceAndRate() {
  return [getField('Unit price').props.value, getField('USD rate').props.value];
}

async function openNewTrade() {
  await launchApp({ records });
  await pressButtons('Log trade');
}

test('the last known price and rate are prefilled', async () => {
  await openNewTrade();

  expect(listPriceAndRate()).toEqual(['120.50', '1.2']);
});

test('an earlier date prefills the price and rate known then', async () => {
  await openNewTrade();
  await pickDate('Thu, Jun 5, 2025');

  expect(listPriceAndRate()).toEqual(['100', '1.1']);
});

test('a typed price and rate survive a change of date', async () => {
  await openNewTrade();
  await fillFields({ 'Unit price': '99', 'USD rate': '1.05' });
  await pickDate('Thu, Jun 5, 2025');

  expect(listPriceAndRate()).toEqual(['99', '1.05']);
});

test('a date before every rate requires one to be typed', async () => {
  await openNewTrade();
  await pickDate('Fri, Mar 1, 2024');
  await fillFields({ Quantity: '1', 'Unit price': '80' });
  await pressButtons('Save trade');

  expect(listAlerts()).toEqual(['This is required.']);
  expect(getField('USD rate')).toHaveDisplayValue('');
});

test('a rate that becomes prefilled loses its error', async () => {
  await openNewTrade();
  await pickDate('Sun, Jun 1, 2025');
  await fillFields({ Quantity: '1', 'Unit price': '80' });
  await pressButtons('Save trade');
  await pickDate('Thu, Jun 5, 2025');

  expect(listAlerts()).toEqual([]);
});

test('another currency converts the prefilled price and drops the typed rate', async () => {
  await openNewTrade();
  await fillFields({ Quantity: '1', 'USD rate': '3' });
  await pickCurrency('USD');
  await pressButtons('Save trade');

  expect(getFigure('Total invested')).toBe('$144.60');
});

test('a stored trade keeps its own price and rate on another date', async () => {
  const trades = [createBuy('2025-06-12', 1, 130, { currency: 'EUR', usdRate: '1.25' })];
  await launchApp({ records: { ...records, trades } });
  await openAssetRow('Bitcoin', 'Jun 12, 2025');
  await pickDate('Thu, Jun 5, 2025');

  expect(listPriceAndRate()).toEqual(['130', '1.25']);
});

test('a large price is prefilled to the cent', async () => {
  await launchApp({
    records: { assets: [createAsset()], prices: [createPrice('2025-06-02', '123456789012.34')] },
  });
  await pressButtons('Log trade');

  expect(getField('Unit price')).toHaveDisplayValue('123456789012.34');
});
