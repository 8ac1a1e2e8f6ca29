import { fireEvent, screen } from '@testing-library/react-native';
import { createCash, createLoan } from '../support/buildTestPortfolio';
import { createDependencies, launchApp, renderApp } from '../support/launchApp';
import { createAsset, createBuy, createSell } from '../support/records';
import {
  fillFields,
  fireAndSettle,
  getButton,
  getField,
  getFigure,
  getTab,
  listAlerts,
  listRowTexts,
  openAssetRow,
  pressButtons,
  selectTab,
} from '../support/screenActions';

const assets = [createAsset()];
const buy = createBuy('2025-06-02', 2, 100);

async function openNewTrade(records = { assets, trades: [buy] }) {
  const dependencies = await launchApp({ records });
  await pressButtons('Log trade');
  return dependencies;
}

describe('saving', () => {
  test('a double tap writes once', async () => {
    const { repository } = await openNewTrade();
    const commit = jest.spyOn(repository, 'commit');
    await fillFields({ Quantity: '1' });
    const saveButton = getButton('Save trade');
    fireEvent.press(saveButton);
    await fireAndSettle(saveButton, 'press');

    expect(commit).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Trade saved')).toBeOnTheScreen();
  });

  test('a failed write shows an error and keeps the input for a retry', async () => {
    const { repository } = await openNewTrade();
    await fillFields({ Quantity: '1' });
    repository.isFailing = true;
    await pressButtons('Save trade');
    expect(screen.getByText(/^Couldn’t save, so nothing was changed/)).toBeOnTheScreen();

    repository.isFailing = false;
    await pressButtons('OK', 'Save trade');

    expect(getFigure('Total invested')).toBe('$300.00');
  });

  test('each invalid field shows its own error', async () => {
    await openNewTrade();
    await fillFields({ Quantity: '0', 'Unit price': 'abc', Fee: '-1' });
    await pressButtons('Save trade');

    expect(listAlerts()).toEqual([
      'Enter more than zero.',
      'Enter a number.',
      'This can’t be negative.',
    ]);
  });

  test('the calendar offers no day after today', async () => {
    await openNewTrade();
    await pressButtons(/^Date, /);

    expect(screen.getByLabelText('Mon, Jun 16, 2025')).toBeDisabled();
  });
});

describe('leaving', () => {
  test('without edits closes at once', async () => {
    await openNewTrade();
    await pressButtons('Close');

    expect(getFigure('Total invested')).toBe('$200.00');
  });

  test('with edits asks, and Keep editing keeps them', async () => {
    await openNewTrade();
    await fillFields({ Quantity: '3' });
    await pressButtons('Close', 'Keep editing');

    expect(getField('Quantity')).toHaveDisplayValue('3');
  });

  test('with edits asks, and Discard saves nothing', async () => {
    await openNewTrade();
    await fillFields({ Quantity: '3' });
    await pressButtons('Close', 'Discard');

    expect(getFigure('Total invested')).toBe('$200.00');
  });
});

describe('amounts', () => {
  test('paying 100 for 7 units invests exactly 100', async () => {
    await openNewTrade({ assets });
    await pressButtons('Use total');
    await fillFields({ Quantity: '7', 'Amount paid': '100' });
    expect(getFigure('Unit price')).toBe('$14.29');

    await pressButtons('Save trade');

    expect(getFigure('Total invested')).toBe('$100.00');
  });

  test('an amount in place of the quantity includes the fee', async () => {
    await openNewTrade();
    await pressButtons('Enter an amount instead');
    await fillFields({ 'Amount paid': '52', Fee: '2' });

    expect(getFigure('Quantity')).toBe('0.5 BTC');
    expect(getFigure('You pay')).toBe('$52.00');
  });

  test('a comma keypad reads commas as decimal separators', async () => {
    const dependencies = await createDependencies({ records: { assets } });
    dependencies.device.getDecimalSeparator = () => ',';
    await renderApp(dependencies);
    await pressButtons('Log trade');
    await fillFields({ Quantity: '1,250', 'Unit price': '2.500,80' });

    expect(getFigure('You pay')).toBe('$3,126.00');
  });

  test('Sell all closes a position of 0.7 and 0.1', async () => {
    await openNewTrade({
      assets,
      trades: [createBuy('2025-06-02', 0.7, 100), createBuy('2025-06-03', 0.1, 150)],
    });
    await selectTab('Sell');
    await pressButtons('Sell all', 'Save trade');
    await selectTab('Assets');

    expect(screen.getByRole('heading', { name: 'Closed' })).toBeOnTheScreen();
    expect(listRowTexts('Bitcoin')).toEqual([
      'BTC',
      'Bitcoin',
      'BTC · Crypto',
      '+$35.00',
      'realized',
    ]);
  });

  test('changing a refused sell to a buy removes the holdings error', async () => {
    await openNewTrade();
    await selectTab('Sell');
    await fillFields({ Quantity: '3' });
    await pressButtons('Save trade');
    await selectTab('Buy');

    expect(listAlerts()).toEqual([]);
  });
});

describe('a stored buy', () => {
  const LATER_SELL = /^Exceeds holdings\. Your sell of 1\.5 on Jun 10, 2025 would be more than/;

  async function openBuy(laterTrades) {
    await launchApp({ records: { assets, trades: [buy, ...laterTrades] } });
    await openAssetRow('Bitcoin', 'Jun 2, 2025');
  }

  test('cannot be reduced below a later sell, which is named', async () => {
    await openBuy([createSell('2025-06-10', 1.5, 120)]);
    await fillFields({ Quantity: '1' });
    await pressButtons('Save trade');

    expect(screen.getByText(LATER_SELL)).toBeOnTheScreen();
  });

  test('cannot be deleted under a later sell, which is named', async () => {
    await openBuy([createSell('2025-06-10', 1.5, 120)]);
    await pressButtons('Delete trade', 'Delete trade');

    expect(screen.getByText(LATER_SELL)).toBeOnTheScreen();
  });

  test('is deleted after a confirmation', async () => {
    await openBuy([createBuy('2025-06-10', 1, 120)]);
    await pressButtons('Delete trade', 'Delete trade');

    expect(getFigure('Cost basis')).toBe('$120.00');
  });
});

describe('cash and loans', () => {
  test('cash is deposited and withdrawn as an amount only', async () => {
    await openNewTrade({ assets: [createCash({ name: 'Savings', symbol: null })] });
    await fillFields({ Amount: '500' });

    expect(getFigure('You deposit')).toBe('$500.00');
    expect(getTab('Withdraw')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Unit price')).toBeNull();
  });

  test('a repayment reduces the liability', async () => {
    await openNewTrade({
      assets: [createLoan({ name: 'Mortgage', symbol: null })],
      trades: [createBuy('2025-06-02', 1000, 1, { assetId: 'loan' })],
    });
    expect(getTab('Borrow')).toBeSelected();
    await selectTab('Repay');
    await fillFields({ Amount: '400' });
    await pressButtons('Save trade');

    expect(getFigure('Liabilities')).toBe('−$600.00');
  });
});
