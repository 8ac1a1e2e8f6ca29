import { useMemo } from 'react';
import type { DecimalValue } from '../domain/decimal';
import { decimalSchema, positiveDecimalSchema } from '../domain/fieldSchemas';
import { createTypedNumberSchema, toTypedNumber } from '../domain/typedNumber';
import { useServiceContext } from '../store/ServicesContext';

function createTypedNumbers(separator: string) {
  return {
    toText: (value: DecimalValue) => toTypedNumber(value, separator),
    /** Pads a single decimal place, so that 50.5 reads 50.50. */
    toMoneyText: (value: DecimalValue) => toTypedNumber(value, separator).replace(/\D\d$/, '$&0'),
    numberSchema: createTypedNumberSchema(decimalSchema, separator),
    positiveSchema: createTypedNumberSchema(positiveDecimalSchema, separator),
    feeSchema: createTypedNumberSchema(decimalSchema, separator, '0'),
  };
}

export type TypedNumbers = ReturnType<typeof createTypedNumbers>;

/** Converts between decimals and the text of a field, in the style of the device's keypad. */
export function useTypedNumbers(): TypedNumbers {
  const { device } = useServiceContext().dependencies;
  return useMemo(() => createTypedNumbers(device.getDecimalSeparator()), [device]);
}
