import { SCHEMA_VERSION } from '../../src/services/backup/backupFormat';
import { buildSamplePortfolio } from './samplePortfolio';
import { buildWorkloadPortfolio } from './workloadPortfolio';

export const WORKLOAD_SIZES = {
  typical: { assetCount: 10, yearCount: 5, tradeCount: 1000 },
  heavy: { assetCount: 50, yearCount: 15, tradeCount: 10_000 },
  extreme: { assetCount: 200, yearCount: 30, tradeCount: 100_000 },
};

type BackupProfile = 'sample' | keyof typeof WORKLOAD_SIZES;

/** Returns the text of a backup file whose history ends on `today`. A seed always gives the same. */
export function generateBackup(profile: BackupProfile, seed: number, today: string): string {
  const builder =
    profile === 'sample'
      ? buildSamplePortfolio(seed, today)
      : buildWorkloadPortfolio(WORKLOAD_SIZES[profile], seed, today);
  return JSON.stringify({
    schemaVersion: SCHEMA_VERSION,
    exportedAt: builder.getTimestamp(builder.lastDay),
    ...builder.records,
    snapshots: [],
    settings: { language: null },
  });
}
