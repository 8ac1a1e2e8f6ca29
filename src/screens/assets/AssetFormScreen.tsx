import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import {
  createAssetFormSchema,
  CUSTOM_PRESETS,
  getAssetFormValues,
  getVisibleFields,
  type AssetFormOutput,
  type AssetFormValues,
} from '../../components/assets/assetFormSchema';
import { getAssetKind } from '../../components/assets/assetPresentation';
import Banner from '../../components/common/Banner';
import Card from '../../components/common/Card';
import Columns from '../../components/common/Columns';
import ListRow from '../../components/common/ListRow';
import Toggle from '../../components/common/Toggle';
import ChoiceField from '../../components/forms/ChoiceField';
import CurrencyField from '../../components/forms/CurrencyField';
import DecimalField from '../../components/forms/DecimalField';
import FormPage from '../../components/forms/FormPage';
import FormScroll from '../../components/forms/FormScroll';
import TextField from '../../components/forms/TextField';
import { useDialogs } from '../../components/overlays/useDialogs';
import { usePriceCheck } from '../../components/prices/usePriceCheck';
import { findPosition } from '../../domain/positions';
import { hasRate } from '../../domain/rates';
import { ASSET_CLASSES, isMonetary } from '../../domain/records';
import { useRecordId } from '../../hooks/useRecordId';
import { useTypedNumbers } from '../../hooks/useTypedNumbers';
import type { ScreenProps } from '../../navigation/routes';
import { saveAsset } from '../../services/assets';
import { useLocalizer } from '../../store/FormatterContext';
import { usePortfolio, useServiceContext } from '../../store/ServicesContext';

export default function AssetFormScreen({ navigation, route }: ScreenProps<'AssetForm'>) {
  const { t } = useLocalizer();
  const context = useServiceContext();
  const portfolio = usePortfolio();
  const numbers = useTypedNumbers();
  const { reportResult } = useDialogs();
  const confirmPrices = usePriceCheck();
  const id = useRecordId(route.params?.assetId);
  const stored = route.params && findPosition(portfolio, id);
  const form = useForm<AssetFormValues, unknown, AssetFormOutput>({
    defaultValues: getAssetFormValues(stored?.asset),
    resolver: zodResolver(createAssetFormSchema(numbers, portfolio.rates)),
  });
  const { control } = form;
  const [assetClass, preset, priceMode, currency] = useWatch({
    control,
    name: ['assetClass', 'preset', 'priceMode', 'currency'],
  });
  const { hasPrice, hasFeed } = getVisibleFields({ assetClass, preset, priceMode });
  const hasTrades = stored !== undefined && stored.holding.trades.length > 0;
  const isKindLocked = hasTrades && isMonetary(stored.asset);
  const presets = CUSTOM_PRESETS.filter(
    value => isKindLocked || !hasTrades || (value !== 'cash' && value !== 'loan'),
  );
  const kind = assetClass === 'custom' ? preset : assetClass;

  async function submit(asset: AssetFormOutput): Promise<boolean> {
    const lastValue = stored?.asset.currency === asset.currency ? stored.price?.value : undefined;
    if (
      asset.price !== undefined &&
      !(await confirmPrices([{ name: asset.name, currency, lastValue, newValue: asset.price }]))
    )
      return false;
    // The form has no field for the symbol of cash or a loan, nor for the type of a loan.
    const isSameMonetaryKind = !hasPrice && stored && getAssetKind(stored.asset) === kind;
    const { symbol, customType } = isSameMonetaryKind ? stored.asset : asset;
    const result = await saveAsset(context, { ...asset, id, symbol, customType });
    if (result.ok || result.failure.code !== 'assetLimit')
      return reportResult(result, t('assets.saved'));
    navigation.navigate('Upgrade', { isAtAssetLimit: true });
    return false;
  }

  return (
    <FormPage
      form={form}
      isRecordMissing={route.params && !stored}
      title={t(route.params ? 'assets.edit' : 'assets.add')}
      subtitle={stored?.asset.name}
      submitLabel={t('assets.save')}
      onSubmit={submit}
      onFinished={
        route.params ? undefined : () => navigation.replace('AssetDetail', { assetId: id })
      }
    >
      <FormScroll>
        <ChoiceField
          control={control}
          name="assetClass"
          label={t('assets.class')}
          isLabelHidden
          isDisabled={isKindLocked}
          choices={ASSET_CLASSES.map(value => ({
            value,
            label: t(`assets.classChoices.${value}`),
          }))}
        />
        {assetClass === 'custom' && (
          <ChoiceField
            control={control}
            name="preset"
            label={t('assets.type')}
            columnCount={presets.length > 4 ? 3 : 2}
            isDisabled={isKindLocked}
            choices={presets.map(value => ({ value, label: t(`assets.kinds.${value}`) }))}
          />
        )}
        <TextField
          control={control}
          name="name"
          label={t('assets.name')}
          placeholder={t(`assets.nameExamples.${kind}`)}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <Columns>
          {hasPrice && (
            <TextField
              control={control}
              name="symbol"
              label={t('assets.symbol')}
              placeholder={t('common.optional')}
              autoCapitalize="characters"
              autoCorrect={false}
            />
          )}
          <CurrencyField
            control={control}
            name="currency"
            isDisabled={hasTrades}
            hint={hasTrades ? t('assets.lockedHint') : undefined}
            onChange={() => form.setValue('usdPerUnit', '')}
          />
        </Columns>
        {!hasRate(portfolio.rates, currency) && (
          <DecimalField
            control={control}
            name="usdPerUnit"
            label={t('rates.usdRate')}
            hint={t('rates.hint', { currency })}
            isMasked={false}
          />
        )}
        {assetClass === 'crypto' && (
          <ChoiceField
            control={control}
            name="priceMode"
            label={t('assets.priceSource')}
            choices={(['manual', 'feed'] as const).map(value => ({
              value,
              label: t(`assets.priceModes.${value}`),
            }))}
          />
        )}
        {hasFeed && !context.dependencies.priceFeed.isLive && (
          <Banner message={t('refresh.noFeed')} />
        )}
        {hasFeed && (
          <TextField
            control={control}
            name="feedId"
            label={t('assets.feedId')}
            placeholder="bitcoin"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
        {hasPrice && (
          <DecimalField
            control={control}
            name="price"
            label={t('assets.currentPrice')}
            placeholder={t('common.optional')}
            suffix={currency}
            hint={t(stored ? 'assets.keepPriceHint' : 'assets.priceHint')}
          />
        )}
        {assetClass === 'custom' && (
          <Card isFlush>
            <ListRow
              title={t('assets.liability')}
              subtitle={t(hasTrades ? 'assets.lockedHint' : 'assets.liabilityHint')}
              trailing={
                <Toggle
                  label={t('assets.liability')}
                  isOn={preset === 'loan'}
                  isDisabled={hasTrades}
                  onChange={isOn =>
                    form.setValue('preset', isOn ? 'loan' : 'other', { shouldDirty: true })
                  }
                />
              }
            />
          </Card>
        )}
      </FormScroll>
    </FormPage>
  );
}
