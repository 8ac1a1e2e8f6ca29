import { useNavigation, useScrollToTop } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import FileText from 'lucide-react-native/icons/file-text';
import Languages from 'lucide-react-native/icons/languages';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash-2';
import { useRef } from 'react';
import { ScrollView } from 'react-native';
import Caption from '../../components/common/Caption';
import Card from '../../components/common/Card';
import Heading from '../../components/common/Heading';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';
import { pageStyles } from '../../components/common/pageStyles';
import RowGroup from '../../components/common/RowGroup';
import TabPage from '../../components/common/TabPage';
import { useDialogs } from '../../components/overlays/useDialogs';
import DataCard from '../../components/settings/DataCard';
import SyncCard from '../../components/settings/SyncCard';
import { listForeignCurrencies } from '../../domain/foreignCurrencies';
import { LANGUAGE_NAMES, resolveLocale } from '../../i18n/locale';
import { restorePro } from '../../services/billing';
import { eraseAllData } from '../../services/eraseAllData';
import { LANGUAGES, savePreferences } from '../../services/preferences';
import { getRefreshUsage } from '../../services/refreshPrices';
import { useLocalizer } from '../../store/FormatterContext';
import {
  usePortfolio,
  usePreferences,
  useServiceContext,
  useSettings,
} from '../../store/ServicesContext';

const LEGAL_PAGES = [
  { page: 'disclaimer', icon: Scale },
  { page: 'privacy', icon: ShieldCheck },
  { page: 'terms', icon: FileText },
] as const;
const MAX_LISTED_CURRENCIES = 2;

export default function SettingsScreen() {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const context = useServiceContext();
  const portfolio = usePortfolio();
  const settings = useSettings();
  const { language } = usePreferences();
  const { chooseOption, reportResult, runDestructiveAction, runWithProgress } = useDialogs();
  const scrollView = useRef<ScrollView>(null);
  useScrollToTop(scrollView);
  const { device } = context.dependencies;
  const { usedCount, limit } = getRefreshUsage(settings, portfolio.today);
  const currencies = listForeignCurrencies(portfolio);

  async function changeLanguage(): Promise<void> {
    const options = [null, ...LANGUAGES].map(value => ({
      value,
      title: value ? LANGUAGE_NAMES[value] : t('settings.deviceLanguage'),
    }));
    const chosen = await chooseOption({
      title: t('settings.language'),
      options,
      selectedValue: language,
    });
    if (chosen !== undefined) reportResult(await savePreferences(context, { language: chosen }));
  }

  async function restorePurchase(): Promise<void> {
    navigation.navigate('PurchaseResult', {
      result: await runWithProgress(t('pro.contactingStore'), () => restorePro(context)),
    });
  }

  function confirmAndErase(): Promise<boolean> {
    const hasCloudCopy = settings.syncEnabled || settings.lastSyncAt !== null;
    const message = [t('settings.eraseMessage'), hasCloudCopy && t('settings.eraseSyncMessage')]
      .filter(Boolean)
      .join(' ');
    return runDestructiveAction({
      title: t('settings.eraseTitle'),
      message,
      confirmLabel: t('settings.erase'),
      progressLabel: t('settings.erasing'),
      successMessage: t('settings.erased'),
      run: () => eraseAllData(context),
    });
  }

  return (
    <TabPage title={t('tabs.settings')}>
      <ScrollView ref={scrollView} contentContainerStyle={pageStyles.scrollContent}>
        <Card isHighlighted isFlush>
          <ListRow
            leading={<IconTile symbol={Sparkles} />}
            title={t('pro.name')}
            subtitle={t(settings.tier === 'pro' ? 'pro.active' : 'pro.teaser')}
            hasChevron
            onPress={() => navigation.navigate('Upgrade')}
          />
        </Card>
        <Heading title={t('settings.yourData')} />
        <SyncCard />
        <DataCard />
        <Heading title={t('settings.general')} />
        <RowGroup>
          <ListRow
            icon={RefreshCw}
            title={t('settings.refreshes')}
            detail={t('settings.refreshUsage', { used: usedCount, limit })}
          />
          <ListRow
            icon={ArrowLeftRight}
            title={t('rates.title')}
            detail={
              currencies.length > MAX_LISTED_CURRENCIES
                ? String(currencies.length)
                : currencies.join(', ')
            }
            hasChevron
            onPress={() => navigation.navigate('Currencies')}
          />
          <ListRow
            icon={Languages}
            title={t('settings.language')}
            detail={LANGUAGE_NAMES[resolveLocale(language, device.getLanguageTags()).language]}
            hasChevron
            onPress={changeLanguage}
          />
          <ListRow icon={RotateCcw} title={t('pro.restore')} hasChevron onPress={restorePurchase} />
        </RowGroup>
        <Heading title={t('settings.about')} />
        <RowGroup>
          {LEGAL_PAGES.map(({ page, icon }) => (
            <ListRow
              key={page}
              icon={icon}
              title={t(`legal.${page}.title`)}
              hasChevron
              onPress={() => navigation.navigate('Legal', { page })}
            />
          ))}
        </RowGroup>
        <RowGroup>
          <ListRow
            icon={Trash}
            title={t('settings.erase')}
            titleColor="loss"
            onPress={confirmAndErase}
          />
        </RowGroup>
        <Caption align="center">{t('settings.version', { version: device.appVersion })}</Caption>
      </ScrollView>
    </TabPage>
  );
}
