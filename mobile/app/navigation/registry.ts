import type { ComponentType } from 'react';

import { AccountScreen } from '@/app/account/AccountScreen';
import { CompareScreen } from '@/app/compare/CompareScreen';
import { CountedTreesScreen } from '@/app/counted-trees/CountedTreesScreen';
import { FindPointScreen } from '@/app/find-point/FindPointScreen';
import { HeightScreen } from '@/app/height/HeightScreen';
import { HistoryScreen } from '@/app/history/HistoryScreen';
import { MapScreen } from '@/app/map/MapScreen';
import { MeasureScreen } from '@/app/measure/MeasureScreen';
import { MethodScreen } from '@/app/method/MethodScreen';
import { OfferEditorScreen } from '@/app/offer-editor/OfferEditorScreen';
import { PaywallScreen } from '@/app/paywall/PaywallScreen';
import { PointDetailScreen } from '@/app/point-detail/PointDetailScreen';
import { PointPlacementScreen } from '@/app/point-placement/PointPlacementScreen';
import { PropertySummaryScreen } from '@/app/property-summary/PropertySummaryScreen';
import { RecordingScreen } from '@/app/recording/RecordingScreen';
import { ResultScreen } from '@/app/result/ResultScreen';
import { SaleEstimateScreen } from '@/app/sale-estimate/SaleEstimateScreen';
import { SignInScreen } from '@/app/sign-in/SignInScreen';
import { StandEditorScreen } from '@/app/stand-editor/StandEditorScreen';
import { StandEstimateScreen } from '@/app/stand-estimate/StandEstimateScreen';
import { StandListScreen } from '@/app/stand-list/StandListScreen';
import { SuggestedPointsScreen } from '@/app/suggested-points/SuggestedPointsScreen';
import { VideoScreen } from '@/app/video/VideoScreen';

import type { ScreenParams, TabParams } from './routes';

/** Each route's component takes the route's parameters as props. */
type Registry<Params> = {
  [Name in keyof Params]: Params[Name] extends undefined
    ? ComponentType
    : ComponentType<NonNullable<Params[Name]>>;
};

export const TAB_COMPONENTS: Registry<TabParams> = {
  Measure: MeasureScreen,
  Map: MapScreen,
  History: HistoryScreen,
  Account: AccountScreen,
};

export const SCREEN_COMPONENTS: Registry<ScreenParams> = {
  SignIn: SignInScreen,
  Paywall: PaywallScreen,
  Method: MethodScreen,
  Recording: RecordingScreen,
  PointPlacement: PointPlacementScreen,
  Result: ResultScreen,
  Video: VideoScreen,
  CountedTrees: CountedTreesScreen,
  Height: HeightScreen,
  Compare: CompareScreen,
  PointDetail: PointDetailScreen,
  FindPoint: FindPointScreen,
  StandList: StandListScreen,
  StandEditor: StandEditorScreen,
  StandEstimate: StandEstimateScreen,
  SuggestedPoints: SuggestedPointsScreen,
  SaleEstimate: SaleEstimateScreen,
  OfferEditor: OfferEditorScreen,
  PropertySummary: PropertySummaryScreen,
};
