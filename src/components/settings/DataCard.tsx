import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import Undo from 'lucide-react-native/icons/undo-2';
import Upload from 'lucide-react-native/icons/upload';
import { exportBackup } from '../../services/backup/exportBackup';
import { undoBackupImport } from '../../services/backup/importBackup';
import { exportTradesCsv } from '../../services/csv/exportCsv';
import { undoCsvImport } from '../../services/csv/importCsv';
import { useLocalizer } from '../../store/FormatterContext';
import { usePortfolio, useServiceContext, useSettings } from '../../store/ServicesContext';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import { useDialogs } from '../overlays/useDialogs';
import { useImports } from './useImports';

export default function DataCard() {
  const { t, formatInstant } = useLocalizer();
  const context = useServiceContext();
  const { today, holdings } = usePortfolio();
  const { lastExportAt, lastImport, syncEnabled } = useSettings();
  const { reportResult, runDestructiveAction, runWithProgress } = useDialogs();
  const { restoreBackup, pickCsv } = useImports();
  const describeTime = (timestamp: string) => formatInstant(new Date(timestamp), today);

  async function runExport(exportFile: typeof exportBackup): Promise<void> {
    const result = await runWithProgress(t('backup.exporting'), () => exportFile(context));
    reportResult(result, result.ok && result.value === 'shared' ? t('backup.exported') : undefined);
  }

  function undoImport(kind: 'backup' | 'csv'): Promise<boolean> {
    const message = [
      t(`backup.undoMessages.${kind}`),
      kind === 'backup' && syncEnabled && t('backup.syncWarning'),
    ]
      .filter(Boolean)
      .join(' ');
    return runDestructiveAction({
      title: t('backup.undoTitle'),
      message,
      confirmLabel: t('backup.undo'),
      successMessage: t('backup.undone'),
      run: () => (kind === 'backup' ? undoBackupImport(context) : undoCsvImport(context)),
    });
  }

  return (
    <RowGroup>
      <ListRow
        icon={Upload}
        title={t('backup.export')}
        subtitle={
          lastExportAt
            ? t('backup.lastExport', { time: describeTime(lastExportAt) })
            : t('backup.neverExported')
        }
        hasChevron
        onPress={() => runExport(exportBackup)}
      />
      <ListRow icon={Download} title={t('backup.import')} hasChevron onPress={restoreBackup} />
      <ListRow icon={FileSpreadsheet} title={t('csv.importFromCsv')} hasChevron onPress={pickCsv} />
      {holdings.size > 0 && (
        <ListRow
          icon={FileUp}
          title={t('csv.export')}
          hasChevron
          onPress={() => runExport(exportTradesCsv)}
        />
      )}
      {lastImport && (
        <ListRow
          icon={Undo}
          title={t('backup.undo')}
          subtitle={t(`backup.undoHints.${lastImport.kind}`, {
            time: describeTime(lastImport.importedAt),
          })}
          hasChevron
          onPress={() => undoImport(lastImport.kind)}
        />
      )}
    </RowGroup>
  );
}
