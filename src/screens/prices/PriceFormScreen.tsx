import { withPosition, type PositionProps } from '../../components/assets/withPosition';
import DatedValueForm from '../../components/prices/DatedValueForm';
import { findPrice } from '../../domain/prices';
import { getDatedKey } from '../../domain/records';
import type { ScreenProps } from '../../navigation/routes';

function PriceFormScreen({
  route,
  portfolio,
  position: { asset, holding },
}: ScreenProps<'PriceForm'> & PositionProps) {
  const findRecord = (date = '') => portfolio.records.prices.get(getDatedKey(asset.id, date));
  const stored = findRecord(route.params.date);
  // A correction is compared with the prices around it, not with the value that it replaces.
  const otherPrices = { ...holding, prices: holding.prices.filter(price => price !== stored) };
  return (
    <DatedValueForm
      kind="prices"
      name={asset.name}
      currency={asset.currency}
      stored={stored}
      findLastValue={date => findPrice(otherPrices, portfolio.rates, date)?.value}
      hasRecordOn={date => findRecord(date)?.deleted === false}
      toChanges={(date, price) => ({ prices: [{ assetId: asset.id, date, price }] })}
    />
  );
}

export default withPosition<ScreenProps<'PriceForm'>>(PriceFormScreen);
