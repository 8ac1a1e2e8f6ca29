import { screen } from '@testing-library/react-native';
import { createFakeDependencies } from '../../dev/fakes/createFakeDependencies';
import { InMemoryRepository } from '../../dev/fakes/InMemoryRepository';
import { NewerDatabaseError } from '../../src/storage/Repository';
import {
  advanceTimers,
  createDependencies,
  launchApp,
  relaunchApp,
  renderApp,
  returnToForeground,
  settleApp,
} from '../support/launchApp';
import { TEST_TIME } from '../support/openTestContext';
import { createAsset, createBuy } from '../support/records';
import { getFigure, pressButtons } from '../support/screenActions';

const records = { assets: [createAsset()], trades: [createBuy('2025-06-15', 2, 100)] };

async function listSnapshotSources(repository) {
  const snapshots = await repository.readRows('snapshots');
  return snapshots.map(({ date, source }) => `${date} ${source}`).sort();
}

test('the disclaimer is shown only until it is accepted', async () => {
  const dependencies = await renderApp(createFakeDependencies(new InMemoryRepository(), TEST_TIME));
  await pressButtons('Start');
  await relaunchApp(dependencies);

  expect(screen.getByRole('heading', { name: 'Overview' })).toBeOnTheScreen();
});

test.each([
  ['Couldn’t open your records', new Error('The database is locked')],
  ['Update Evenpace', new NewerDatabaseError(99, 1)],
])('a database error shows “%s”, and a retry opens the records', async (title, error) => {
  const dependencies = await createDependencies({ records });
  jest.spyOn(dependencies, 'openRepository').mockRejectedValueOnce(error);
  await renderApp(dependencies);
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();

  await pressButtons('Try again');

  expect(getFigure('Total invested')).toBe('$200.00');
});

test('a render error is reported, and a retry reopens the records', async () => {
  const { device, crashReporter } = await launchApp({ records });
  const error = new Error('getDecimalSeparator failed');
  const recordError = jest.spyOn(crashReporter, 'recordError');
  jest.spyOn(device, 'getDecimalSeparator').mockImplementation(() => {
    throw error;
  });
  // React logs an error that a boundary catches.
  console.error.mockImplementationOnce(() => undefined);
  await pressButtons('Log trade');
  console.error.mockClear();
  expect(recordError.mock.calls).toEqual([[error]]);

  await pressButtons('Try again');

  expect(getFigure('Total invested')).toBe('$200.00');
});

describe('snapshots', () => {
  test('a return to the foreground writes today and backfills the missed day', async () => {
    const { clock, repository } = await launchApp({ records });
    clock.setTime('2025-06-17T08:00');
    await returnToForeground();

    expect(await listSnapshotSources(repository)).toEqual([
      '2025-06-15 auto',
      '2025-06-16 backfill',
      '2025-06-17 auto',
    ]);
  });

  test('midnight writes the new day while the app is open', async () => {
    const { clock, repository } = await launchApp({ records, time: '2025-06-15T23:59:30' });
    clock.advance(30_000);
    await advanceTimers(30_000);
    await settleApp();

    expect(await listSnapshotSources(repository)).toEqual(['2025-06-15 auto', '2025-06-16 auto']);
    expect(getFigure('DCA days')).toBe('2');
  });
});
