import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { deriveQuotient, isAboveZero } from '../../domain/decimal';
import {
  createDateSchema,
  currencySchema,
  noteSchema,
  type FieldError,
} from '../../domain/fieldSchemas';
import type { TradeSide } from '../../domain/records';
import { getGrossAmount } from '../../domain/tradeEntry';
import type { TypedNumbers } from '../../hooks/useTypedNumbers';
import type { TradeInput } from '../../services/trades';
import { parseFields } from '../forms/parseFields';

export type TradeFormValues = {
  side: TradeSide;
  /** The one of the three that is calculated from the other two, and so has no field. */
  derivedField: 'amount' | 'quantity' | 'unitPrice';
  tradeDate: string;
  quantity: string;
  unitPrice: string;
  amount: string;
  fee: string;
  currency: string;
  usdRate: string;
  note: string;
};
export type TradeFormOutput = Omit<TradeInput, 'id' | 'assetId'>;
export type TradeForm = UseFormReturn<TradeFormValues, unknown, TradeFormOutput>;

function rejectField(
  context: z.RefinementCtx,
  field: keyof TradeFormValues,
  message: FieldError,
): never {
  context.addIssue({ code: 'custom', path: [field], message });
  return z.NEVER;
}

/** Reads quantity, unit price and fee, deriving one of the first two if the amount was typed. */
export function createTradeTermsSchema({ numberSchema, positiveSchema, feeSchema }: TypedNumbers) {
  const common = { side: z.enum(['buy', 'sell']), fee: feeSchema };
  return z
    .discriminatedUnion('derivedField', [
      z.object({
        ...common,
        derivedField: z.literal('amount'),
        quantity: positiveSchema,
        unitPrice: numberSchema,
      }),
      z.object({
        ...common,
        derivedField: z.literal('quantity'),
        amount: positiveSchema,
        unitPrice: numberSchema,
      }),
      z.object({
        ...common,
        derivedField: z.literal('unitPrice'),
        amount: positiveSchema,
        quantity: positiveSchema,
      }),
    ])
    .transform((terms, context) => {
      const { side, fee } = terms;
      if (terms.derivedField === 'amount')
        return { side, fee, quantity: terms.quantity, unitPrice: terms.unitPrice };
      const gross = getGrossAmount(side, terms.amount, fee);
      if (!gross.ok) return rejectField(context, 'fee', gross.failure);
      if (terms.derivedField === 'unitPrice') {
        return {
          side,
          fee,
          quantity: terms.quantity,
          unitPrice: deriveQuotient(gross.value, terms.quantity),
        };
      }
      if (!isAboveZero(terms.unitPrice)) return rejectField(context, 'unitPrice', 'notPositive');
      return {
        side,
        fee,
        quantity: deriveQuotient(gross.value, terms.unitPrice),
        unitPrice: terms.unitPrice,
      };
    });
}

export function createTradeFormSchema(numbers: TypedNumbers, maxDate: string) {
  const detailsSchema = z.object({
    tradeDate: createDateSchema(maxDate),
    currency: currencySchema,
    usdRate: numbers.positiveSchema,
    note: noteSchema,
  });
  return z.custom<TradeFormValues>().transform((values, context): TradeFormOutput => {
    const terms = parseFields(createTradeTermsSchema(numbers), values, context);
    const details = parseFields(detailsSchema, values, context);
    return terms && details ? { ...terms, ...details } : z.NEVER;
  });
}
