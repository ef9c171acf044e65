import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { BarSize } from '../../utils/api/generated/types.gen';

export type TabParamList = {
  Jobs: undefined;
  PriceBook: undefined;
  Settings: undefined;
};

/** The part of JobDetails that a link opens. */
export type JobDetailsField = 'waste' | 'truck' | 'rebar' | 'mix';

/** A feature that needs a trial or a subscription. Each has an entry in the paywall's table. */
export type PaidFeature =
  'savedJobs' | 'forecast' | 'planSheets' | 'exports' | 'budget' | 'sketchPad' | 'describeJob';

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  JobEditor: { jobId: string };
  JobDetails: { jobId: string; field?: JobDetailsField };
  ElementEditor: { elementId: string; isShortcut: boolean };
  SketchPad: { elementId: string };
  Describe: { jobId: string };
  DescribeReview: { jobId: string };
  Location: { jobId: string };
  Weather: { jobId: string };
  Results: { jobId: string };
  Pour: { jobId: string; pourNumber: number };
  /** The list starts with `barSize`. */
  CutList: { jobId: string; barSize?: BarSize };
  PlanSheet: { jobId: string };
  TitleBlock: undefined;
  Credits: undefined;
  LastTruck: undefined;
  SignIn: undefined;
  Paywall: { feature: PaidFeature };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;
