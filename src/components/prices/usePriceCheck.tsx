import type { DecimalValue } from '../../domain/decimal';
import { isSuspiciousChange } from '../../domain/prices';
import { useLocalizer } from '../../store/FormatterContext';
import ComparisonTable from '../common/ComparisonTable';
import { useDialogs } from '../overlays/useDialogs';

type PriceChange = {
  name: string;
  currency: string;
  lastValue: DecimalValue | undefined;
  newValue: string;
};

/** Returns a function that asks before saving a price or rate ten times off the last one. */
export function usePriceCheck(): (changes: readonly PriceChange[]) => Promise<boolean> {
  const { t, formatPrice } = useLocalizer();
  const { askConfirmation } = useDialogs();
  return async changes => {
    const rows = changes.flatMap(({ name, currency, lastValue, newValue }) =>
      lastValue !== undefined && isSuspiciousChange(lastValue, newValue)
        ? [
            {
              label: name,
              left: formatPrice(lastValue, currency),
              right: formatPrice(newValue, currency),
            },
          ]
        : [],
    );
    if (rows.length === 0) return true;
    return askConfirmation({
      title: t('prices.checkTitle'),
      message: t('prices.checkMessage'),
      details: (
        <ComparisonTable leftTitle={t('prices.last')} rightTitle={t('prices.new')} rows={rows} />
      ),
      confirmLabel: t('prices.saveAnyway'),
      cancelLabel: t('common.keepEditing'),
    });
  };
}
