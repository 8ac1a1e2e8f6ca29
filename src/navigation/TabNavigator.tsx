import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import Wallet from 'lucide-react-native/icons/wallet';
import TabBar from '../components/navigation/TabBar';
import { isSyncBlocked } from '../components/settings/syncPresentation';
import ArchiveScreen from '../screens/archive/ArchiveScreen';
import AssetListScreen from '../screens/assets/AssetListScreen';
import OverviewScreen from '../screens/overview/OverviewScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import TaxScreen from '../screens/tax/TaxScreen';
import { useLocalizer } from '../store/FormatterContext';
import { useSyncStatus } from '../store/ServicesContext';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

export default function TabNavigator() {
  const { t } = useLocalizer();
  const alert = isSyncBlocked(useSyncStatus()) ? t('sync.needsAttention') : undefined;
  const tabs = [
    { label: t('tabs.overview'), icon: ChartLine },
    { label: t('tabs.assets'), icon: Wallet },
    { label: t('tabs.archive'), icon: CalendarDays },
    { label: t('tabs.tax'), icon: ReceiptText },
    { label: t('tabs.settings'), icon: Settings, alert },
  ];
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} tabs={tabs} />}
    >
      <Tab.Screen name="Overview" component={OverviewScreen} />
      <Tab.Screen name="Assets" component={AssetListScreen} />
      <Tab.Screen name="Archive" component={ArchiveScreen} />
      <Tab.Screen name="Tax" component={TaxScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
