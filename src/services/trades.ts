import { MAX_TRADE_COUNT } from '../domain/limits';
import { countTrades } from '../domain/portfolio';
import { markDeleted } from '../domain/records';
import { fail, succeed, type Result } from '../domain/result';
import type { Failure } from './failures';
import { findHoldingsViolation } from './holdingsRule';
import { runMutation, type Mutation, type MutationBase } from './mutation';
import { draftRecords, type RecordInput } from './recordDrafts';
import type { ServiceContext } from './ServiceContext';
import { markSplitDeleted } from './splits';

export type TradeInput = RecordInput<'trades'>;

/** Validates new or replacing trades of one asset. The caller chooses each id. */
export function createTradesMutation(
  base: MutationBase,
  assetId: string,
  inputs: readonly TradeInput[],
): Result<Mutation<Failure>, Failure> {
  const { portfolio } = base;
  if (!portfolio.holdings.has(assetId)) return fail({ code: 'notFound' });
  const added = inputs.filter(({ id }) => portfolio.records.trades.get(id)?.deleted ?? true);
  if (added.length > 0 && countTrades(portfolio) + added.length > MAX_TRADE_COUNT)
    return fail({ code: 'tradeLimit' });
  const trades = draftRecords(base, 'trades', inputs);
  if (!trades.ok) return trades;

  // A new buy is never refused, even if it validates a flagged sell at the expense of a later one.
  const onlyAddsBuys = added.filter(({ side }) => side === 'buy').length === inputs.length;
  return succeed({
    records: { trades: trades.value },
    findViolation: next => (onlyAddsBuys ? null : findHoldingsViolation(portfolio, next)),
  });
}

export function saveTrade(
  context: ServiceContext,
  input: TradeInput,
): Promise<Result<null, Failure>> {
  return runMutation(context, base => createTradesMutation(base, input.assetId, [input]));
}

/** Deletes a trade or a split, unless that would make a later sell exceed holdings. */
export function deleteLedgerEvent(
  context: ServiceContext,
  kind: 'trades' | 'splits',
  id: string,
): Promise<Result<null, Failure>> {
  return runMutation<Failure>(context, base => {
    const { portfolio, now } = base;
    const record = portfolio.records[kind].get(id);
    if (!record) return fail({ code: 'notFound' });
    return succeed({
      records:
        'side' in record
          ? { trades: [markDeleted(record, now)] }
          : { splits: markSplitDeleted(base, id) },
      findViolation: next => findHoldingsViolation(portfolio, next),
    });
  });
}
