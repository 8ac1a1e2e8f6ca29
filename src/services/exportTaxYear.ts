import { fail, type Result } from '../domain/result';
import { calculateTaxYear } from '../domain/tax';
import { writeTaxCsv } from '../domain/taxCsv';
import type { Failure } from './failures';
import { shareFile } from './files';
import type { ServiceContext } from './ServiceContext';

export async function exportTaxYear(
  context: ServiceContext,
  year: number,
): Promise<Result<unknown, Failure>> {
  const { portfolio, settings } = context.store.getState();
  if (settings.tier !== 'pro') return fail({ code: 'proRequired' });
  const text = writeTaxCsv(calculateTaxYear(portfolio, year));
  return shareFile(context, { name: `evenpace-tax-${year}.csv`, type: 'csv', text });
}
