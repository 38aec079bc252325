import type { Position } from '@/types/api';

/** Where a recording is made: at a saved point, or at a new one. */
export type RecordingTarget = {
  /** Absent for a new point, which is created on Save. */
  pointId?: string;
  position: Position;
  /** Null when the position was placed on the map. */
  gpsAccuracyM: number | null;
};

/** Parameters of the four bottom tabs. */
export type TabParams = {
  Measure: undefined;
  Map: { pointId?: string; propertyId?: string; compartmentId?: string } | undefined;
  History: { pointId?: string } | undefined;
  Account: undefined;
};

/** Parameters of the screens that open above the tabs. */
export type ScreenParams = {
  SignIn: undefined;
  Paywall: undefined;
  Method: undefined;
  /** Holds both Record and Review, which share the unsaved video. */
  Recording: { target: RecordingTarget };
  PointPlacement: { initialPosition?: Position };
  Result: { measurementId: string };
  Video: { measurementId: string };
  CountedTrees: { measurementId: string };
  Height: { measurementId: string };
  Compare: { measurementId: string };
  PointDetail: { pointId: string };
  FindPoint: { pointId: string };
  StandList: undefined;
  /** Creates a group of points when `standId` is absent. */
  StandEditor: { standId?: string };
  StandEstimate: { standId: string };
  SuggestedPoints: { standId: string };
  SaleEstimate: { standId: string };
  /** Creates an offer when `offerId` is absent. */
  OfferEditor: { standId: string; offerId?: string };
  PropertySummary: { propertyId: string };
};
