import { MAX_FILE_BYTES } from '../domain/limits';
import { fail, succeed, type Result } from '../domain/result';
import type { FileType, OutgoingFile } from '../platform/Files';
import type { FileFailure } from './failures';
import type { ServiceContext } from './ServiceContext';

export type TextFile = { name: string; text: string };

/** Lets the user pick a file and reads it without its byte order mark. Null means cancelled. */
export async function pickTextFile(
  context: ServiceContext,
  type: FileType,
): Promise<Result<TextFile | null, FileFailure>> {
  try {
    const file = await context.dependencies.files.pickFile(type);
    if (!file) return succeed(null);
    if (file.sizeBytes > MAX_FILE_BYTES) return fail({ code: 'fileTooLarge' });
    return succeed({ name: file.name, text: (await file.readText()).replace(/^\uFEFF/, '') });
  } catch {
    return fail({ code: 'fileUnreadable' });
  }
}

export async function shareFile(
  context: ServiceContext,
  file: OutgoingFile,
): Promise<Result<'shared' | 'cancelled', { code: 'shareFailed' }>> {
  try {
    return succeed(await context.dependencies.files.shareFile(file));
  } catch (error) {
    context.dependencies.crashReporter.recordError(error);
    return fail({ code: 'shareFailed' });
  }
}
