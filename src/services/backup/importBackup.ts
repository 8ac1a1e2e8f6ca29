import { countDaysBetween, getEarlierDate } from '../../domain/dates';
import {
  getRecordKey,
  getUpdatedAt,
  listRecords,
  mapRecordKinds,
  stampRecord,
} from '../../domain/records';
import type { RecordLists, UserRecord } from '../../domain/records';
import { fail, succeed, type Result } from '../../domain/result';
import type { Failure, WriteFailure } from '../failures';
import { runMutation, type Mutation, type MutationBase } from '../mutation';
import { savePreferences } from '../preferences';
import type { ServiceContext } from '../ServiceContext';
import { SYNC_PROGRESS_RESET } from '../sync/syncSettings';
import type { Backup, PortfolioContents } from './backupFormat';

export type RecordCounts = { assetCount: number; tradeCount: number; dayCount: number };

/** Counts live records, and the days of history from the first trade through `endDate`. */
export function countRecords(records: RecordLists, endDate: string): RecordCounts {
  const assetIds = new Set(records.assets.filter(asset => !asset.deleted).map(asset => asset.id));
  const tradeDates = records.trades
    .filter(trade => !trade.deleted && assetIds.has(trade.assetId))
    .map(trade => trade.tradeDate);
  return {
    assetCount: assetIds.size,
    tradeCount: tradeDates.length,
    dayCount:
      tradeDates.length === 0
        ? 0
        : countDaysBetween(tradeDates.reduce(getEarlierDate, endDate), endDate) + 1,
  };
}

/** Stamps live records later than any version known here, so that deletion flags in iCloud lose. */
function stampAsNew(records: RecordLists, { portfolio, now }: MutationBase): RecordLists {
  return mapRecordKinds<RecordLists>(kind =>
    records[kind].map((record: UserRecord) => {
      if (record.deleted) return record;
      const stored = portfolio.records[kind].get(getRecordKey(record));
      return stampRecord(
        record,
        now,
        stored && getUpdatedAt(stored) > getUpdatedAt(record) ? stored : record,
      );
    }),
  );
}

function createReplacement(
  base: MutationBase,
  { records, snapshots }: PortfolioContents,
  replaced: PortfolioContents | null,
): Mutation<never> {
  return {
    replaceAll: { snapshots },
    records: base.settings.syncEnabled ? stampAsNew(records, base) : records,
    settings: {
      ...SYNC_PROGRESS_RESET.settings,
      lastImport: replaced && { kind: 'backup', importedAt: base.now },
    },
    writes: [
      ...SYNC_PROGRESS_RESET.writes,
      {
        table: 'importUndo',
        clear: true,
        upsert: replaced ? [{ kind: 'backup', document: JSON.stringify(replaced) }] : [],
      },
    ],
  };
}

/** Replaces all records in one transaction, and keeps the replaced ones for `undoBackupImport`. */
export async function importBackup(
  context: ServiceContext,
  backup: Backup,
): Promise<Result<null, WriteFailure>> {
  const result = await runMutation(context, base => {
    const replaced = {
      records: listRecords(base.portfolio.records),
      snapshots: base.portfolio.snapshots,
    };
    return succeed(createReplacement(base, backup, replaced));
  });
  if (result.ok && backup.language && !context.store.getState().preferences.language) {
    await savePreferences(context, { language: backup.language });
  }
  return result;
}

export function undoBackupImport(context: ServiceContext): Promise<Result<null, Failure>> {
  return runMutation<Failure>(context, async base => {
    const [undo] = await context.repository.readRows('importUndo');
    if (undo?.kind !== 'backup') return fail({ code: 'notFound' });
    return succeed(createReplacement(base, JSON.parse(undo.document) as PortfolioContents, null));
  });
}
