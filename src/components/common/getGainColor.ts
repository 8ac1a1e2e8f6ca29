import { Decimal, type DecimalValue } from '../../domain/decimal';
import type { ColorName } from '../../theme';

/** Colours a gain or loss. A value that is shown as 0.00 is neutral. */
export function getGainColor(
  value: DecimalValue | number,
  neutral: ColorName = 'textPrimary',
): ColorName {
  const rounded = new Decimal(typeof value === 'number' ? String(value) : value).decimalPlaces(2);
  if (rounded.isZero()) return neutral;
  return rounded.isNegative() ? 'loss' : 'gain';
}
