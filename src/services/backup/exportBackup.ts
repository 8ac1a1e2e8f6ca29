import type { Result } from '../../domain/result';
import type { Failure } from '../failures';
import { shareFile } from '../files';
import { saveSettings } from '../mutation';
import { getToday, type ServiceContext } from '../ServiceContext';
import { serializeBackup } from './backupFormat';

/** Opens the share sheet with the whole portfolio, and records the time once the file is shared. */
export async function exportBackup(
  context: ServiceContext,
): Promise<Result<'shared' | 'cancelled', Failure>> {
  const { portfolio, preferences } = context.store.getState();
  const exportedAt = context.dependencies.clock.getNow().toISOString();
  const text = serializeBackup(portfolio, preferences.language, exportedAt);
  const result = await shareFile(context, {
    name: `evenpace-backup-${getToday(context)}.json`,
    type: 'json',
    text,
  });
  if (result.ok && result.value === 'shared')
    await saveSettings(context, { lastExportAt: exportedAt });
  return result;
}
