import { deleteLedgerEvent } from '../../services/trades';
import { useLocalizer } from '../../store/FormatterContext';
import { useServiceContext } from '../../store/ServicesContext';
import { useDialogs } from '../overlays/useDialogs';

/** Returns the `deletion` prop of a trade's or split's form; undefined for a new record. */
export function useLedgerEventDeletion(kind: 'trades' | 'splits', id: string | undefined) {
  const { t } = useLocalizer();
  const context = useServiceContext();
  const { runDestructiveAction } = useDialogs();
  if (id === undefined) return undefined;
  const label = t(`${kind}.delete`);
  return {
    label,
    onDelete: () =>
      runDestructiveAction({
        title: t(`${kind}.deleteTitle`),
        message: t(`${kind}.deleteMessage`),
        confirmLabel: label,
        successMessage: t(`${kind}.deleted`),
        run: () => deleteLedgerEvent(context, kind, id),
      }),
  };
}
