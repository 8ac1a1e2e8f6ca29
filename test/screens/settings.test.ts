import { screen } from '@testing-library/react-native';
import { createBackupText } from '../support/contextState';
import { createDependencies, launchApp, renderApp } from '../support/launchApp';
import { createAsset, createBuy } from '../support/records';
import { getButton, getFigure, pressButtons, selectTab } from '../support/screenActions';

const records = { assets: [createAsset()], trades: [createBuy('2025-06-02', 2, 100)] };

async function openSettings(options = { records }) {
  const dependencies = await launchApp(options);
  await selectTab('Settings');
  return dependencies;
}

async function readTotalInvested() {
  await selectTab('Overview');
  return getFigure('Total invested');
}

describe('backup', () => {
  async function previewImport(fields = {}, options = { records }) {
    const dependencies = await openSettings(options);
    const trades = [createBuy('2025-06-13', 1, 10), createBuy('2025-06-14', 1, 20)];
    dependencies.files.setPickedText('backup.json', createBackupText({ trades, ...fields }));
    await pressButtons('Import backup');
    return dependencies;
  }

  test('an export records its time', async () => {
    await openSettings();
    await pressButtons('Export backup');

    expect(screen.getByText('Last exported 12:00 PM')).toBeOnTheScreen();
  });

  test('a failed share is reported', async () => {
    const { files } = await openSettings();
    files.shareOutcome = 'failure';
    await pressButtons('Export backup');

    expect(screen.getByText(/^Couldn’t share the file/)).toBeOnTheScreen();
  });

  test('an import previews the counts, and Cancel changes nothing', async () => {
    await previewImport();
    expect(['Trades', 'Days of history'].map(getFigure)).toEqual([
      'Now 1, Backup 2',
      'Now 14, Backup 3',
    ]);

    await pressButtons('Cancel');

    expect(await readTotalInvested()).toBe('$200.00');
  });

  test('a confirmed import replaces the data', async () => {
    await previewImport();
    await pressButtons('Replace data');

    expect(await readTotalInvested()).toBe('$30.00');
  });

  test('undoing an import brings the replaced data back', async () => {
    await previewImport();
    await pressButtons('Replace data', 'Undo import', 'Undo import');

    expect(await readTotalInvested()).toBe('$200.00');
  });

  test('the preview warns that iCloud records return while sync is on', async () => {
    await previewImport({}, { records, settings: { syncEnabled: true } });

    expect(screen.getByText(/records that are only in iCloud will come back/)).toBeOnTheScreen();
  });

  test('another schema version is named', async () => {
    await previewImport({ schemaVersion: 2 });

    expect(screen.getByText(/^The backup has format version 2,/)).toBeOnTheScreen();
  });

  test('an invalid record is named', async () => {
    await previewImport({ trades: [createBuy('2025-06-13', 0, 10)] });

    expect(
      screen.getByText(/^Record 1 \(trades › quantity\): Enter more than zero/),
    ).toBeOnTheScreen();
  });
});

describe('Erase all data', () => {
  test('empties the app after a confirmation', async () => {
    await openSettings();
    await pressButtons('Erase all data', 'Erase all data');
    await selectTab('Overview');

    expect(getButton('Add your first asset')).toBeOnTheScreen();
  });

  test('says that the iCloud copy remains, and turns sync off', async () => {
    await openSettings({ records, settings: { syncEnabled: true } });
    await pressButtons('Erase all data');
    expect(screen.getByText(/The copy in iCloud remains\.$/)).toBeOnTheScreen();

    await pressButtons('Erase all data');

    expect(screen.getByRole('switch', { name: 'iCloud sync' })).not.toBeChecked();
  });
});

describe('language', () => {
  test.each([
    ['日本語', '設定'],
    ['简体中文', '设置'],
    ['繁體中文', '設定'],
  ])('choosing %s translates the open screen', async (languageName, title) => {
    await openSettings();
    await pressButtons('Language', languageName);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  test('follows the device, with its dates, until one is chosen', async () => {
    const dependencies = await createDependencies({ records });
    dependencies.device.getLanguageTags = () => ['ja-JP'];
    await renderApp(dependencies);

    expect(screen.getByText(/2025年6月2日/)).toBeOnTheScreen();
  });

  test('a chosen language overrides the device', async () => {
    const dependencies = await createDependencies({ records, preferences: { language: 'en' } });
    dependencies.device.getLanguageTags = () => ['ja-JP'];
    await renderApp(dependencies);

    expect(screen.getByRole('heading', { name: 'Overview' })).toBeOnTheScreen();
  });
});

test('the privacy page says what a crash report holds', async () => {
  await openSettings();
  await pressButtons('Privacy');

  expect(screen.getByText(/It never has amounts, names or notes\.$/)).toBeOnTheScreen();
});
