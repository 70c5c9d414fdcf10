import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Effect } from '../domain/guidance/guidanceSchema';

export type RouteParameters = {
  Live: undefined;
  Plans: undefined;
  Learn: undefined;
  Settings: undefined;
  PlanDetail: { planId: string };
  Lesson: { effect: Effect };
  Pairing: undefined;
  Notice: undefined;
  Privacy: undefined;
};

export type StackNavigation = NativeStackNavigationProp<RouteParameters>;

export type ScreenProps<Name extends keyof RouteParameters> = NativeStackScreenProps<
  RouteParameters,
  Name
>;
