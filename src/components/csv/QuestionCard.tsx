import type { CsvChoices, CsvQuestion } from '../../domain/csv/csvTypes';
import { describeCsvQuestion } from '../../i18n/describeCsv';
import { useLocalizer } from '../../store/FormatterContext';
import { usePortfolio } from '../../store/ServicesContext';
import Card from '../common/Card';
import ChoiceChips from '../common/ChoiceChips';
import ThemedText from '../common/ThemedText';
import SelectField from '../forms/SelectField';
import { useCurrencyPicker } from '../forms/useCurrencyPicker';
import { useImportAssetPicker } from './useImportAssetPicker';

export type ChoicesProps = { choices: CsvChoices; onChange: (changes: CsvChoices) => void };

type Props = ChoicesProps & { question: CsvQuestion; isOpen: boolean };

/** Asks what the file leaves ambiguous. An answered question stays, so it can be changed. */
export default function QuestionCard({ question, isOpen, choices, onChange }: Props) {
  const localizer = useLocalizer();
  const { t, formatDate } = localizer;
  const { holdings } = usePortfolio();
  const pickCurrency = useCurrencyPicker();
  const { pickDefaultAsset, pickTarget } = useImportAssetPicker(choices, onChange);

  function describeAssetChoice(
    choice: { assetId: string } | { name: string } | { assetClass: string } | undefined,
  ): string {
    if (!choice) return t('csv.choose');
    if ('assetId' in choice) return holdings.get(choice.assetId)?.asset.name ?? t('csv.choose');
    return 'name' in choice ? choice.name : t('csv.newAsset');
  }

  function renderAnswer() {
    const select = (label: string, text: string, onPress: () => unknown) => (
      <SelectField label={label} isLabelHidden text={text} onPress={onPress} />
    );
    switch (question.code) {
      case 'missingColumns':
        return null;
      case 'numberStyle':
        return (
          <ChoiceChips
            columnCount={1}
            choices={(['decimalPoint', 'decimalComma'] as const).map(value => ({
              value,
              label: t(`csv.numberStyles.${value}`),
            }))}
            value={choices.numberStyle}
            onChange={numberStyle => onChange({ numberStyle })}
          />
        );
      case 'dateOrder':
        return (
          <ChoiceChips
            columnCount={2}
            choices={question.options.map(({ order, date }) => ({
              value: order,
              label: formatDate(date),
            }))}
            value={choices.dateOrder}
            onChange={dateOrder => onChange({ dateOrder })}
          />
        );
      case 'totalIncludesFee':
        return (
          <ChoiceChips
            columnCount={2}
            choices={[true, false].map(value => ({
              value,
              label: t(value ? 'common.yes' : 'common.no'),
            }))}
            value={choices.totalIncludesFee}
            onChange={totalIncludesFee => onChange({ totalIncludesFee })}
          />
        );
      case 'currency':
        return select(t('common.currency'), choices.currency ?? t('csv.choose'), () =>
          pickCurrency({ selectedValue: choices.currency }).then(
            currency => currency && onChange({ currency }),
          ),
        );
      case 'defaultAsset':
        return select(t('csv.asset'), describeAssetChoice(choices.defaultAsset), pickDefaultAsset);
      case 'ambiguousAsset':
        return select(t('csv.asset'), describeAssetChoice(choices.assets?.[question.key]), () =>
          pickTarget(question.key, question.value, question.assetIds),
        );
    }
  }

  return (
    <Card isHighlighted={isOpen}>
      <ThemedText variant="detail">{describeCsvQuestion(localizer, question)}</ThemedText>
      {renderAnswer()}
    </Card>
  );
}
