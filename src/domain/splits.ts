import { Decimal, type DecimalValue } from './decimal';
import type { Split } from './records';

type SplitRatio = Pick<Split, 'numerator' | 'denominator'>;

export function splitQuantity(quantity: DecimalValue, split: SplitRatio): Decimal {
  return new Decimal(quantity).times(split.numerator).div(split.denominator);
}

export function splitPrice(price: DecimalValue, split: SplitRatio): Decimal {
  return new Decimal(price).times(split.denominator).div(split.numerator);
}

/** Two devices may each record one split under its own id; splits with equal keys count once. */
export function getSplitEventKey({ assetId, date, numerator, denominator }: Split): string {
  return `${assetId} ${date} ${numerator / denominator}`;
}
