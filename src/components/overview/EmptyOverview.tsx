import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import { ScrollView, StyleSheet } from 'react-native';
import { useLocalizer } from '../../store/FormatterContext';
import { spacing } from '../../theme';
import Button from '../common/Button';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import Introduction from '../common/Introduction';
import ListRow from '../common/ListRow';
import Mark from '../common/Mark';
import { pageStyles } from '../common/pageStyles';
import RowGroup from '../common/RowGroup';

type Props = { onAddAsset: () => void; onImportCsv: () => unknown; onRestoreBackup: () => unknown };

export default function EmptyOverview({ onAddAsset, onImportCsv, onRestoreBackup }: Props) {
  const { t } = useLocalizer();
  return (
    <ScrollView
      contentContainerStyle={[pageStyles.scrollContent, pageStyles.centeredContent, styles.content]}
    >
      <Card isHighlighted style={styles.card}>
        <Introduction
          picture={<Mark />}
          title={t('overview.emptyTitle')}
          message={t('overview.emptyMessage')}
        />
        <Button icon={Plus} label={t('assets.addFirst')} onPress={onAddAsset} />
      </Card>
      <RowGroup>
        <ListRow
          leading={<IconTile symbol={FileSpreadsheet} color="stock" />}
          title={t('overview.importTrades')}
          subtitle={t('overview.importTradesHint')}
          hasChevron
          onPress={onImportCsv}
        />
        <ListRow
          leading={<IconTile symbol={Download} color="custom" />}
          title={t('overview.restore')}
          subtitle={t('overview.restoreHint')}
          hasChevron
          onPress={onRestoreBackup}
        />
      </RowGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xxl * 2 },
  card: { paddingTop: spacing.xl },
});
