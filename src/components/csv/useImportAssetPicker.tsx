import Plus from 'lucide-react-native/icons/plus';
import type { CsvChoices } from '../../domain/csv/csvTypes';
import { listPositions } from '../../domain/positions';
import { ASSET_CLASSES } from '../../domain/records';
import { useLocalizer } from '../../store/FormatterContext';
import { usePortfolio } from '../../store/ServicesContext';
import { createAssetOption } from '../assets/createAssetOption';
import IconTile from '../common/IconTile';
import { useDialogs } from '../overlays/useDialogs';
import NewAssetSheet, { type NewAssetChoice } from './NewAssetSheet';

/** Sheets that choose the asset which receives a file's trades. */
export function useImportAssetPicker(choices: CsvChoices, onChange: (changes: CsvChoices) => void) {
  const { t } = useLocalizer();
  const portfolio = usePortfolio();
  const { chooseOption, showSheet } = useDialogs();

  function listExistingOptions(assetIds?: readonly string[]) {
    return listPositions(portfolio)
      .filter(({ asset }) => !assetIds || assetIds.includes(asset.id))
      .map(({ asset }) => createAssetOption(t, asset, { assetId: asset.id }));
  }

  /** For a file that names no asset. */
  async function pickDefaultAsset(): Promise<void> {
    const existing = listExistingOptions();
    const newOption = {
      value: 'new' as const,
      title: t('csv.newAsset'),
      leading: <IconTile symbol={Plus} color="textPrimary" />,
    };
    const choice =
      existing.length === 0
        ? 'new'
        : await chooseOption<'new' | { assetId: string }>({
            title: t('csv.asset'),
            options: [newOption, ...existing],
          });
    const defaultAsset =
      choice === 'new'
        ? await showSheet<NewAssetChoice>(close => <NewAssetSheet onSubmit={close} />)
        : choice;
    if (defaultAsset) onChange({ defaultAsset });
  }

  /** Points the file's asset `key` at an existing asset, among `assetIds` if given, or a new one. */
  async function pickTarget(
    key: string,
    title: string,
    assetIds?: readonly string[],
  ): Promise<void> {
    const newOptions = ASSET_CLASSES.map(assetClass => ({
      value: { assetClass },
      title: t(`csv.newAssets.${assetClass}`),
      leading: <IconTile symbol={Plus} color={assetClass} />,
    }));
    const target = await chooseOption<NonNullable<CsvChoices['assets']>[string]>({
      title,
      options: [...newOptions, ...listExistingOptions(assetIds)],
    });
    if (target) onChange({ assets: { ...choices.assets, [key]: target } });
  }

  return { pickDefaultAsset, pickTarget };
}
