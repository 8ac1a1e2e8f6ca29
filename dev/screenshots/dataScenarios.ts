import { EXTREME_BACKUP } from './extremeBackup';
import { startWithPortfolio, type Scenario } from './Scenario';

const BROKER_CSV = `Date,Action,Symbol,Quantity,Price,Fee,Currency
04/05/2025,Buy,BTC,0.01,61000,1.5,USD
05/06/2025,Buy,NESN,12,88.4,4,CHF
06/06/2025,Dividend,NESN,,,,CHF
07/08/2025,Sell,NESN,40,92.1,4,CHF`;

const settings: Scenario = async (phone, capture) => {
  const { t } = phone;
  await startWithPortfolio(phone);
  await phone.tap(t('tabs.settings'), 'tab');
  await capture('top');
  await phone.pickFile(t('backup.import'), 'backup.json', EXTREME_BACKUP);
  await phone.waitForText(t('backup.replaceTitle'));
  await capture('import-preview');
  await phone.tap(t('common.cancel'));
  await phone.pickFile(
    t('backup.import'),
    'backup.json',
    EXTREME_BACKUP.replace('"120"', '"-120"'),
  );
  await capture('import-error');
  await phone.tap(t('common.ok'));
  await phone.tap(t('rates.title'));
  await capture('currencies');
  await phone.page.getByText('EUR', { exact: true }).last().click();
  await capture('rate-history');
  await phone.tap(t('rates.add'));
  await phone.fill(t('rates.usdRate'), '1.15');
  await capture('rate-form');
  await phone.setSwitch('database', 'writesFail');
  await phone.tap(t('rates.save'));
  await capture('write-failed');
  await phone.setSwitch('database', 'working');
  await phone.page.reload();
  await phone.tap(t('tabs.settings'), 'tab');
  await phone.tap(t('settings.language'));
  await capture('language');
  await phone.tap(t('common.dismiss'));
  await phone.tap(t('legal.privacy.title'));
  await capture('privacy');
  await phone.tap(t('common.back'));
  await phone.scrollBy(2000);
  await capture('end');
  await phone.tap(t('settings.erase'));
  await capture('erase-sheet');
};

const sync: Scenario = async (phone, capture) => {
  const { t } = phone;
  await startWithPortfolio(phone);
  await phone.tap(t('tabs.settings'), 'tab');
  await phone.setSwitch('iCloud', 'stalled');
  await phone.tap(t('sync.title'), 'switch');
  await capture('syncing');
  await phone.setSwitch('iCloud', 'available');
  await phone.waitForText(t('sync.phases.upToDate'));
  await capture('up-to-date');
  const steps = [
    { mode: 'offline', action: 'sync.now', phase: 'offline' },
    { mode: 'noAccount', action: 'sync.now', phase: 'notSignedIn' },
    { mode: 'failure', action: 'sync.now', phase: 'failed' },
    { mode: 'zoneDeleted', action: 'common.retry', phase: 'dataRemoved' },
    { mode: 'quotaExceeded', action: 'sync.upload', phase: 'quotaExceeded' },
    { mode: 'otherAccount', action: 'sync.now', phase: 'accountChanged' },
  ] as const;
  for (const { mode, action, phase } of steps) {
    await phone.setSwitch('iCloud', mode);
    await phone.tap(t(action));
    await phone.waitForText(t(`sync.phases.${phase}`));
    await capture(phase);
  }
};

const csv: Scenario = async (phone, capture) => {
  const { t } = phone;
  await startWithPortfolio(phone);
  await phone.tap(t('tabs.settings'), 'tab');
  await phone.pickFile(t('csv.importFromCsv'), 'empty.csv', '');
  await capture('unreadable');
  await phone.tap(t('common.close'));
  await phone.pickFile(
    t('csv.importFromCsv'),
    'notebook.csv',
    'When,How many,At\n2025-01-06,0.01,61000',
  );
  await capture('columns');
  await phone.tap(t('common.close'));
  await phone.pickFile(t('csv.importFromCsv'), 'statement.csv', BROKER_CSV);
  await capture('question');
  await phone.page.getByRole('radio').first().click();
  await capture('preview');
  await phone.tap(t('csv.rateFor', { currency: 'CHF' }));
  await phone.fill(t('rates.usdRate'), '1.21');
  await capture('rate-sheet');
  await phone.tap(t('common.done'));
  await phone.scrollBy(2000);
  await capture('skipped-rows');
};

const store: Scenario = async (phone, capture) => {
  const { t } = phone;
  await phone.tap(t('launch.start'));
  await phone.tap(t('tabs.settings'), 'tab');
  for (const mode of ['loading', 'unavailable']) {
    await phone.setSwitch('store', mode);
    await phone.tap(t('pro.name'));
    await capture(mode);
    await phone.tap(t('common.close'));
  }
  await phone.setSwitch('store', 'success');
  await phone.tap(t('pro.restore'));
  await capture('nothing-to-restore');
  await phone.tap(t('common.done'));
  await phone.tap(t('pro.name'));
  for (const mode of ['cancel', 'failure', 'pending']) {
    await phone.setSwitch('store', mode);
    await phone.tap(t('pro.periods.year.subscribe', { price: '$19.99' }));
    await capture(mode);
    await phone.tap(t('common.done'));
  }
};

const startup: Scenario = async (phone, capture) => {
  for (const mode of ['loading', 'unreadable', 'newer']) {
    await Promise.all([phone.page.waitForEvent('load'), phone.setSwitch('database', mode)]);
    await capture(mode);
  }
};

export const DATA_SCENARIOS = { settings, sync, csv, store, startup };
