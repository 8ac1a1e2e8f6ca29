import { useNavigation } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { listPositions } from '../../domain/positions';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { RefreshOutcome } from '../../services/refreshPrices';
import { useLocalizer } from '../../store/FormatterContext';
import { usePortfolio, useServiceContext } from '../../store/ServicesContext';
import Banner from '../common/Banner';
import LinkButton from '../common/LinkButton';

type Props = {
  outcome: RefreshOutcome;
  /** Adds links to enter prices by hand and to dismiss the banner. */
  onDismiss?: () => void;
};

/** Explains a refresh that did not update every price. */
export default function RefreshBanner({ outcome, onDismiss }: Props) {
  const { t, formatInstant } = useLocalizer();
  const navigation = useNavigation();
  const portfolio = usePortfolio();
  const { priceFeed } = useServiceContext().dependencies;
  const isOffline = outcome.status === 'offline';

  function describeOffline(): string {
    const times = listPositions(portfolio).flatMap(({ priceTime }) => priceTime?.getTime() ?? []);
    if (times.length === 0) return t('refresh.offlineWithoutPrices');
    return t('refresh.offline', {
      time: formatInstant(new Date(Math.max(...times)), portfolio.today),
    });
  }

  function describeOutcome(): string {
    if (outcome.status === 'limitReached') return t('refresh.limit', { limit: outcome.limit });
    if (outcome.status !== 'completed')
      return isOffline ? describeOffline() : t('failures.writeFailed');
    const names = outcome.failedAssets.map(asset => asset.name).join(t('common.listSeparator'));
    return t(priceFeed.isLive ? 'refresh.failed' : 'refresh.failedWithoutFeed', { names });
  }

  function enterPrices(): void {
    onDismiss?.();
    navigation.navigate('UpdatePrices', { isOffline });
  }

  const message = describeOutcome();
  useAnnouncement(message);
  return (
    <Banner
      icon={isOffline ? WifiOff : undefined}
      message={message}
      actions={
        onDismiss && (
          <>
            <LinkButton
              color="textPrimary"
              label={t('refresh.enterPrices')}
              onPress={enterPrices}
            />
            <LinkButton color="textSecondary" label={t('common.dismiss')} onPress={onDismiss} />
          </>
        )
      }
    />
  );
}
