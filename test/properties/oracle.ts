/** The calculation rules by brute force: every figure is replayed from the records for one date. */
import sortBy from 'lodash-es/sortBy';
import { Decimal, ONE, sumDecimals, ZERO } from '../../src/domain/decimal';

const TRADE_ORDER = ['date', 'side', 'createdAt', 'id'];

function listLive(records, assetId) {
  return records.filter(record => !record.deleted && record.assetId === assetId);
}

/** Replays one asset's trades and splits through `date`. */
function replayAsset(records, asset, date) {
  const trades = listLive(records.trades, asset.id).map(trade => ({
    ...trade,
    date: trade.tradeDate,
  }));
  const splits = listLive(records.splits, asset.id).map(split => ({ ...split, side: '' }));
  const state = { quantity: ZERO, net: ZERO, lots: [], trades: [] };
  for (const event of sortBy([...trades, ...splits], TRADE_ORDER)) {
    if (event.date > date) break;
    if (event.side === '') {
      const applySplit = quantity => quantity.times(event.numerator).div(event.denominator);
      state.quantity = applySplit(state.quantity);
      for (const lot of state.lots) lot.quantity = applySplit(lot.quantity);
      continue;
    }
    const quantity = new Decimal(event.quantity).times(event.side === 'buy' ? 1 : -1);
    if (state.quantity.plus(quantity).lt(0)) continue;
    const gross = quantity.times(event.unitPrice).times(asset.isLiability ? -1 : 1);
    const cost = gross.plus(event.fee).times(event.usdRate);
    state.quantity = state.quantity.plus(quantity);
    state.net = state.net.plus(cost);
    state.trades.push(event);
    if (event.side === 'buy') state.lots.push({ quantity, cost });
    else consumeLots(state.lots, quantity.negated());
  }
  return state;
}

function consumeLots(lots, soldQuantity) {
  for (const lot of lots.filter(({ quantity }) => quantity.gt(0))) {
    const quantity = Decimal.min(lot.quantity, soldQuantity);
    lot.cost = lot.cost.minus(lot.cost.times(quantity).div(lot.quantity));
    lot.quantity = lot.quantity.minus(quantity);
    soldQuantity = soldQuantity.minus(quantity);
  }
}

/** Returns the newest of `trades` and `dailyRecords` through `date`; a record wins its own date. */
function findNewest(trades, dailyRecords, date) {
  const sources = sortBy([...sortBy(trades, TRADE_ORDER), ...dailyRecords], 'date');
  return sources.findLast(source => source.date <= date);
}

export function createOracle(records) {
  const assets = records.assets.filter(asset => !asset.deleted);
  const countedTrades = assets.flatMap(asset => replayAsset(records, asset, '9999').trades);

  function getRate(currency, date) {
    if (currency === 'USD') return '1';
    const trades = countedTrades.filter(trade => trade.currency === currency);
    const rates = records.fxRates.filter(rate => !rate.deleted && rate.currency === currency);
    const [firstDate] = [...trades, ...rates].map(source => source.date).sort();
    const source = findNewest(trades, rates, date) ?? findNewest(trades, rates, firstDate);
    return source?.usdRate ?? source?.usdPerUnit;
  }

  function getPrice(asset, date) {
    if (asset.customType === 'cash') return ONE;
    const trades = listLive(countedTrades, asset.id).filter(trade => Number(trade.unitPrice) > 0);
    const source = findNewest(trades, listLive(records.prices, asset.id), date);
    if (!source) return ZERO;
    let price = new Decimal(source.price ?? source.unitPrice);
    if (source.currency && source.currency !== asset.currency)
      price = price.times(source.usdRate).div(getRate(asset.currency, source.date));
    return listLive(records.splits, asset.id)
      .filter(split => split.date > source.date && split.date <= date)
      .reduce((value, split) => value.times(split.denominator).div(split.numerator), price);
  }

  const valuedAssets = assets.filter(asset => getRate(asset.currency, '9999'));
  return {
    firstDate: valuedAssets
      .flatMap(asset => listLive(countedTrades, asset.id).map(trade => trade.date))
      .sort()[0],
    calculateTotals(date) {
      const states = valuedAssets.map(asset => ({ asset, ...replayAsset(records, asset, date) }));
      const values = states.map(({ asset, quantity }) =>
        quantity
          .times(getPrice(asset, date))
          .times(getRate(asset.currency, date))
          .times(asset.isLiability ? -1 : 1),
      );
      return {
        value: sumDecimals(values),
        net: sumDecimals(states.map(state => state.net)),
        costBasis: sumDecimals(states.flatMap(state => state.lots.map(lot => lot.cost))),
      };
    },
  };
}
