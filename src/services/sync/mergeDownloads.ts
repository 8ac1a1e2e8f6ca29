import { MAX_TRADE_COUNT } from '../../domain/limits';
import { mapRecordKinds } from '../../domain/records';
import type { RecordKind, RecordLists, RecordMaps, UserRecord } from '../../domain/records';
import type { SyncEntry } from '../../storage/tables';
import { getToday } from '../ServiceContext';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { compareVersions } from './compareVersions';
import { createMergedEntry, createUnmergedEntry, type SkipReason } from './syncEntries';
import { createPayloadDecoder, type DecodedRecord } from './syncPayload';
import type { SyncProgress } from './SyncProgress';

const RECORDS_PER_STEP = 1000;

type Download = { entry: SyncEntry; payload: string; decoded: DecodedRecord };
type Winner = { download: Download; kind: RecordKind; key: string; record: UserRecord };

async function decodeEntries(entries: readonly SyncEntry[], today: string): Promise<Download[]> {
  const decodePayload = createPayloadDecoder(today);
  const downloads: Download[] = [];
  for (const entry of entries) {
    const payload = entry.version ?? '';
    downloads.push({ entry, payload, decoded: decodePayload(entry.recordName, payload) });
    if (downloads.length % RECORDS_PER_STEP === 0) await yieldToEventLoop();
  }
  return downloads;
}

/** Returns the added trades that do not fit under `MAX_TRADE_COUNT`. Edits and deletions all fit. */
function findSurplusTrades(winners: readonly Winner[], records: RecordMaps): Set<Winner> {
  const tradeWinners = winners.filter(({ kind }) => kind === 'trades');
  if (records.trades.size + tradeWinners.length <= MAX_TRADE_COUNT) return new Set();

  const assets = new Map<string, UserRecord>(records.assets);
  for (const { kind, key, record } of winners) if (kind === 'assets') assets.set(key, record);
  // A trade whose asset has not arrived yet counts.
  const isCounted = (trade: UserRecord | undefined) =>
    !!trade && !trade.deleted && 'assetId' in trade && !assets.get(trade.assetId)?.deleted;

  const wasCounted = ({ key }: Winner) => isCounted(records.trades.get(key));
  const added = tradeWinners.filter(winner => isCounted(winner.record) && !wasCounted(winner));
  const removed = tradeWinners.filter(winner => !isCounted(winner.record) && wasCounted(winner));
  const keptCount = [...records.trades.values()].filter(isCounted).length - removed.length;
  return new Set(added.slice(Math.max(0, MAX_TRADE_COUNT - keptCount)));
}

/** Returns the downloads that win against the local records, and the new entry of each download. */
function resolveDownloads(
  downloads: readonly Download[],
  records: RecordMaps,
): { records: RecordLists; entries: SyncEntry[] } {
  const entries: SyncEntry[] = [];
  const skipDownload = ({ entry, payload }: Download, reason: SkipReason) => {
    entries.push(createUnmergedEntry(entry, payload, reason));
  };

  const winners: Winner[] = [];
  for (const download of downloads) {
    if (!download.decoded.ok) {
      skipDownload(download, download.decoded.failure);
      continue;
    }
    const { kind, key, record } = download.decoded.value;
    const local = records[kind].get(key);
    const order = local ? compareVersions(record, local) : 1;
    if (order > 0) winners.push({ download, kind, key, record });
    else entries.push(createMergedEntry(download.entry, order === 0 ? record : null));
  }

  const surplusTrades = findSurplusTrades(winners, records);
  for (const { download } of surplusTrades) skipDownload(download, 'tradeLimit');
  const accepted = winners.filter(winner => !surplusTrades.has(winner));
  for (const { download, record } of accepted)
    entries.push(createMergedEntry(download.entry, record));
  return {
    entries,
    records: mapRecordKinds<RecordLists>(kind =>
      accepted.filter(winner => winner.kind === kind).map(winner => winner.record),
    ),
  };
}

/**
 * Merges the staged records, and the skipped ones that have become acceptable, in one transaction
 * with one recalculation.
 */
export async function mergeDownloads(progress: SyncProgress): Promise<void> {
  const downloads = await decodeEntries(progress.listUnmergedEntries(), getToday(progress.context));
  if (downloads.length === 0) return;
  await progress.commit(({ portfolio }) => resolveDownloads(downloads, portfolio.records));
}
