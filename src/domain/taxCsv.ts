import { escapeCsvText, writeCsv } from './csvText';
import { ZERO, type Decimal } from './decimal';
import { isLongTerm, type TaxYear } from './tax';

const HEADER = [
  'Asset',
  'Symbol',
  'Quantity',
  'Date acquired',
  'Date sold',
  'Proceeds (USD)',
  'Cost (USD)',
  'Gain (USD)',
  'Term',
  'Note',
];

/** Returns a function that rounds each amount so that the cents sum to the rounded exact total. */
function createCentAllocator(): (amount: string) => Decimal {
  let exactTotal = ZERO;
  return amount => {
    const previousCents = exactTotal.decimalPlaces(2);
    exactTotal = exactTotal.plus(amount);
    return exactTotal.decimalPlaces(2).minus(previousCents);
  };
}

/**
 * Writes one row per matched lot. Each money column sums to the year's rounded total. A row's gain
 * is its proceeds less its cost; the last row also takes the cent by which those totals can differ.
 */
export function writeTaxCsv(taxYear: TaxYear): string {
  const allocateProceeds = createCentAllocator();
  const allocateCost = createCentAllocator();
  let unassignedGain = taxYear.gainUsd.decimalPlaces(2);
  const matches = taxYear.sales.flatMap(sale => sale.entries.map(entry => ({ sale, entry })));
  const rows = matches.map(({ sale, entry }, index) => {
    const proceeds = allocateProceeds(entry.proceedsUsd);
    const cost = allocateCost(entry.costUsd);
    const gain = index === matches.length - 1 ? unassignedGain : proceeds.minus(cost);
    unassignedGain = unassignedGain.minus(gain);
    return [
      escapeCsvText(sale.asset.name),
      escapeCsvText(sale.asset.symbol ?? ''),
      entry.qty,
      entry.openDate,
      entry.sellDate,
      proceeds.toFixed(2),
      cost.toFixed(2),
      gain.toFixed(2),
      isLongTerm(entry) ? 'long' : 'short',
      escapeCsvText(sale.trade.note ?? ''),
    ];
  });
  return writeCsv([HEADER, ...rows]);
}
