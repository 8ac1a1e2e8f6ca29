import { DAILY_REFRESH_LIMITS, FREE_ASSET_LIMIT } from '../../domain/limits';
import { useLocalizer } from '../../store/FormatterContext';
import ComparisonTable from '../common/ComparisonTable';

type Props = { hasLiveFeed: boolean };

/** Free against Pro. The refresh limit is listed only where a refresh can succeed. */
export default function TierComparison({ hasLiveFeed }: Props) {
  const { t } = useLocalizer();
  const refreshRow = {
    label: t('pro.features.refreshes'),
    left: String(DAILY_REFRESH_LIMITS.free),
    right: String(DAILY_REFRESH_LIMITS.pro),
  };
  return (
    <ComparisonTable
      leftTitle={t('pro.free')}
      rightTitle={t('pro.pro')}
      rows={[
        { label: t('tabs.assets'), left: String(FREE_ASSET_LIMIT), right: t('pro.unlimited') },
        ...(hasLiveFeed ? [refreshRow] : []),
        { label: t('pro.features.backup'), left: true, right: true },
        { label: t('pro.features.taxDetail'), left: false, right: true },
        { label: t('pro.features.taxExport'), left: false, right: true },
      ]}
    />
  );
}
