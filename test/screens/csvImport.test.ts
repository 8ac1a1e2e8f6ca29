import { screen } from '@testing-library/react-native';
import { launchApp } from '../support/launchApp';
import { createAsset, createBuy } from '../support/records';
import {
  fillFields,
  getButton,
  getFigure,
  pressButtons,
  selectChip,
  selectTab,
} from '../support/screenActions';

const HEADER = 'Date,Side,Symbol,Quantity,Price,Currency';

async function pickCsv(lines, records = undefined) {
  const dependencies = await launchApp({ records });
  dependencies.files.setPickedText('trades.csv', lines.join('\n'));
  await selectTab('Settings');
  await pressButtons('Import trades from CSV');
  return dependencies;
}

test('a file is imported from the empty Overview', async () => {
  const { files } = await launchApp();
  files.setPickedText(
    'trades.csv',
    `${HEADER}\n2025-01-15,Buy,BTC,2,100,USD\n2025-02-15,Sell,BTC,1,150,USD`,
  );
  await pressButtons('Import trades', 'Import 2 trades');

  expect(['Total invested', 'Realized'].map(getFigure)).toEqual(['$200.00', '+$50.00']);
});

test('a spreadsheet without a symbol column asks for the asset', async () => {
  await pickCsv(['Date,Quantity,Total', '2025-01-15,0.00125,$50', '2025-01-22,0.00100,$50']);
  await pressButtons('Asset, Choose…');
  await fillFields({ Name: 'Bitcoin', Symbol: 'BTC' });
  await pressButtons('Done', 'Import 2 trades');
  await selectTab('Assets');

  expect(getButton('Bitcoin')).toHaveTextContent(/0\.00225 BTC/);
});

test('an ambiguous date is asked about before anything can be imported', async () => {
  const { repository } = await pickCsv([HEADER, '04/05/24,Buy,BTC,1,100,USD']);
  expect(getButton('Import')).toBeDisabled();

  await selectChip('May 4, 2024');
  await pressButtons('Import 1 trade');

  expect(await repository.readRows('trades')).toMatchObject([{ tradeDate: '2024-05-04' }]);
});

test('an ambiguous number is read in the chosen style', async () => {
  await pickCsv([HEADER, '2025-01-15,Buy,BTC,2,"1,250",USD']);
  await selectChip('With a decimal comma: 1.234,56');

  expect(screen.getByText('2 at $1.25')).toBeOnTheScreen();
});

test('an unrecognized column is mapped by hand', async () => {
  await pickCsv(['Date,Side,Symbol,Zorp,Price,Currency', '2025-01-15,Buy,BTC,2,100,USD']);
  await pressButtons('Zorp', 'Quantity');

  expect(screen.getByText('2 at $100.00')).toBeOnTheScreen();
});

describe('a currency without a rate', () => {
  async function enterEuroRate() {
    await pickCsv([HEADER, '2025-01-15,Buy,BTC,10,100,EUR']);
    await pressButtons('EUR rate');
    await fillFields({ 'USD rate': '1.2' });
    await pressButtons('Done');
  }

  test('is valued at the typed rate', async () => {
    await enterEuroRate();
    await pressButtons('Import 1 trade');

    expect(getFigure('Total invested')).toBe('$1,200.00');
  });

  test('once typed, is not discarded without a question', async () => {
    await enterEuroRate();
    await pressButtons('Close', 'Keep editing');

    expect(getButton('EUR rate')).toHaveTextContent(/\$1\.2/);
  });
});

test('each skipped row is listed with its reason', async () => {
  await pickCsv([
    HEADER,
    '2025-01-15,Buy,BTC,1,100,USD',
    '2025-01-16,Dividend,BTC,1,5,USD',
    '2025-01-17,Sell,BTC,4,100,USD',
  ]);

  expect(getFigure('Skipped rows')).toBe('2');
  expect(screen.getByText('Not a buy or sell: “Dividend”.')).toBeOnTheScreen();
  expect(screen.getByText('Exceeds holdings. You held 1 on that date.')).toBeOnTheScreen();
});

test('a file that is already imported adds nothing', async () => {
  await pickCsv([HEADER, '2025-01-15,Buy,BTC,1,100,USD'], {
    assets: [createAsset()],
    trades: [createBuy('2025-01-15', 1, 100)],
  });

  expect(screen.getByText('Already in your records.')).toBeOnTheScreen();
  expect(getButton('Import')).toBeDisabled();
});

test('undo removes only the imported trades', async () => {
  await pickCsv([HEADER, '2025-01-15,Buy,BTC,1,100,USD'], {
    assets: [createAsset()],
    trades: [createBuy('2025-01-10', 1, 70)],
  });
  await pressButtons('Import 1 trade');
  await selectTab('Settings');
  await pressButtons('Undo import', 'Undo import');
  await selectTab('Overview');

  expect(getFigure('Total invested')).toBe('$70.00');
});

test('an unreadable file is refused with a template to share', async () => {
  const { files } = await pickCsv(['1,2,3', '4,5,6']);
  await pressButtons('Share a template');

  expect(files.sharedFiles[0].text).toContain('"Date","Side","Symbol"');
});
