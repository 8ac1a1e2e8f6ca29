import type { RecordCounts } from '../../services/backup/importBackup';
import { useLocalizer } from '../../store/FormatterContext';
import Banner from '../common/Banner';
import ComparisonTable from '../common/ComparisonTable';

type Props = { current: RecordCounts; incoming: RecordCounts; isSyncEnabled: boolean };

export default function BackupPreview({ current, incoming, isSyncEnabled }: Props) {
  const { t, formatCount } = useLocalizer();
  const rows = (['assetCount', 'tradeCount', 'dayCount'] as const).map(name => ({
    label: t(`backup.counts.${name}`),
    left: formatCount(current[name]),
    right: formatCount(incoming[name]),
  }));
  const warnings = [
    current.assetCount > 0 && t('backup.replaceWarning'),
    isSyncEnabled && t('backup.syncWarning'),
  ].filter(Boolean);
  return (
    <>
      <ComparisonTable leftTitle={t('backup.now')} rightTitle={t('backup.incoming')} rows={rows} />
      {warnings.length > 0 && <Banner message={warnings.join(' ')} />}
    </>
  );
}
