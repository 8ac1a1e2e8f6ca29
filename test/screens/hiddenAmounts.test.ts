import { act, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { createCash } from '../support/buildTestPortfolio';
import { launchApp, relaunchApp } from '../support/launchApp';
import { createAsset, createBuy, createPlan, createPrice, createSell } from '../support/records';
import {
  fillFields,
  fireAndSettle,
  getField,
  getFigure,
  openAsset,
  openAssetRow,
  pressButtons,
  selectTab,
} from '../support/screenActions';

const records = {
  assets: [
    createAsset({ assetClass: 'stock', name: 'Acme', symbol: 'ACME' }),
    createCash({ name: 'Savings', symbol: null }),
  ],
  trades: [
    createBuy('2025-06-02', 777, 777, { fee: '777' }),
    createBuy('2025-06-03', 777, 777),
    createSell('2025-06-10', 777, 777),
    createBuy('2025-06-04', 777, 1, { assetId: 'cash' }),
  ],
  prices: [createPrice('2025-06-12', 777)],
  plans: [createPlan('2025-06-08', 'weekly', { amount: '777', fee: '777' })],
};
/** Any dollar amount, or a quantity of one or two buys. */
const AMOUNT_PATTERN = /\$\d|777|1,?554/;
const READABLE_PROPS = ['aria-label', 'accessibilityLabel', 'accessibilityHint', 'value'];

/** Lists each text, VoiceOver label and field value that holds an amount, on any mounted screen. */
function listExposedAmounts() {
  return screen.UNSAFE_root.findAll(node => typeof node.type === 'string')
    .flatMap(node => [...node.children, ...READABLE_PROPS.map(name => node.props[name])])
    .filter(text => typeof text === 'string' && AMOUNT_PATTERN.test(text));
}

const STEPS_BY_SCREEN = {
  'the five tabs': async () => {
    for (const name of ['Assets', 'Archive', 'Settings', 'Tax']) await selectTab(name);
    await pressButtons('1 sell');
  },
  'a dragged chart': async () => {
    const [plot] = screen.getByRole('img', { name: /^Value chart/ }).children;
    await fireAndSettle(plot, 'layout', { nativeEvent: { layout: { width: 308 } } });
    act(() => createGestureController('chartScrubber').begin({ x: 100 }));
  },
  'the Archive list and a day': async () => {
    await selectTab('Archive');
    await selectTab('List');
    await pressButtons('Tue, Jun 10');
  },
  'a matched sell': async () => {
    await selectTab('Tax');
    await pressButtons('Open this sell');
  },
  'the lots of an asset and a stored trade': async () => {
    await openAsset('Acme');
    await selectTab('Open lots');
    await pressButtons('Jun 3, 2025');
  },
  'a holdings error': async () => {
    await openAssetRow('Acme', 'Jun 10, 2025');
    await fillFields({ Quantity: '7770' });
    await pressButtons('Save trade');
  },
  'the prices of an asset and a stored price': async () => {
    await openAsset('Acme');
    await selectTab('Prices');
    await pressButtons('Thu, Jun 12, 2025');
  },
  'a cash trade': () => openAssetRow('Savings', 'Jun 4, 2025'),
  'a split preview': async () => {
    await openAsset('Acme');
    await pressButtons('More', 'Record a split');
  },
  'a price check': async () => {
    await pressButtons('Update prices');
    await fillFields({ 'New price, Acme': '7770' });
    await pressButtons('Save 1 price');
  },
  'a plan': () => pressButtons('2 buys due · Acme'),
  'catching up': () => pressButtons('Catch up'),
  'a CSV preview': async ({ files }) => {
    files.setPickedText(
      'trades.csv',
      'Date,Side,Symbol,Quantity,Price,Currency\n2025-06-13,Buy,ACME,777,777,USD',
    );
    await selectTab('Settings');
    await pressButtons('Import trades from CSV', 'Columns');
  },
};

test('amounts are readable until the eye hides them', async () => {
  await launchApp({ records });
  expect(listExposedAmounts()).toContain('Total invested, $1,209,012.00');

  await pressButtons('Hide amounts');

  expect(getFigure('Total invested')).toBe('••••');
});

test('hidden amounts stay hidden after a relaunch', async () => {
  const dependencies = await launchApp({ records });
  await pressButtons('Hide amounts');
  await relaunchApp(dependencies);

  expect(getFigure('Total invested')).toBe('••••');
});

test.each(Object.keys(STEPS_BY_SCREEN))('no amount is exposed in %s', async screenName => {
  const dependencies = await launchApp({
    records,
    isPro: true,
    preferences: { areAmountsHidden: true },
  });
  await STEPS_BY_SCREEN[screenName](dependencies);

  expect(listExposedAmounts()).toEqual([]);
});

test('a hidden field shows its value while it is edited', async () => {
  await launchApp({ records, preferences: { areAmountsHidden: true } });
  await openAssetRow('Acme', 'Jun 3, 2025');
  await fireAndSettle(getField('Quantity'), 'focus');

  expect(getField('Quantity')).toHaveDisplayValue('777');
});
