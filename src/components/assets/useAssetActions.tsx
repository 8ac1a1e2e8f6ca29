import { useNavigation } from '@react-navigation/native';
import type { Holding } from '../../domain/holding';
import { canAddAsset, deleteAsset } from '../../services/assets';
import { useLocalizer } from '../../store/FormatterContext';
import { useServiceContext } from '../../store/ServicesContext';
import { useDialogs } from '../overlays/useDialogs';

export function useAssetActions() {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const context = useServiceContext();
  const { runDestructiveAction } = useDialogs();

  /** Opens the form, or the upgrade prompt at the free limit. */
  function addAsset(): void {
    if (canAddAsset(context.store.getState())) navigation.navigate('AssetForm');
    else navigation.navigate('Upgrade', { isAtAssetLimit: true });
  }

  function confirmAndDelete(
    { asset, trades }: Holding,
    onConfirmed?: () => void,
  ): Promise<boolean> {
    return runDestructiveAction({
      title: t('assets.deleteTitle', { name: asset.name }),
      message:
        trades.length > 0
          ? t('assets.deleteMessage', { count: trades.length })
          : t('assets.deleteEmptyMessage'),
      confirmLabel: t('assets.delete'),
      successMessage: t('assets.deleted'),
      onConfirmed,
      run: () => deleteAsset(context, asset.id),
    });
  }

  return { addAsset, confirmAndDelete };
}
