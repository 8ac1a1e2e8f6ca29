import type { CsvQuestion, CsvTableFailure, SkipReason } from '../domain/csv/csvTypes';
import { MAX_TRADE_COUNT } from '../domain/limits';
import type { CsvImportFailure } from '../services/csv/importCsv';
import { describeFailure, describeFieldError } from './describeFailure';
import type { Localizer } from './formatter';
import { HIDDEN_AMOUNT } from './numberFormats';

const MAX_QUOTED_LENGTH = 40;

/** Shortens a cell for a message. While amounts are hidden, so is any cell with a digit. */
export function quoteCell({ areAmountsHidden }: Localizer, cell: string): string {
  if (areAmountsHidden && /\d/.test(cell)) return HIDDEN_AMOUNT;
  return cell.length > MAX_QUOTED_LENGTH ? `${cell.slice(0, MAX_QUOTED_LENGTH)}…` : cell;
}

export function describeCsvFailure(
  localizer: Localizer,
  failure: CsvTableFailure | CsvImportFailure,
): string {
  const { t } = localizer;
  switch (failure.code) {
    case 'csvMalformedQuotes':
      return t('csv.failures.csvMalformedQuotes', { line: failure.line });
    case 'csvTooManyRows':
      return t('csv.failures.csvTooManyRows', { tradeCount: MAX_TRADE_COUNT });
    case 'csvEmpty':
    case 'csvNotText':
    case 'csvNoHeader':
    case 'csvMultiRowTrades':
    case 'csvNothingToImport':
    case 'csvOpenQuestions':
    case 'csvBackupTooLarge':
      return t(`csv.failures.${failure.code}`);
    case 'assetLimit':
    case 'tradeLimit':
      return describeFailure(localizer, { code: failure.code });
    default:
      return describeFailure(localizer, failure);
  }
}

export function describeSkipReason(localizer: Localizer, reason: SkipReason): string {
  const { t, formatQuantity, formatExactQuantity } = localizer;
  switch (reason.code) {
    case 'notTrade':
      return reason.value
        ? t('csv.skips.notTrade', { value: quoteCell(localizer, reason.value) })
        : t('csv.skips.noTradeValues');
    case 'invalidValue':
      return t(reason.value ? 'csv.skips.invalidValue' : 'csv.skips.emptyValue', {
        field: t(`csv.fields.${reason.field}`),
        value: quoteCell(localizer, reason.value),
        reason: describeFieldError(t, reason.reason),
      });
    case 'pricedInCoin':
      return t('csv.skips.pricedInCoin', { coin: reason.coin });
    case 'totalMismatch':
      return t('csv.skips.totalMismatch', {
        calculated: formatQuantity(reason.calculated),
        total: formatQuantity(reason.total),
      });
    case 'exceedsHoldings':
      return t('csv.skips.exceedsHoldings', { quantity: formatExactQuantity(reason.heldQuantity) });
    default:
      return t(`csv.skips.${reason.code}`);
  }
}

export function describeCsvQuestion(localizer: Localizer, question: CsvQuestion): string {
  const { t } = localizer;
  if (question.code === 'defaultAsset') return t('csv.questions.defaultAsset');
  if (question.code === 'missingColumns') {
    const fields = question.fields
      .map(field => t(field === 'price' ? 'csv.priceOrTotal' : `csv.fields.${field}`))
      .join(t('common.listSeparator'));
    return t('csv.questions.missingColumns', { fields });
  }
  return t(`csv.questions.${question.code}`, {
    line: question.line,
    value: quoteCell(localizer, question.value),
  });
}
