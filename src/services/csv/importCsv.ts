import type { CsvBlocker, CsvChoices, CsvPlan, CsvTable } from '../../domain/csv/csvTypes';
import { planCsvImport } from '../../domain/csv/planCsvImport';
import { markDeleted, type UserRecord } from '../../domain/records';
import { fail, succeed, type Result } from '../../domain/result';
import type { HoldingsFailure, WriteFailure } from '../failures';
import { findHoldingsViolation } from '../holdingsRule';
import { runMutation } from '../mutation';
import { getToday, type ServiceContext } from '../ServiceContext';
import { exceedsBackupSize } from './backupSize';
import { createCsvRecords } from './createCsvRecords';

export type CsvImportFailure =
  CsvBlocker | HoldingsFailure | WriteFailure | { code: 'csvOpenQuestions' | 'csvBackupTooLarge' };

type CsvUndoFailure = HoldingsFailure | WriteFailure | { code: 'notFound' };

type CsvImportSummary = { tradeCount: number; assetCount: number; skippedCount: number };

type UndoDocument = { assetIds: string[]; tradeIds: string[]; splitIds: string[] };

function listIds(records: readonly { id: string }[]): string[] {
  return records.map(({ id }) => id);
}

function listLiveRecords<Type extends UserRecord>(
  records: ReadonlyMap<string, Type>,
  ids: readonly string[],
): Type[] {
  return ids.flatMap(id => records.get(id) ?? []).filter(record => !record.deleted);
}

/** Plans against the published state. */
export function previewCsvImport(
  context: ServiceContext,
  table: CsvTable,
  choices: CsvChoices,
): CsvPlan {
  const { portfolio, settings } = context.store.getState();
  return planCsvImport(table, choices, {
    portfolio,
    tier: settings.tier,
    today: getToday(context),
  });
}

/** Plans again on the latest state and commits the result in one transaction. */
export async function importCsv(
  context: ServiceContext,
  table: CsvTable,
  choices: CsvChoices,
): Promise<Result<CsvImportSummary, CsvImportFailure>> {
  let summary: CsvImportSummary = { tradeCount: 0, assetCount: 0, skippedCount: 0 };
  const result = await runMutation<CsvImportFailure>(context, base => {
    const { portfolio, settings, preferences, now, today } = base;
    const plan = planCsvImport(table, choices, { portfolio, tier: settings.tier, today });
    if (plan.status === 'questions') return fail({ code: 'csvOpenQuestions' });
    if (plan.preview.blocker) return fail(plan.preview.blocker);

    const records = createCsvRecords(plan.preview, base, context.dependencies.generateId);
    const { assets, trades, splits } = records;
    const skippedCount = plan.preview.skippedRows.length;
    summary = { tradeCount: trades.length, assetCount: assets.length, skippedCount };
    const undo: UndoDocument = {
      assetIds: listIds(assets),
      tradeIds: listIds(trades),
      splitIds: listIds(splits),
    };
    const onlyAddsBuys = splits.length === 0 && trades.every(({ side }) => side === 'buy');
    return succeed({
      records,
      settings: { lastImport: { kind: 'csv', importedAt: now } },
      writes: [
        {
          table: 'importUndo',
          clear: true,
          upsert: [{ kind: 'csv', document: JSON.stringify(undo) }],
        },
      ],
      findViolation: next =>
        (onlyAddsBuys ? null : findHoldingsViolation(portfolio, next)) ??
        (exceedsBackupSize(next, preferences.language, now) ? { code: 'csvBackupTooLarge' } : null),
    });
  });
  return result.ok ? succeed(summary) : result;
}

/** Deletes the last import's trades and splits, and the assets it created that have no other trades. */
export function undoCsvImport(context: ServiceContext): Promise<Result<null, CsvUndoFailure>> {
  return runMutation<CsvUndoFailure>(context, async ({ portfolio, now }) => {
    const [row] = await context.repository.readRows('importUndo');
    if (row?.kind !== 'csv') return fail({ code: 'notFound' });
    const undo = JSON.parse(row.document) as UndoDocument;
    const tradeIds = new Set(undo.tradeIds);
    const trades = listLiveRecords(portfolio.records.trades, undo.tradeIds);
    const splits = listLiveRecords(portfolio.records.splits, undo.splitIds);
    const assets = listLiveRecords(portfolio.records.assets, undo.assetIds).filter(asset =>
      portfolio.holdings.get(asset.id)?.trades.every(({ id }) => tradeIds.has(id)),
    );
    return succeed({
      records: {
        assets: assets.map(asset => markDeleted(asset, now)),
        trades: trades.map(trade => markDeleted(trade, now)),
        splits: splits.map(split => markDeleted(split, now)),
      },
      settings: { lastImport: null },
      writes: [{ table: 'importUndo', clear: true }],
      findViolation: next => findHoldingsViolation(portfolio, next),
    });
  });
}
