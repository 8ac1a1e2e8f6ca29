import { succeed, type Result } from '../domain/result';
import type { WriteFailure } from './failures';
import { runMutation } from './mutation';
import type { ServiceContext } from './ServiceContext';
import { DEFAULT_SYNC_SETTINGS, SYNC_PROGRESS_RESET } from './sync/syncSettings';

/** Removes every record from this device and turns sync off. The tier and the iCloud copy remain. */
export function eraseAllData(context: ServiceContext): Promise<Result<null, WriteFailure>> {
  return runMutation(context, () =>
    succeed({
      replaceAll: { snapshots: [] },
      settings: { ...DEFAULT_SYNC_SETTINGS, lastImport: null, lastExportAt: null },
      writes: [...SYNC_PROGRESS_RESET.writes, { table: 'importUndo', clear: true }],
    }),
  );
}
