import { useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import Button from '../../components/common/Button';
import GroupedItem from '../../components/common/GroupedItem';
import Heading from '../../components/common/Heading';
import LinkButton from '../../components/common/LinkButton';
import { pageStyles } from '../../components/common/pageStyles';
import SegmentedControl from '../../components/common/SegmentedControl';
import Stack from '../../components/common/Stack';
import StackPage from '../../components/common/StackPage';
import ColumnMappingCard from '../../components/csv/ColumnMappingCard';
import ImportPreview from '../../components/csv/ImportPreview';
import PreviewRow, { type PreviewItem } from '../../components/csv/PreviewRow';
import QuestionCard from '../../components/csv/QuestionCard';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { useDialogs } from '../../components/overlays/useDialogs';
import { useBusyAction } from '../../hooks/useBusyAction';
import { describeCsvFailure } from '../../i18n/describeCsv';
import type { ScreenProps } from '../../navigation/routes';
import { shareCsvTemplate } from '../../services/csv/exportCsv';
import { importCsv } from '../../services/csv/importCsv';
import { useLocalizer } from '../../store/FormatterContext';
import { useServiceContext } from '../../store/ServicesContext';
import { getQuestionKey, useCsvPlan } from './useCsvPlan';

const LISTS = ['trades', 'skipped'] as const;

export default function CsvImportScreen({ navigation, route }: ScreenProps<'CsvImport'>) {
  const { fileName, table, initialPlan } = route.params;
  const localizer = useLocalizer();
  const { t } = localizer;
  const context = useServiceContext();
  const { reportResult, runWithProgress, showMessage, showToast } = useDialogs();
  const { choices, plan, questions, openKeys, changeChoices } = useCsvPlan(table, initialPlan);
  const markSaved = useDiscardGuard(Object.keys(choices).length > 0);
  const choicesProps = { choices, onChange: changeChoices };
  const preview = plan.status === 'preview' ? plan.preview : null;
  const [chosenList, setChosenList] = useState<(typeof LISTS)[number]>('skipped');
  const additions = useMemo(
    () => (preview ? [...preview.splits, ...preview.trades] : []),
    [preview],
  );
  const skippedRows = preview?.skippedRows ?? [];
  const hasBothLists = additions.length > 0 && skippedRows.length > 0;
  const listName = hasBothLists ? chosenList : additions.length > 0 ? 'trades' : 'skipped';
  const items: readonly PreviewItem[] = listName === 'trades' ? additions : skippedRows;
  const assetNames = new Map(
    preview?.assets.map(asset => [asset.key, asset.match?.name ?? asset.name]),
  );

  const submission = useBusyAction(async () => {
    const result = await runWithProgress(t('common.importing'), () =>
      importCsv(context, table, choices),
    );
    if (!result.ok)
      return showMessage({
        title: t('common.importFailed'),
        message: describeCsvFailure(localizer, result.failure),
      });
    showToast(t('csv.imported', { count: result.value.tradeCount }));
    markSaved();
    navigation.popTo('Tabs', { screen: 'Overview' });
  });

  return (
    <StackPage
      isTask
      title={t('overview.importTrades')}
      subtitle={fileName}
      footer={
        <Button
          label={
            preview?.trades.length
              ? t('csv.importCount', { count: preview.trades.length })
              : t('csv.import')
          }
          isDisabled={!preview || preview.blocker !== null}
          onPress={submission.run}
        />
      }
    >
      <FlatList
        data={items}
        keyExtractor={item => String(item.line)}
        contentContainerStyle={pageStyles.listContent}
        ListHeaderComponent={
          <Stack edge="header">
            {questions.map(question => (
              <QuestionCard
                key={getQuestionKey(question)}
                question={question}
                isOpen={openKeys.has(getQuestionKey(question))}
                {...choicesProps}
              />
            ))}
            {preview && (
              <ImportPreview
                preview={preview}
                showsCurrency={!questions.some(({ code }) => code === 'currency')}
                {...choicesProps}
              />
            )}
            <ColumnMappingCard
              table={table}
              isInitiallyExpanded={openKeys.has('missingColumns')}
              {...choicesProps}
            />
            {(preview ? additions.length === 0 : openKeys.has('missingColumns')) && (
              <LinkButton
                label={t('csv.shareTemplate')}
                onPress={() => shareCsvTemplate(context).then(reportResult)}
              />
            )}
            {hasBothLists && (
              <SegmentedControl
                choices={LISTS.map(value => ({ value, label: t(`csv.lists.${value}`) }))}
                value={listName}
                onChange={setChosenList}
              />
            )}
            {!hasBothLists && items.length > 0 && <Heading title={t(`csv.lists.${listName}`)} />}
          </Stack>
        }
        renderItem={({ item, index }) => (
          <GroupedItem index={index} count={items.length}>
            <PreviewRow item={item} assetNames={assetNames} />
          </GroupedItem>
        )}
      />
    </StackPage>
  );
}
