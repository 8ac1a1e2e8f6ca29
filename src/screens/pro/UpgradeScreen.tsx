import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import Caption from '../../components/common/Caption';
import Card from '../../components/common/Card';
import Introduction from '../../components/common/Introduction';
import LinkButton from '../../components/common/LinkButton';
import ListRow from '../../components/common/ListRow';
import Mark from '../../components/common/Mark';
import { pageStyles } from '../../components/common/pageStyles';
import StackPage from '../../components/common/StackPage';
import ThemedText from '../../components/common/ThemedText';
import TierComparison from '../../components/settings/TierComparison';
import { FREE_ASSET_LIMIT } from '../../domain/limits';
import type { ScreenProps } from '../../navigation/routes';
import type { Product } from '../../platform/Billing';
import { loadProduct, purchasePro, restorePro } from '../../services/billing';
import { useLocalizer } from '../../store/FormatterContext';
import { useOverlays } from '../../store/OverlayContext';
import { useServiceContext, useSettings } from '../../store/ServicesContext';
import { colors, spacing } from '../../theme';

export default function UpgradeScreen({ navigation, route }: ScreenProps<'Upgrade'>) {
  const { t } = useLocalizer();
  const context = useServiceContext();
  const isPro = useSettings().tier === 'pro';
  const { runWithProgress } = useOverlays();
  const [product, setProduct] = useState<Product | 'loading' | 'unavailable'>('loading');
  useEffect(() => {
    if (product === 'loading')
      void loadProduct(context).then(loaded => setProduct(loaded ?? 'unavailable'));
  }, [context, product]);

  /** After a failure the result screen returns here, so that the user can try again. */
  async function contactStore(request: typeof purchasePro): Promise<void> {
    const result = await runWithProgress(t('pro.contactingStore'), () => request(context));
    if (result === 'purchased' || result === 'restored' || result === 'pending')
      navigation.replace('PurchaseResult', { result });
    else navigation.navigate('PurchaseResult', { result });
  }

  function renderOffer() {
    if (isPro) return <Banner tone="gain" icon={CircleCheck} message={t('pro.manageHint')} />;
    if (product === 'unavailable')
      return (
        <Banner
          message={t('pro.unavailable')}
          actions={
            <LinkButton
              color="textPrimary"
              label={t('common.retry')}
              onPress={() => setProduct('loading')}
            />
          }
        />
      );
    if (product === 'loading') {
      return (
        <Card isHighlighted isFlush>
          <ListRow
            title={t('pro.loadingPrice')}
            trailing={<ActivityIndicator color={colors.accent} />}
          />
        </Card>
      );
    }
    return (
      <>
        <Card isHighlighted isFlush>
          <ListRow
            title={t(`pro.periods.${product.period}.name`)}
            subtitle={t(`pro.periods.${product.period}.renewal`)}
            trailing={<ThemedText variant="pageTitle">{product.displayPrice}</ThemedText>}
          />
        </Card>
        <Caption align="center">{t('pro.renewalTerms')}</Caption>
      </>
    );
  }

  const pitch = route.params?.isAtAssetLimit
    ? t('pro.atLimit', { limit: FREE_ASSET_LIMIT })
    : t('pro.pitch');
  const isOffered = typeof product === 'object';
  return (
    <StackPage
      isTask
      footer={
        <>
          {!isPro && (
            <Button
              label={
                isOffered
                  ? t(`pro.periods.${product.period}.subscribe`, { price: product.displayPrice })
                  : t('pro.subscribe')
              }
              isDisabled={!isOffered}
              onPress={() => contactStore(purchasePro)}
            />
          )}
          <View style={styles.links}>
            <LinkButton
              color="textSecondary"
              label={t('pro.restore')}
              onPress={() => contactStore(restorePro)}
            />
            <LinkButton
              color="textSecondary"
              label={t('legal.terms.title')}
              onPress={() => navigation.navigate('Legal', { page: 'terms' })}
            />
            <LinkButton
              color="textSecondary"
              label={t('legal.privacy.title')}
              onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
            />
          </View>
        </>
      }
    >
      <ScrollView contentContainerStyle={pageStyles.scrollContent}>
        <Introduction
          isLarge
          picture={<Mark />}
          title={t('pro.name')}
          message={isPro ? t('pro.active') : pitch}
        />
        <TierComparison hasLiveFeed={context.dependencies.priceFeed.isLive} />
        {renderOffer()}
      </ScrollView>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    marginVertical: -spacing.sm,
  },
});
