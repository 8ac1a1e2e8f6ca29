import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Table from 'lucide-react-native/icons/table';
import { useState } from 'react';
import { assignColumn } from '../../domain/csv/columnMapping';
import { CSV_FIELDS, type CsvField, type CsvTable } from '../../domain/csv/csvTypes';
import { quoteCell } from '../../i18n/describeCsv';
import { useLocalizer } from '../../store/FormatterContext';
import { colors, sizes } from '../../theme';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import { useDialogs } from '../overlays/useDialogs';
import type { ChoicesProps } from './QuestionCard';

type Props = ChoicesProps & { table: CsvTable; isInitiallyExpanded: boolean };

const SAMPLE_ROW_COUNT = 50;

export default function ColumnMappingCard({
  table,
  isInitiallyExpanded,
  choices,
  onChange,
}: Props) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { chooseOption } = useDialogs();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const mapping = choices.mapping ?? table.proposedMapping;
  const sampleRows = table.rows.slice(0, SAMPLE_ROW_COUNT);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  const describeField = (field: CsvField | null) =>
    t(field ? `csv.fields.${field}` : 'csv.ignored');

  async function changeColumn(index: number, title: string): Promise<void> {
    const options = [null, ...CSV_FIELDS].map(value => ({ value, title: describeField(value) }));
    const field = await chooseOption({ title, options, selectedValue: mapping[index] });
    if (field !== undefined) onChange({ mapping: assignColumn(mapping, index, field) });
  }

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile symbol={Table} color="stock" />}
        title={t('csv.columns')}
        subtitle={t('csv.columnsUsed', {
          used: mapping.filter(Boolean).length,
          total: mapping.length,
        })}
        aria-expanded={isExpanded}
        trailing={<Chevron color={colors.textSecondary} size={sizes.icon} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        mapping.map((field, index) => {
          const title = table.header[index] || t('csv.columnNumber', { number: index + 1 });
          const sample = sampleRows.find(row => row.cells[index])?.cells[index];
          return (
            <ListRow
              key={index}
              title={title}
              subtitle={sample && quoteCell(localizer, sample)}
              detail={describeField(field)}
              detailColor={field ? 'accent' : 'textSecondary'}
              hasChevron
              onPress={() => changeColumn(index, title)}
            />
          );
        })}
    </RowGroup>
  );
}
