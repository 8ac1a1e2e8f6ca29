import type { SyncPage } from '../../platform/SyncStore';
import { createReceivedEntry } from './syncEntries';
import type { SyncProgress } from './SyncProgress';

function commitPage(progress: SyncProgress, page: SyncPage): Promise<void> {
  return progress.commit(({ portfolio }) => ({
    settings: { syncChangeToken: page.changeToken },
    entries: page.records.map(remote => createReceivedEntry(remote, portfolio.records)),
    // The app only flags deletions. A record removed by other means is uploaded again.
    removedEntries: page.deletedRecordNames.flatMap(name => progress.getEntry(name) ?? []),
  }));
}

/**
 * Stages each page of changes together with its token, so that an interrupted download resumes at
 * the next page. The portfolio is not touched.
 */
export async function downloadChanges(progress: SyncProgress): Promise<void> {
  let page: SyncPage;
  do {
    const { syncChangeToken } = progress.getSettings();
    page = await progress.requestValue(syncStore => syncStore.fetchChanges(syncChangeToken));
    await commitPage(progress, page);
  } while (page.moreComing);
}
