import { screen } from '@testing-library/react-native';
import { createCash } from '../support/buildTestPortfolio';
import { launchApp } from '../support/launchApp';
import { createAsset, createPlan } from '../support/records';
import {
  fillFields,
  getFigure,
  listAlerts,
  listRowTexts,
  openAsset,
  pressButtons,
  selectChip,
  setSwitch,
} from '../support/screenActions';

const assets = [createAsset()];

function launchWithPlan(startDate, overrides = {}) {
  return launchApp({ records: { assets, plans: [createPlan(startDate, 'weekly', overrides)] } });
}

test('a new plan is due today and logs nothing by itself', async () => {
  const { repository } = await launchApp({ records: { assets } });
  await openAsset('Bitcoin');
  await pressButtons('More', 'Add a recurring plan');
  await fillFields({ Amount: '50' });
  await selectChip('Monthly');
  await pressButtons('Save plan');

  expect(listRowTexts('Bitcoin buy due')).toEqual([
    'Bitcoin buy due',
    '$50.00 monthly · Sun, Jun 15',
  ]);
  expect(await repository.readRows('trades')).toEqual([]);
});

test('a due buy takes two taps and a price', async () => {
  await launchWithPlan('2025-06-13', { fee: '1' });
  await pressButtons('Log');
  await fillFields({ 'Unit price': '200' });
  await pressButtons('Save trade');

  expect(getFigure('Total invested')).toBe('$51.00');
  expect(screen.getByText('$50.00 weekly · next on Fri, Jun 20')).toBeOnTheScreen();
});

test('Skip moves to the next date', async () => {
  await launchWithPlan('2025-06-13');
  await pressButtons('Skip');

  expect(screen.getByText('$50.00 weekly · next on Fri, Jun 20')).toBeOnTheScreen();
});

describe('catching up', () => {
  async function openCatchUp() {
    const dependencies = await launchWithPlan('2025-06-01');
    await pressButtons('Catch up');
    await fillFields({
      'Unit price, Sun, Jun 1, 2025': '100',
      'Unit price, Sun, Jun 15, 2025': '200',
    });
    return dependencies;
  }

  test('logs the dates with a price and leaves the other due', async () => {
    await openCatchUp();
    await pressButtons('Log 2 buys');

    expect(getFigure('Total invested')).toBe('$100.00');
    expect(screen.getByText('$50.00 weekly · Sun, Jun 8')).toBeOnTheScreen();
  });

  test('can skip every date without a price', async () => {
    await openCatchUp();
    await pressButtons('Skip all without a price', 'Log 2 buys');

    expect(screen.getByText('$50.00 weekly · next on Sun, Jun 22')).toBeOnTheScreen();
  });

  test('saves nothing while one price is invalid', async () => {
    const { repository } = await openCatchUp();
    await fillFields({ 'Unit price, Sun, Jun 8, 2025': '0' });
    await pressButtons('Log 3 buys');

    expect(listAlerts()).toEqual(['Enter more than zero.']);
    expect(await repository.readRows('trades')).toEqual([]);
  });

  test('a cash plan needs no prices', async () => {
    const plans = [createPlan('2025-06-01', 'weekly', { assetId: 'cash' })];
    await launchApp({ records: { assets: [createCash()], plans } });
    await pressButtons('Catch up', 'Log 3 buys');

    expect(getFigure('Total invested')).toBe('$150.00');
  });
});

test('a paused plan leaves Overview and stays on its asset', async () => {
  await launchWithPlan('2025-06-13');
  await pressButtons('Bitcoin buy due');
  await setSwitch('Pause', true);
  await pressButtons('Close');
  expect(screen.queryByText(/weekly/)).toBeNull();

  await openAsset('Bitcoin');

  expect(screen.getByText('$50.00 weekly · paused')).toBeOnTheScreen();
});

test('a plan is deleted after a confirmation', async () => {
  await launchWithPlan('2025-06-13');
  await pressButtons('Bitcoin buy due', 'Delete plan', 'Delete plan');

  expect(screen.getByText('Plan deleted')).toBeOnTheScreen();
  expect(screen.queryByText(/weekly/)).toBeNull();
});
