import { saveSplit } from '../../src/services/splits';
import { deleteLedgerEvent } from '../../src/services/trades';
import { openTestContext } from '../support/openTestContext';
import { ASSET_ID, createAsset, createBuy, createSplit } from '../support/records';

const SPLIT = createSplit('2025-03-01', 3, 1);

function openWithSplitFromTwoDevices() {
  const splits = [SPLIT, createSplit('2025-03-01', 3, 1)];
  return openTestContext({
    records: { assets: [createAsset()], trades: [createBuy('2025-01-01', 6, 90)], splits },
  });
}

function getQuantity(context) {
  return context.store.getState().portfolio.holdings.get(ASSET_ID).ledger.quantity;
}

test('a split recorded on two devices applies once', async () => {
  const context = await openWithSplitFromTwoDevices();

  expect(getQuantity(context)).toBe('18');
});

test('deleting the split also deletes its copy', async () => {
  const context = await openWithSplitFromTwoDevices();

  await deleteLedgerEvent(context, 'splits', SPLIT.id);

  expect(getQuantity(context)).toBe('6');
});

test('correcting the split does not bring its copy back', async () => {
  const context = await openWithSplitFromTwoDevices();

  await saveSplit(context, { ...SPLIT, numerator: 2 });

  expect(getQuantity(context)).toBe('12');
});
