import { useNavigation } from '@react-navigation/native';
import { toLocalDate } from '../../domain/dates';
import { readCsvTable } from '../../domain/csv/readCsvTable';
import { listRecords } from '../../domain/records';
import { succeed } from '../../domain/result';
import { describeCsvFailure } from '../../i18n/describeCsv';
import type { FileType } from '../../platform/Files';
import type { Backup } from '../../services/backup/backupFormat';
import { countRecords, importBackup } from '../../services/backup/importBackup';
import { parseBackup } from '../../services/backup/parseBackup';
import { shareCsvTemplate } from '../../services/csv/exportCsv';
import { previewCsvImport } from '../../services/csv/importCsv';
import { pickTextFile, type TextFile } from '../../services/files';
import { getToday } from '../../services/ServiceContext';
import { useLocalizer } from '../../store/FormatterContext';
import { useServiceContext } from '../../store/ServicesContext';
import { useDialogs } from '../overlays/useDialogs';
import BackupPreview from './BackupPreview';

/** The two ways to bring a file in, shared by Settings and the empty Overview. */
export function useImports() {
  const localizer = useLocalizer();
  const { t, formatDate } = localizer;
  const navigation = useNavigation();
  const context = useServiceContext();
  const { askConfirmation, reportResult, runWithProgress, showFailure } = useDialogs();

  async function pickFile(type: FileType): Promise<TextFile | null> {
    const picked = await runWithProgress(t('common.readingFile'), () =>
      pickTextFile(context, type),
    );
    if (!picked.ok) showFailure(picked.failure, t('common.importFailed'));
    return picked.ok ? picked.value : null;
  }

  function confirmReplacement(backup: Backup): Promise<boolean> {
    const { portfolio, settings } = context.store.getState();
    const exportDate = backup.exportedAt === null ? null : toLocalDate(new Date(backup.exportedAt));
    const current = countRecords(listRecords(portfolio.records), portfolio.today);
    const isDestructive = current.assetCount > 0;
    return askConfirmation({
      title: t(isDestructive ? 'backup.replaceTitle' : 'backup.restoreTitle'),
      message: exportDate ? t('backup.from', { date: formatDate(exportDate) }) : undefined,
      details: (
        <BackupPreview
          current={current}
          incoming={countRecords(backup.records, exportDate ?? portfolio.today)}
          isSyncEnabled={settings.syncEnabled}
        />
      ),
      confirmLabel: t(isDestructive ? 'backup.replace' : 'backup.restore'),
      isDestructive,
    });
  }

  async function restoreBackup(): Promise<void> {
    const file = await pickFile('json');
    if (!file) return;
    const backup = await runWithProgress(t('common.readingFile'), onProgress =>
      parseBackup(file.text, getToday(context), onProgress),
    );
    if (!backup.ok) return showFailure(backup.failure, t('common.importFailed'));
    if (!(await confirmReplacement(backup.value))) return;
    reportResult(
      await runWithProgress(t('common.importing'), () => importBackup(context, backup.value)),
      t('backup.restored'),
    );
  }

  function planCsv({ name, text }: TextFile) {
    const table = readCsvTable(text);
    return table.ok
      ? succeed({
          fileName: name,
          table: table.value,
          initialPlan: previewCsvImport(context, table.value, {}),
        })
      : table;
  }

  async function pickCsv(): Promise<void> {
    const file = await pickFile('csv');
    if (!file) return;
    const planned = await runWithProgress(t('common.readingFile'), () =>
      Promise.resolve(planCsv(file)),
    );
    if (planned.ok) return navigation.navigate('CsvImport', planned.value);
    const message = describeCsvFailure(localizer, planned.failure);
    if (
      await askConfirmation({
        title: t('common.importFailed'),
        message,
        confirmLabel: t('csv.shareTemplate'),
        cancelLabel: t('common.close'),
      })
    ) {
      reportResult(await shareCsvTemplate(context));
    }
  }

  return { restoreBackup, pickCsv };
}
