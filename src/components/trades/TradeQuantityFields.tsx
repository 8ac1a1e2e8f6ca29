import { useWatch } from 'react-hook-form';
import type { Asset } from '../../domain/records';
import { useLocalizer } from '../../store/FormatterContext';
import { getWording } from '../assets/assetPresentation';
import Columns from '../common/Columns';
import LinkButton from '../common/LinkButton';
import DecimalField from '../forms/DecimalField';
import type { TradeForm, TradeFormValues } from './tradeFormSchema';

type Props = {
  form: TradeForm;
  asset: Asset;
  /** Cash and loans ask for an amount only, which is stored as the quantity. */
  isAmountOnly: boolean;
  focusesPrice: boolean;
  onSellAll: () => void;
};

/** Two of quantity, unit price and amount, and the fee. */
export default function TradeQuantityFields({
  form,
  asset,
  isAmountOnly,
  focusesPrice,
  onSellAll,
}: Props) {
  const { t } = useLocalizer();
  const { control } = form;
  const [side, derivedField, currency] = useWatch({
    control,
    name: ['side', 'derivedField', 'currency'],
  });
  const sellAllLink = side === 'sell' && (
    <LinkButton label={t(`trades.sellAll.${getWording(asset)}`)} onPress={onSellAll} />
  );
  const feeField = (
    <DecimalField
      control={control}
      name="fee"
      label={t('trades.fee')}
      placeholder="0"
      suffix={currency}
    />
  );

  function createSwitch(label: string, nextDerivedField: TradeFormValues['derivedField']) {
    // A fee adds to what a lender is owed, so a liability has no single amount to derive from.
    if (asset.isLiability) return undefined;
    return {
      label,
      onPress: () => {
        form.setValue('derivedField', nextDerivedField);
        form.clearErrors();
      },
    };
  }

  if (isAmountOnly) {
    return (
      <>
        <DecimalField
          control={control}
          name="quantity"
          label={t('trades.amount')}
          placeholder="0"
          suffix={sellAllLink || currency}
        />
        {form.formState.defaultValues?.fee !== '' && feeField}
      </>
    );
  }

  const amountProps = {
    control,
    name: 'amount',
    label: t(`trades.amounts.${side}`),
    placeholder: '0',
    suffix: currency,
  } as const;
  return (
    <>
      {derivedField === 'quantity' ? (
        <DecimalField
          key="amount"
          {...amountProps}
          hint={t(`trades.amountHints.${side}`)}
          labelAction={createSwitch(t('trades.enterQuantity'), 'amount')}
        />
      ) : (
        <DecimalField
          key="quantity"
          control={control}
          name="quantity"
          label={t('trades.quantity')}
          placeholder="0"
          suffix={sellAllLink}
          labelAction={
            derivedField === 'amount'
              ? createSwitch(t('trades.enterAmount'), 'quantity')
              : undefined
          }
        />
      )}
      <Columns>
        {derivedField === 'unitPrice' ? (
          <DecimalField
            key="amount"
            {...amountProps}
            hint={t(`trades.amountHints.${side}`)}
            labelAction={createSwitch(t('trades.usePrice'), 'amount')}
          />
        ) : (
          <DecimalField
            key="unitPrice"
            control={control}
            name="unitPrice"
            label={t('trades.unitPrice')}
            placeholder="0"
            suffix={currency}
            autoFocus={focusesPrice}
            labelAction={
              derivedField === 'amount'
                ? createSwitch(t('trades.useTotal'), 'unitPrice')
                : undefined
            }
          />
        )}
        {feeField}
      </Columns>
    </>
  );
}
