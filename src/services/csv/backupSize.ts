import { MAX_FILE_BYTES } from '../../domain/limits';
import type { Portfolio } from '../../domain/portfolio';
import { serializeBackup } from '../backup/backupFormat';

/** Upper bounds of the JSON of one record, without the parts that are counted by their length. */
const TRADE_BYTES = 260;
const ASSET_BYTES = 2000;
const OTHER_RECORD_BYTES = 700;
const SNAPSHOT_BYTES = 200;
const SKIPPED_DATE_BYTES = 13;
/** JSON writes a control character as `\u0000`. */
const MAX_BYTES_PER_CHARACTER = 6;

function getBackupSizeBound({ holdings, records, snapshots }: Portfolio): number {
  const otherCount = records.prices.size + records.fxRates.size + records.splits.size;
  let bytes = holdings.size * ASSET_BYTES + (otherCount + records.plans.size) * OTHER_RECORD_BYTES;
  for (const plan of records.plans.values()) bytes += plan.skippedDates.length * SKIPPED_DATE_BYTES;
  for (const { totalValueUsd, netContributionUsd, pnlUsd, peakValueUsd } of snapshots) {
    bytes += SNAPSHOT_BYTES + totalValueUsd.length + netContributionUsd.length;
    bytes += pnlUsd.length + peakValueUsd.length;
  }
  for (const { trades } of holdings.values()) {
    for (const { id, assetId, quantity, unitPrice, fee, usdRate, note } of trades) {
      bytes += TRADE_BYTES + id.length + assetId.length + quantity.length + unitPrice.length;
      bytes += fee.length + usdRate.length + (note?.length ?? 0) * MAX_BYTES_PER_CHARACTER;
    }
  }
  return bytes;
}

/** Hermes has `TextEncoder`, but React Native's types do not declare it. */
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

/** Tests whether a backup would be too large to import. Only a portfolio near that is serialized. */
export function exceedsBackupSize(
  ...[portfolio, language, exportedAt]: Parameters<typeof serializeBackup>
): boolean {
  if (getBackupSizeBound(portfolio) <= MAX_FILE_BYTES) return false;
  const text = serializeBackup(portfolio, language, exportedAt);
  return text.length > MAX_FILE_BYTES || new TextEncoder().encode(text).length > MAX_FILE_BYTES;
}
