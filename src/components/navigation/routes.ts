import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParamList = {
  Jobs: undefined;
  Settings: undefined;
};

/** The part of JobDetails that a link opens. */
export type JobDetailsField = 'waste' | 'truck' | 'rebar' | 'mix';

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  JobEditor: { jobId: string };
  JobDetails: { jobId: string; field?: JobDetailsField };
  ElementEditor: { elementId: string; isShortcut: boolean };
  Results: { jobId: string };
  Pour: { jobId: string; pourNumber: number };
  CutList: { jobId: string };
  LastTruck: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;
