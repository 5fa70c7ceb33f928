import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { FeatureParamList } from './routes';

export type TabParamList = {
  Schedule: { view?: 'mine' | 'organization'; date?: string } | undefined;
  OpenShifts: undefined;
  Clock: undefined;
  Requests: { tab?: 'mine' | 'to_me' | 'to_approve' } | undefined;
  More: undefined;
};

export type RootStackParamList = FeatureParamList & {
  SignIn: undefined;
  OrganizationSetup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    NativeStackScreenProps<RootStackParamList>
  >;

/** The screen of each route in a feature's parameter list. Forms are modals. */
export type RouteTable<ParamList> = {
  [Name in keyof ParamList & keyof RootStackParamList]: {
    component: ComponentType<ScreenProps<Name>>;
    isModal?: boolean;
  };
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its route types from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParamList {}
  }
}
