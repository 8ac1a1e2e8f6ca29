import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CsvPlan, CsvTable } from '../domain/csv/csvTypes';
import type { Plan } from '../domain/records';
import type { PurchaseResult } from '../services/billing';

export type TabRoutes = {
  Overview: undefined;
  Assets: undefined;
  Archive: undefined;
  Tax: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  AssetDetail: { assetId: string };
  AssetForm: { assetId: string } | undefined;
  /** Edits `tradeId`, logs the `planned` date of a plan, or logs a new trade. */
  TradeForm: { assetId: string; tradeId?: string; planned?: { planId: string; date: string } };
  SplitForm: { assetId: string; splitId?: string };
  PlanForm: { assetId: string; planId?: string };
  PlanCatchUp: { assetId: string; plan: Plan; dueDates: readonly string[] };
  /** With `date`, corrects the record of that date. */
  PriceForm: { assetId: string; date?: string };
  RateForm: { currency: string; date?: string };
  UpdatePrices: { isOffline: boolean } | undefined;
  Currencies: undefined;
  RateHistory: { currency: string };
  ArchiveDay: { date: string };
  SaleDetail: { tradeId: string };
  CsvImport: { fileName: string; table: CsvTable; initialPlan: CsvPlan };
  Upgrade: { isAtAssetLimit: boolean } | undefined;
  PurchaseResult: { result: PurchaseResult };
  Legal: { page: 'disclaimer' | 'terms' | 'privacy' };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's typing hook.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Merges into its interface.
    interface RootParamList extends StackRoutes {}
  }
}
