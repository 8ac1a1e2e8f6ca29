import { useNavigation } from '@react-navigation/native';
import type { CsvPreview, RequiredRate } from '../../domain/csv/csvTypes';
import { describeCsvFailure } from '../../i18n/describeCsv';
import { useLocalizer } from '../../store/FormatterContext';
import AssetBadge from '../assets/AssetBadge';
import { getAssetKind } from '../assets/assetPresentation';
import Banner from '../common/Banner';
import Columns from '../common/Columns';
import FigureTile from '../common/FigureTile';
import Heading from '../common/Heading';
import IconTile from '../common/IconTile';
import LinkButton from '../common/LinkButton';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import { useCurrencyPicker } from '../forms/useCurrencyPicker';
import { useDialogs } from '../overlays/useDialogs';
import type { ChoicesProps } from './QuestionCard';
import RateSheet from './RateSheet';
import { useImportAssetPicker } from './useImportAssetPicker';

type Props = ChoicesProps & { preview: CsvPreview; showsCurrency: boolean };

/** What the import would add, with the assets and rates that the user can still change. */
export default function ImportPreview({ preview, showsCurrency, choices, onChange }: Props) {
  const localizer = useLocalizer();
  const { t, formatCount, formatRate } = localizer;
  const navigation = useNavigation();
  const { showSheet } = useDialogs();
  const pickCurrency = useCurrencyPicker();
  const { pickTarget } = useImportAssetPicker(choices, onChange);
  const { blocker, assets, requiredRates, skippedRows } = preview;
  const defaultCurrency = showsCurrency ? preview.defaultCurrency : null;

  async function enterRate(rate: RequiredRate): Promise<void> {
    const usdPerUnit = await showSheet<string>(close => <RateSheet rate={rate} onSubmit={close} />);
    if (usdPerUnit) onChange({ rates: { ...choices.rates, [rate.currency]: usdPerUnit } });
  }

  return (
    <>
      <Columns>
        <FigureTile label={t('csv.tradesToAdd')} value={formatCount(preview.trades.length)} />
        <FigureTile
          label={t('csv.skippedRows')}
          value={formatCount(skippedRows.length)}
          color={skippedRows.length > 0 ? 'caution' : undefined}
        />
      </Columns>
      {blocker && (
        <Banner
          message={describeCsvFailure(localizer, blocker)}
          actions={
            blocker.code === 'assetLimit' && (
              <LinkButton
                color="textPrimary"
                label={t('pro.see')}
                onPress={() => navigation.navigate('Upgrade')}
              />
            )
          }
        />
      )}
      {(requiredRates.length > 0 || defaultCurrency) && (
        <RowGroup>
          {defaultCurrency && (
            <ListRow
              leading={<IconTile symbol={defaultCurrency} color="gain" />}
              title={t('common.currency')}
              subtitle={t('csv.defaultCurrency')}
              detail={defaultCurrency}
              hasChevron
              onPress={() =>
                pickCurrency({ selectedValue: defaultCurrency }).then(
                  currency => currency && onChange({ currency }),
                )
              }
            />
          )}
          {requiredRates.map(rate => (
            <ListRow
              key={rate.currency}
              leading={<IconTile symbol={rate.currency.slice(0, 4)} color="gain" />}
              title={t('csv.rateFor', { currency: rate.currency })}
              detail={rate.usdPerUnit ? formatRate(rate.usdPerUnit) : t('csv.enterRate')}
              detailColor={rate.usdPerUnit ? 'textPrimary' : 'accent'}
              hasChevron
              onPress={() => enterRate(rate)}
            />
          ))}
        </RowGroup>
      )}
      {assets.length > 0 && (
        <>
          <Heading title={t('tabs.assets')} />
          <RowGroup>
            {assets.map(asset => (
              <ListRow
                key={asset.key}
                leading={<AssetBadge asset={asset.match ?? asset} />}
                title={asset.name}
                subtitle={
                  asset.match
                    ? t('csv.addsTo', { name: asset.match.name })
                    : `${t('csv.newAsset')} · ${t(`assets.kinds.${getAssetKind(asset)}`)} · ${asset.currency}`
                }
                detail={t('csv.tradeCount', { count: asset.tradeCount })}
                hasChevron
                onPress={() => pickTarget(asset.key, asset.name)}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
