import { EXTREME_BACKUP, LONG_NAME } from './extremeBackup';
import { startWithPortfolio, type Scenario } from './Scenario';

const SCREENFUL = 620;
const TO_END = 5000;

const firstUse: Scenario = async (phone, capture) => {
  const { t } = phone;
  await capture('welcome');
  await phone.tap(t('launch.start'));
  await capture('overview-empty');
  for (const tab of ['archive', 'tax', 'assets'] as const) {
    await phone.tap(t(`tabs.${tab}`), 'tab');
    await capture(`${tab}-empty`);
  }
  await phone.tap(t('assets.addFirst'));
  await phone.tap(t('assets.priceModes.feed'), 'tab');
  await phone.tap(t('assets.save'));
  await capture('asset-form-errors');
  await phone.tap(t('assets.classChoices.custom'), 'tab');
  await phone.tap(t('common.currency'));
  await capture('currency-sheet');
  await phone.tap('EUR');
  await phone.tap(t('assets.kinds.property'), 'radio');
  await phone.fill(t('assets.name'), 'Flat');
  await phone.fill(t('rates.usdRate'), '1.14');
  await capture('asset-form-custom');
  await phone.tap(t('assets.save'));
  await phone.waitForText(t('assets.emptyLists.trades'));
  await capture('asset-without-trades');
  await phone.tap(t('trades.log'));
  await phone.tap(t('common.date'));
  await capture('date-sheet');
  await phone.page.getByRole('dialog').getByRole('button', { expanded: false }).click();
  await capture('month-jump');
  await phone.tap(t('common.today'));
  await phone.fill(t('trades.unitPrice'), '250000');
  await phone.tap(t('common.close'));
  await capture('discard-sheet');
  await phone.tap(t('common.keepEditing'));
  await phone.tap(t('trades.save'));
  await phone.waitForText(t('trades.saved'));
  await capture('asset-one-trade');
  await phone.tap(t('common.back'));
  for (const tab of ['overview', 'archive'] as const) {
    await phone.tap(t(`tabs.${tab}`), 'tab');
    await capture(`${tab}-one-day`);
  }
};

const overview: Scenario = async (phone, capture) => {
  const { t, page } = phone;
  await startWithPortfolio(phone);
  await capture('top');
  await phone.dragSideways(page.getByRole('img', { name: /\d/ }).first(), -40);
  await capture('chart-reading');
  await page.mouse.up();
  await phone.scrollBy(SCREENFUL);
  await capture('middle');
  await phone.scrollBy(TO_END);
  await capture('end');
  for (const figure of ['xirr', 'maxDrawdown'] as const) {
    await phone.tap(t(`figures.${figure}`));
    await capture(`${figure}-sheet`);
    await phone.tap(t('common.ok'));
  }
  await phone.tap(t('trades.log'));
  await capture('asset-sheet');
  await phone.tap(t('common.dismiss'));
  await phone.tap(t('refresh.action'));
  await capture('refresh-failed');
  await phone.setSwitch('network', 'offline');
  await phone.tap(t('refresh.action'));
  await phone.tap(t('overview.ranges.oneYear'), 'tab');
  await capture('offline');
  await phone.tap(t('refresh.enterPrices'));
  await phone.fill(t('prices.newPrice'), '790000');
  await capture('update-prices');
  await phone.tap(t('prices.saveCount', { count: 1 }));
  await capture('price-check');
  await phone.tap(t('common.keepEditing'));
  await phone.tap(t('common.close'));
  await phone.tap(t('common.discard'));
  await phone.tap(t('overview.hideAmounts'));
  await capture('amounts-hidden');
};

const assets: Scenario = async (phone, capture) => {
  const { t, page } = phone;
  await startWithPortfolio(phone);
  await page.getByRole('button', { name: t('plans.log'), exact: true }).click();
  await phone.fill(t('trades.unitPrice'), '78179');
  await capture('planned-trade');
  await phone.tap(t('common.close'));
  await phone.tap(t('common.discard'));
  await phone.tap(t('tabs.assets'), 'tab');
  await capture('list');
  await phone.dragSideways(phone.findControl('Gold'), -120);
  await page.mouse.up();
  await capture('swiped');
  await phone.tap(t('common.delete'));
  await capture('delete-sheet');
  await phone.tap(t('common.cancel'));
  await phone.tap('Bitcoin');
  await capture('detail');
  await phone.scrollBy(SCREENFUL);
  await capture('trades');
  await phone.tap(t('assets.lists.lots'), 'tab');
  await capture('lots');
  await phone.tap(t('plans.due', { count: 1, name: 'Bitcoin' }));
  await capture('plan-form');
  await phone.tap(t('common.close'));
  await phone.tap(t('prices.update'));
  await capture('price-form');
  await phone.tap(t('common.close'));
  await phone.tap(t('common.back'));
  await phone.tap('Gold');
  await phone.tap(t('trades.log'));
  await phone.tap(t('trades.sides.default.sell'), 'tab');
  await phone.fill(t('trades.quantity'), '400');
  await phone.tap(t('trades.save'));
  await capture('exceeds-holdings');
  await phone.tap(t('common.close'));
  await phone.tap(t('common.discard'));
  await phone.tap(t('common.back'));
  await phone.tap('Car loan');
  await capture('loan');
  await phone.tap(t('trades.log'));
  await capture('loan-form');
};

const history: Scenario = async (phone, capture) => {
  const { t } = phone;
  await startWithPortfolio(phone);
  await phone.tap(t('tabs.archive'), 'tab');
  await phone.tap(t('calendar.previousMonth'));
  await capture('calendar');
  await phone.scrollBy(TO_END);
  await capture('milestones');
  await phone.tap(t('archive.biggestDrawdown'));
  await capture('day');
  await phone.tap(t('common.back'));
  await phone.tap(t('archive.bestTrade'));
  await capture('sell');
  await phone.tap(t('common.back'));
  await phone.tap(t('archive.views.list'), 'tab');
  await capture('list');
  await phone.tap(t('tabs.tax'), 'tab');
  await phone.tap('2025', 'radio');
  await capture('tax-free');
  await phone.tap(t('tax.proTitle'));
  await phone.tap(t('pro.periods.year.subscribe', { price: '$19.99' }));
  await capture('purchased');
  await phone.tap(t('common.done'));
  await capture('tax-pro');
};

const extremes: Scenario = async (phone, capture) => {
  const { t } = phone;
  await startWithPortfolio(phone, EXTREME_BACKUP);
  await capture('overview');
  await phone.scrollBy(SCREENFUL + 100);
  await capture('figures');
  await phone.scrollBy(TO_END);
  await capture('allocation');
  await phone.tap(t('plans.catchUp'));
  await phone.fill(t('trades.unitPrice'), '410');
  await capture('catch-up');
  await phone.tap(t('common.close'));
  await phone.tap(t('common.discard'));
  for (const tab of ['archive', 'tax', 'assets'] as const) {
    await phone.tap(t(`tabs.${tab}`), 'tab');
    await capture(tab);
  }
  await phone.tap('Micro token');
  await phone.scrollBy(SCREENFUL / 4);
  await capture('tiny-price');
  await phone.tap(t('common.back'));
  await phone.tap(LONG_NAME);
  await capture('long-name');
  await phone.tap(t('common.more'));
  await capture('menu');
  await phone.tap(t('splits.record'));
  await capture('split-form');
  await phone.tap(t('common.close'));
  await phone.tap(t('common.back'));
  await phone.tap(t('assets.add'));
  await capture('asset-limit');
};

export const PORTFOLIO_SCENARIOS = { firstUse, overview, assets, history, extremes };
