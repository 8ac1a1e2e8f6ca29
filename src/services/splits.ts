import { fail, succeed, type Result } from '../domain/result';
import type { Failure } from './failures';
import { findAnyHoldingsViolation } from './holdingsRule';
import { runMutation } from './mutation';
import { draftRecord, type RecordInput } from './recordDrafts';
import type { ServiceContext } from './ServiceContext';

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
      records: { splits: [split.value] },
      findViolation: next => findAnyHoldingsViolation(base.portfolio, next),
    });
  });
}
