import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Split from 'lucide-react-native/icons/split';
import Trash from 'lucide-react-native/icons/trash-2';
import { useAssetActions } from '../../components/assets/useAssetActions';
import type { Option } from '../../components/overlays/OptionSheet';
import { useDialogs } from '../../components/overlays/useDialogs';
import type { Holding } from '../../domain/holding';
import { useLocalizer } from '../../store/FormatterContext';

/** Returns a function that opens the menu of an asset's detail screen. */
export function useAssetMenu(holding: Holding): () => Promise<void> {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const { chooseOption } = useDialogs();
  const { confirmAndDelete } = useAssetActions();
  const { asset } = holding;
  const params = { assetId: asset.id };

  return async () => {
    const options: Option<() => unknown>[] = [
      {
        icon: Pencil,
        title: t('assets.edit'),
        value: () => navigation.navigate('AssetForm', params),
      },
    ];
    if (!asset.isLiability)
      options.push({
        icon: Repeat,
        title: t('plans.add'),
        value: () => navigation.navigate('PlanForm', params),
      });
    if (asset.assetClass === 'stock' || asset.customType === 'fund') {
      options.push({
        icon: Split,
        title: t('splits.record'),
        value: () => navigation.navigate('SplitForm', params),
      });
    }
    options.push({
      icon: Trash,
      title: t('assets.delete'),
      titleColor: 'loss',
      value: () => confirmAndDelete(holding, navigation.goBack),
    });
    const chosen = await chooseOption({ title: asset.name, options });
    chosen?.();
  };
}
