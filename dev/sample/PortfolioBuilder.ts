import { USD } from '../../src/domain/currencies';
import { addDays, countDaysBetween } from '../../src/domain/dates';
import type { Asset, Plan, RecordKind, RecordMetadata } from '../../src/domain/records';
import type { RecordTypes, Trade, TradeSide } from '../../src/domain/records';
import { createPriceCurve, type PriceCurve } from './priceCurve';
import { createRandom, drawUuid, type Random } from './random';

type TradeFields = Pick<Trade, 'quantity' | 'unitPrice'> & Partial<Pick<Trade, 'fee' | 'note'>>;

/** Collects generated records. A day is an offset from `startDate`; `lastDay` is today. */
export class PortfolioBuilder {
  readonly records: { [Kind in RecordKind]: RecordTypes[Kind][] } = {
    assets: [],
    trades: [],
    prices: [],
    fxRates: [],
    splits: [],
    plans: [],
  };
  readonly random: Random;
  readonly lastDay: number;
  private readonly dates: string[];

  constructor(seed: number, startDate: string, today: string) {
    this.random = createRandom(seed);
    this.lastDay = countDaysBetween(startDate, today);
    this.dates = Array.from({ length: this.lastDay + 1 }, (_, day) => addDays(startDate, day));
  }

  getDay(date: string): number {
    return countDaysBetween(this.getDate(0), date);
  }

  /** Returns the start of the local day, which has passed at any time of that day. */
  getTimestamp(day: number): string {
    return new Date(`${this.getDate(day)}T00:00`).toISOString();
  }

  listDays(firstDay: number, lastDay: number, intervalDays: number): number[] {
    const length = Math.floor((lastDay - firstDay) / intervalDays) + 1;
    return Array.from({ length }, (_, index) => firstDay + index * intervalDays);
  }

  listMonthlyDays(dayOfMonth: number): number[] {
    return this.dates.flatMap((date, day) => (Number(date.slice(8)) === dayOfMonth ? day : []));
  }

  createCurve(anchors: readonly number[], dailyVolatility: number): PriceCurve {
    return createPriceCurve(this.random, this.lastDay, anchors, dailyVolatility);
  }

  addAsset(fields: Pick<Asset, 'name' | 'assetClass'> & Partial<Asset>): Asset {
    const asset: Asset = {
      ...this.createMetadata(0),
      customType: null,
      symbol: null,
      currency: USD,
      priceMode: 'manual',
      feedId: null,
      isLiability: false,
      ...fields,
    };
    this.records.assets.push(asset);
    return asset;
  }

  /** A trade in another currency takes the latest rate added so far on or before its date. */
  addTrade(asset: Asset, side: TradeSide, day: number, fields: TradeFields): void {
    const { currency } = asset;
    const tradeDate = this.getDate(day);
    const usdRate =
      currency === USD
        ? '1'
        : this.records.fxRates.findLast(
            rate => rate.currency === currency && rate.date <= tradeDate,
          )?.usdPerUnit;
    if (!usdRate) throw new Error(`No rate for currency ${currency} on tradeDate ${tradeDate}`);
    this.records.trades.push({
      ...this.createMetadata(day),
      assetId: asset.id,
      side,
      tradeDate,
      fee: '0',
      currency,
      usdRate,
      note: null,
      ...fields,
    });
  }

  addPrices(asset: Asset, days: readonly number[], getPrice: PriceCurve): void {
    for (const day of days) {
      this.records.prices.push({
        assetId: asset.id,
        date: this.getDate(day),
        price: getPrice(day).toFixed(2),
        updatedAt: this.getTimestamp(day),
        deleted: false,
      });
    }
  }

  /** Adds a rate on the first day and on the first of every month. */
  addMonthlyRates(currency: string, getRate: PriceCurve): void {
    for (const day of new Set([0, ...this.listMonthlyDays(1)])) {
      this.records.fxRates.push({
        currency,
        date: this.getDate(day),
        usdPerUnit: getRate(day).toFixed(4),
        fetchedAt: this.getTimestamp(day),
        deleted: false,
      });
    }
  }

  addSplit(asset: Asset, day: number, numerator: number, denominator: number): void {
    this.records.splits.push({
      ...this.createMetadata(day),
      assetId: asset.id,
      date: this.getDate(day),
      numerator,
      denominator,
    });
  }

  /** Adds a plan that started on the first day and is due from `dueFromDay`. */
  addPlan(
    asset: Asset,
    dueFromDay: number,
    terms: Pick<Plan, 'amount' | 'fee' | 'frequency'>,
  ): void {
    this.records.plans.push({
      ...this.createMetadata(0),
      ...terms,
      assetId: asset.id,
      startDate: this.getDate(0),
      isPaused: false,
      dueFromDate: this.getDate(dueFromDay),
      skippedDates: [],
    });
  }

  private getDate(day: number): string {
    const date = this.dates[day];
    if (date === undefined) throw new RangeError(`day ${day} is outside 0 to ${this.lastDay}`);
    return date;
  }

  private createMetadata(day: number): RecordMetadata {
    const timestamp = this.getTimestamp(day);
    return {
      id: drawUuid(this.random),
      createdAt: timestamp,
      updatedAt: timestamp,
      deleted: false,
    };
  }
}
