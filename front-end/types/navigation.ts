import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AnswerField, DateString, RecapKind } from './journal';

export type TabParams = {
  Today: undefined;
  Journal: undefined;
  Patterns: undefined;
};

/** `morning` and `evening` follow a flagged answer there, `edit` follows a flagged edit. */
export type SupportOrigin = 'morning' | 'evening' | 'edit' | 'link';

export type StackParams = {
  Welcome: undefined;
  AreaSetup: undefined;
  ReminderSetup: undefined;
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Morning: undefined;
  Evening: { date: DateString };
  Support: { origin: SupportOrigin };
  Calendar: undefined;
  DayDetail: { date: DateString };
  EditAnswer: { date: DateString; field: AnswerField };
  Recaps: undefined;
  RecapDetail: { kind: RecapKind; periodStart: DateString };
  Paywall: undefined;
  Settings: undefined;
  AreaSettings: undefined;
  ReminderSettings: undefined;
  ModelConsent: undefined;
  Legal: { document: 'terms' | 'privacy' };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
