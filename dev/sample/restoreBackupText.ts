import type { Result } from '../../src/domain/result';
import { importBackup } from '../../src/services/backup/importBackup';
import { parseBackup } from '../../src/services/backup/parseBackup';
import type { Failure } from '../../src/services/failures';
import { getToday, type ServiceContext } from '../../src/services/ServiceContext';

/** Imports a backup through the app's services, without the preview that a user confirms. */
export async function restoreBackupText(
  context: ServiceContext,
  text: string,
): Promise<Result<null, Failure>> {
  const backup = await parseBackup(text, getToday(context));
  return backup.ok ? importBackup(context, backup.value) : backup;
}
