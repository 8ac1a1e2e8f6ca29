import type { TFunction } from 'i18next';
import type { FieldError } from '../domain/fieldSchemas';
import * as limits from '../domain/limits';
import type { Failure } from '../services/failures';
import type { Localizer } from './formatter';

const LIMITS = {
  integerDigits: limits.MAX_INTEGER_DIGITS,
  decimalPlaces: limits.MAX_DECIMAL_PLACES,
  nameLength: limits.MAX_NAME_LENGTH,
  noteLength: limits.MAX_NOTE_LENGTH,
  splitTerm: limits.MAX_SPLIT_TERM,
  firstYear: limits.MIN_DATE.slice(0, 4),
  fileMegabytes: limits.MAX_FILE_BYTES / 2 ** 20,
  tradeCount: limits.MAX_TRADE_COUNT,
  assetCount: limits.FREE_ASSET_LIMIT,
};

export function describeFieldError(t: TFunction, error: FieldError): string {
  return t(`fieldErrors.${error}`, LIMITS);
}

export function describeFailure(
  { t, formatDate, formatExactQuantity }: Localizer,
  failure: Failure,
): string {
  switch (failure.code) {
    case 'invalidField':
      return describeFieldError(t, failure.reason);
    case 'exceedsHoldings':
      return t('failures.exceedsHoldings', {
        quantity: formatExactQuantity(failure.sell.quantity),
        heldQuantity: formatExactQuantity(failure.heldQuantity),
        date: formatDate(failure.sell.tradeDate),
      });
    case 'invalidRecord':
      return t('failures.invalidRecord', {
        location: [failure.collection, failure.field].filter(Boolean).join(' › '),
        recordNumber: failure.recordNumber,
        reason: describeFieldError(t, failure.reason),
      });
    case 'unsupportedVersion':
      return t('failures.unsupportedVersion', { version: failure.version });
    case 'rateRequired':
      return t('failures.rateRequired', { currency: failure.currency });
    default:
      return t(`failures.${failure.code}`, LIMITS);
  }
}
