import { markDeleted, type Split } from '../domain/records';
import { fail, succeed, type Result } from '../domain/result';
import { getSplitEventKey } from '../domain/splits';
import type { Failure } from './failures';
import { findHoldingsViolation } from './holdingsRule';
import { runMutation, type MutationBase } from './mutation';
import { draftRecord, type RecordInput } from './recordDrafts';
import type { ServiceContext } from './ServiceContext';

/** Flags the split `id` and its copies from other devices, which would otherwise take its place. */
export function markSplitDeleted({ portfolio, now }: MutationBase, id: string): Split[] {
  const stored = portfolio.records.splits.get(id);
  if (!stored) return [];
  return [...portfolio.records.splits.values()]
    .filter(split => !split.deleted && getSplitEventKey(split) === getSplitEventKey(stored))
    .map(split => markDeleted(split, now));
}

export function saveSplit(
  context: ServiceContext,
  input: RecordInput<'splits'>,
): Promise<Result<null, Failure>> {
  return runMutation<Failure>(context, base => {
    const holding = base.portfolio.holdings.get(input.assetId);
    if (!holding) return fail({ code: 'notFound' });
    if (holding.splits.some(split => split.date === input.date && split.id !== input.id)) {
      return fail({ code: 'invalidField', field: 'date', reason: 'duplicate' });
    }
    const split = draftRecord(base, 'splits', input);
    if (!split.ok) return split;
    return succeed({
      records: { splits: [...markSplitDeleted(base, input.id), split.value] },
      findViolation: next => findHoldingsViolation(base.portfolio, next),
    });
  });
}
