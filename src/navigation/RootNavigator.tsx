import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import ArchiveDayScreen from '../screens/archive/ArchiveDayScreen';
import AssetDetailScreen from '../screens/assets/AssetDetailScreen';
import AssetFormScreen from '../screens/assets/AssetFormScreen';
import CsvImportScreen from '../screens/csv/CsvImportScreen';
import PlanCatchUpScreen from '../screens/plans/PlanCatchUpScreen';
import PlanFormScreen from '../screens/plans/PlanFormScreen';
import CurrenciesScreen from '../screens/prices/CurrenciesScreen';
import PriceFormScreen from '../screens/prices/PriceFormScreen';
import RateFormScreen from '../screens/prices/RateFormScreen';
import RateHistoryScreen from '../screens/prices/RateHistoryScreen';
import UpdatePricesScreen from '../screens/prices/UpdatePricesScreen';
import PurchaseResultScreen from '../screens/pro/PurchaseResultScreen';
import UpgradeScreen from '../screens/pro/UpgradeScreen';
import LegalScreen from '../screens/settings/LegalScreen';
import SaleDetailScreen from '../screens/tax/SaleDetailScreen';
import SplitFormScreen from '../screens/trades/SplitFormScreen';
import TradeFormScreen from '../screens/trades/TradeFormScreen';
import { useTransitionMs } from '../store/MotionContext';
import { colors } from '../theme';
import type { StackRoutes } from './routes';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

const THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
  },
};

export default function RootNavigator() {
  const isMotionReduced = useTransitionMs() === 0;
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      {/* Swipe-back starts at the edge only, so that it leaves a chart's drag alone. */}
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          fullScreenGestureEnabled: false,
          animation: isMotionReduced ? 'fade' : 'default',
        }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="AssetDetail" component={AssetDetailScreen} />
        <Stack.Screen name="Currencies" component={CurrenciesScreen} />
        <Stack.Screen name="RateHistory" component={RateHistoryScreen} />
        <Stack.Screen name="ArchiveDay" component={ArchiveDayScreen} />
        <Stack.Screen name="SaleDetail" component={SaleDetailScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
        {/* Tasks slide up but are not native modals, which would cover the sheets and toasts. */}
        <Stack.Group screenOptions={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}>
          <Stack.Screen name="AssetForm" component={AssetFormScreen} />
          <Stack.Screen name="TradeForm" component={TradeFormScreen} />
          <Stack.Screen name="SplitForm" component={SplitFormScreen} />
          <Stack.Screen name="PlanForm" component={PlanFormScreen} />
          <Stack.Screen name="PlanCatchUp" component={PlanCatchUpScreen} />
          <Stack.Screen name="PriceForm" component={PriceFormScreen} />
          <Stack.Screen name="RateForm" component={RateFormScreen} />
          <Stack.Screen name="UpdatePrices" component={UpdatePricesScreen} />
          <Stack.Screen name="CsvImport" component={CsvImportScreen} />
          <Stack.Screen name="Upgrade" component={UpgradeScreen} />
          <Stack.Screen name="PurchaseResult" component={PurchaseResultScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
